export default {
  already_replaced: "That item has been replaced already.",
  replaced_too_early: "Enter a date on or after the day that the old item was installed.",
};
