export const lastCodeIn = (mails) =>
  mails.map(({ subject }) => /^\d{6}\b/.exec(subject)?.[0]).findLast(Boolean);

/** Keeps what it is asked to send. Set `refusal` to make it fail as a mail server would. */
export const createFakeMailer = () => {
  const mailer = {
    sent: [],
    refusal: null,
    send: async (mail) => {
      if (mailer.refusal) throw new Error(mailer.refusal);
      mailer.sent.push(mail);
    },
    to: (address) => mailer.sent.filter(({ to }) => to === address),
    codeFor: (address) => lastCodeIn(mailer.to(address)),
  };
  return mailer;
};
