export default {
  recipient_needed: "Choose one firm, or enter one e-mail address.",
  firm_unavailable: "This firm takes no requests through Tendbook. Call or write to them instead.",
  request_closed: "This request is already done, declined or withdrawn.",
  request_open: "Withdraw this request before you delete it.",
  request_started: "The work has begun, so the request cannot be withdrawn. Call them instead.",
  submission_missing: "That work no longer waits for approval.",
  work_in_future: "Enter today or an earlier date.",
};
