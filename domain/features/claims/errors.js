export default {
  closed_before_sent: "This is before the day on which the claim was sent.",
  attachments_too_large: "The attached files of one PDF can add up to {{limit}} MB at most.",
};
