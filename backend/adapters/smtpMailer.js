import nodemailer from "nodemailer";

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

/** A nodemailer plugin. The connection reads a message only once the server has asked for it. */
const reportTransmission = ({ data, message }, done) => {
  message.processFunc((stream) => stream.once("end", data.onTransmitted));
  done();
};

/**
 * `send` takes nodemailer's message, to one address. It rejects with nodemailer's error, plus the
 * mail server's `serverNames`, and `isTransmitted` if the server had been given the whole message.
 */
export const createSmtpMailer = ({ url, from }) => {
  const transport = nodemailer.createTransport({ url, ...TIMEOUTS }, { from });
  transport.use("stream", reportTransmission);
  const serverNames = [new URL(url).hostname];

  const send = async ({ to, ...message }) => {
    let isTransmitted = false;
    const onTransmitted = () => {
      isTransmitted = true;
    };
    try {
      // As an object, the address is never parsed into a list or a display name.
      await transport.sendMail({ ...message, to: { address: to }, onTransmitted });
    } catch (error) {
      throw Object.assign(error, { serverNames, isTransmitted });
    }
  };
  return { send, close: () => transport.close() };
};
