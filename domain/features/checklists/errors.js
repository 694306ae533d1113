export default {
  invalid_reading: "Enter a number, like 42.5.",
  range_reversed: "The highest normal value cannot be below the lowest.",
  points_needed: "Add at least one point.",
  point_repeated: "Each point of a checklist needs its own name.",
  point_unknown: "This checklist has no such point.",
  not_a_reading: "This point takes no reading.",
  too_many_checklists: "A job holds at most {{limit}} checklists.",
  too_many_checklist_photos: "A job's checklists hold at most {{limit}} photos.",
};
