export default {
  signature_blank: "Sign in the white box first.",
  no_customer_email: "This customer has no e-mail address. Share the PDF with them instead.",
  report_outdated: "The job changed before its report went out. Send it again.",
  report_queued: "The report is still in line, and will go out by itself.",
  already_claimed: "This report is already in another home's records.",
};
