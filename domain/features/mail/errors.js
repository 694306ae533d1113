export default {
  mail_refused: "The mail server refused it.",
  mail_deferred: "The mail server is not taking it for now.",
  mail_unreachable: "The mail server could not be reached.",
  mail_misconfigured: "Tendbook is not set up to send e-mail. Tell whoever runs it.",
  mail_unconfirmed: "The mail server never confirmed it, so it may or may not have arrived.",
  mail_cooldown: "You have sent that address many e-mails like this one. Try again in an hour.",
  mail_budget: "Your account has reached its daily limit of e-mails. Try again tomorrow.",
};
