export const lastCodeIn = (mails) =>
  mails.map(({ subject }) => /^\d{6,12}\b/.exec(subject)?.[0]).findLast(Boolean);

/** Keeps what it is asked to send. Set `refusal` to an SMTP reply to refuse every recipient. */
export const createFakeMailer = () => {
  const mailer = {
    sent: [],
    refusal: null,
    send: async (mail) => {
      const response = mailer.refusal;
      if (response) throw Object.assign(new Error(response), { command: "RCPT TO", response });
      mailer.sent.push(mail);
    },
    verify: async () => {},
    to: (address) => mailer.sent.filter(({ to }) => to === address),
    codeFor: (address) => lastCodeIn(mailer.to(address)),
  };
  return mailer;
};
