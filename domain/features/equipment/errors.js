export default {
  already_replaced: "That item has been replaced already.",
  replaced_too_early: "Enter a date on or after the day that the old item was installed.",
  move_outside_business: "Records cannot be moved into or out of a business.",
  item_on_open_job: "That item is on an open job. Close the job or take the item off it first.",
  merge_across_properties: "Move the two items to the same property first.",
  duplicate_on_job: "One job names both items. Take the duplicate off that job first.",
  merged_notes_too_long: "The two items' notes are too long together. Shorten one first.",
  one_off_skipped: "This task does not repeat. Reschedule it or delete it instead.",
  bill_not_pdf: "A bill is one PDF. Add a picture of a bill as a photo.",
};
