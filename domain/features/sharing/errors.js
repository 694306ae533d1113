export default {
  link_unavailable: "This link is no longer available.",
  choose_items: "Choose at least one item.",
  invalid_expiry: "Choose 7, 30 or 90 days, or no expiry.",
};
