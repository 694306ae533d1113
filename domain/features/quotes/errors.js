export default {
  job_started: "This job has been started, so it can no longer be quoted.",
  quote_empty: "Add a part or labour first.",
  quote_ends_in_past: "Choose today or a later date.",
  quote_answered: "This quote has already been answered.",
  quote_withdrawn: "This quote was withdrawn or replaced.",
  quote_outdated: "The job's charges changed after this quote. Make a new one.",
  quote_expired: "This quote has expired. Make a new one.",
};
