export default {
  trash_expired: "That has been in the trash for more than 30 days.",
  not_in_trash: "Move the item to the trash first.",
  item_in_trash: "Restore that item from the trash first.",
};
