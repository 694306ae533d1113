import nodemailer from "nodemailer";

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };
/** The pool has no limit of its own, so that no mail waits behind a hung one. */
const POOL = { pool: true, maxConnections: Infinity, idleTimeout: 5000 };

/** A nodemailer plugin. The connection reads a message only once the server has asked for it. */
const reportTransmission = ({ data, message }, done) => {
  message.processFunc((stream) => stream.once("end", data.onTransmitted));
  done();
};

/**
 * `send` takes nodemailer's message, to one address. It rejects with nodemailer's error, plus the
 * mail server's `serverName`, and `isTransmitted` if the server had been given the whole message.
 */
export const createSmtpMailer = ({ url, from }) => {
  const { hostname, password } = new URL(url);
  // Otherwise the password goes in clear text to a server that does not offer STARTTLS.
  const requireTLS = Boolean(password);
  const transport = nodemailer.createTransport({ url, requireTLS, ...TIMEOUTS, ...POOL }, { from });
  transport.use("stream", reportTransmission);

  const send = async ({ to, ...message }) => {
    let isTransmitted = false;
    const onTransmitted = () => {
      isTransmitted = true;
    };
    try {
      // As an object, the address is never parsed into a list or a display name.
      await transport.sendMail({ ...message, to: { address: to }, onTransmitted });
    } catch (error) {
      throw Object.assign(error, { serverName: hostname, isTransmitted });
    }
  };
  return { send, verify: () => transport.verify(), close: () => transport.close() };
};
