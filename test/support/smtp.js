import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const listenWith = async (handlers) => {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    // A client keeps its pooled connections open.
    closeTimeout: 1,
    ...handlers,
  });
  // A client that is killed resets its connections.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
};

/**
 * A real mail server on a loopback port, at `url`. `to(address)` lists the parsed mail that it
 * took for that address. Set `refusal` to make it turn every recipient away with those words.
 */
export const startSmtp = async () => {
  const received = [];
  const smtp = {
    refusal: null,
    to: (address) =>
      received.filter(({ recipients }) => recipients.includes(address)).map(({ mail }) => mail),
  };
  const server = await listenWith({
    onRcptTo: (address, session, done) => done(smtp.refusal && new Error(smtp.refusal)),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then((mail) => {
        received.push({ mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done),
  });
  return Object.assign(smtp, server);
};

/** Like `startSmtp`, for many mails: it keeps only their `recipients` and its `connectionCount`. */
export const startCountingSmtp = async () => {
  const smtp = { recipients: [], connectionCount: 0 };
  const server = await listenWith({
    onConnect: (session, done) => {
      smtp.connectionCount += 1;
      done();
    },
    onData: (stream, { envelope }, done) =>
      stream.resume().on("end", () => {
        smtp.recipients.push(envelope.rcptTo[0].address);
        done();
      }),
  });
  return Object.assign(smtp, server);
};
