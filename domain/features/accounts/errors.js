export default {
  signed_out: "Sign in to continue.",
  wrong_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  mail_failed: "The e-mail could not be sent. Check the address, then try again.",
  mail_server_down:
    "Tendbook's mail server is not answering, so the code was not sent. Try again in a few minutes.",
  code_already_sent: "Several codes were sent to this address just now. Use the newest one.",
  wrong_old_code: "The code for your current address is wrong or has expired.",
  wrong_new_code: "The code for the new address is wrong or has expired.",
  address_unchanged: "This is your address already.",
  address_taken: "That address has an account of its own. Delete that one first, or use another.",
  year_too_early: "Enter a date in {{limit}} or later.",
};
