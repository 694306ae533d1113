export default {
  receipt_encrypted: "That PDF is locked with a password, so it cannot be read.",
  receipt_damaged: "That file is damaged, so it cannot be read.",
};
