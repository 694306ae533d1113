export default {
  signed_out: "Sign in to continue.",
  wrong_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  mail_failed: "The e-mail could not be sent. Check the address, then try again.",
};
