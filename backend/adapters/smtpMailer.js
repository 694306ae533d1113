import nodemailer from "nodemailer";

/** `send` takes nodemailer's message, to one address, and rejects with the server's reason. */
export const createSmtpMailer = ({ url, from }) => {
  const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };
  const transport = nodemailer.createTransport({ url, ...timeouts }, { from });
  return {
    // As an object, the address is never parsed into a list or a display name.
    send: ({ to, ...message }) => transport.sendMail({ ...message, to: { address: to } }),
    close: () => transport.close(),
  };
};
