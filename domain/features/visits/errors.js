export default {
  too_many_visits: "A job holds at most {{limit}} visits.",
  visit_removed: "That visit has been removed from the job.",
  customer_email_needed: "This customer has no e-mail address.",
  customer_unsubscribed: "This customer has unsubscribed from service reminders.",
  no_service_due: "This customer has no unbooked service due by that date.",
};
