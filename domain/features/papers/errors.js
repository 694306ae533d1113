export default {
  paper_filed: "That paper has already been filed in another way.",
  receipt_encrypted: "That PDF is locked with a password, so it cannot be read.",
  receipt_damaged: "That file is damaged, so it cannot be read.",
};
