export default {
  too_many_visits: "A job holds at most {{limit}} visits.",
  visit_removed: "That visit has been removed from the job.",
};
