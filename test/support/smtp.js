import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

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
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (address, session, done) => done(smtp.refusal && new Error(smtp.refusal)),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then((mail) => {
        received.push({ mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        done();
      }, done),
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
};
