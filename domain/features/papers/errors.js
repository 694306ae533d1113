export default {
  paper_filed:
    "That paper has already been filed with other values, which were kept. Edit its document to change them.",
  receipt_encrypted: "That PDF is locked with a password, so it cannot be read.",
  receipt_damaged: "That file is damaged, so it cannot be read.",
};
