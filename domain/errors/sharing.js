export default {
  link_unavailable: "This link is no longer available.",
  choose_items: "Choose at least one item.",
  invalid_expiry: "Choose 7, 30 or 90 days, or no expiry.",
  item_in_trash: "Restore that item from the trash first.",
  already_replaced: "That item has been replaced already.",
  replaced_too_early: "Enter a date on or after the day that the old item was installed.",
  handbook_too_large: "A handbook holds at most {{limit}} items.",
};
