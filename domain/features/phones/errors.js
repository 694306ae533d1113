export default {
  invalid_server_address: "Enter an address such as tendbook.example.com.",
  https_required: "The address must start with https://, so that your records travel encrypted.",
  server_unreachable: "Nothing answered at this address. Check it, and your connection.",
  not_a_tendbook_server: "No Tendbook server is running at this address.",
  choose_files: "Tick at least one file.",
};
