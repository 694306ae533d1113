import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { createSmtpMailer } from "../../adapters/smtpMailer.js";
import { classifyMailError } from "../../services/mail/failures.js";

const TO = "jo@example.test";

test.each([
  ["550 5.1.1 <Jo@example.test>: unknown", "550 5.1.1 <Jo@example.test>: unknown"],
  ["550 No MX for example.test.", "550 No MX for example.test."],
  ["554 mx1.corp.internal[10.0.0.7]:25 said no", "554 …[…]:25 said no"],
  ["550 Client [IPv6:fd00::12] or ::1 is blocked", "550 Client […] or … is blocked"],
  ["553 <mail@tendbook.test> may not send", "553 <…> may not send"],
  ["550 See https://mail.corp.internal/help?id=3", "550 See …"],
  ["550 MailHub:587 does not relay", "550 … does not relay"],
  ["550-5.2.2 The mailbox\n550 5.2.2 is full", "550 5.2.2 The mailbox is full"],
])("the reply %j is shown as %j", (response, expectedReason) => {
  const error = { command: "RCPT TO", response, serverName: "mailhub" };
  expect(classifyMailError(error, TO).reason).toBe(expectedReason);
});

describe("a failed SMTP session", () => {
  let socket;

  /** Sends one mail to a server with `options`, and resolves to the classified error. */
  const classifySession = async (options, credentials = "") => {
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ["STARTTLS"],
      disableReverseLookup: true,
      ...options,
    });
    const listener = server.listen(0, "127.0.0.1").on("connection", (accepted) => {
      socket = accepted;
    });
    await once(listener, "listening");
    const url = `smtp://${credentials}127.0.0.1:${listener.address().port}`;
    const mailer = createSmtpMailer({ url, from: "mail@tendbook.test" });
    const error = await mailer.send({ to: TO, text: "Hello" }).catch((thrown) => thrown);
    await new Promise((resolve) => server.close(resolve));
    return classifyMailError(error, TO);
  };

  test("is retried if the connection drops before the message", async () => {
    expect(await classifySession({ onRcptTo: () => socket.destroy() })).toEqual({
      failure: "mail_unreachable",
      reason: null,
      isTemporary: true,
    });
  });

  test("is not retried if the connection drops after the message", async () => {
    const onData = (stream) => stream.resume().on("end", () => socket.destroy());
    expect(await classifySession({ onData })).toMatchObject({
      failure: "mail_unconfirmed",
      isTemporary: false,
    });
  });

  test("has not sent the password to a server without TLS", async () => {
    const passwords = [];
    const onAuth = ({ password }, session, done) => {
      passwords.push(password);
      done(new Error("Wrong password"));
    };
    const { failure } = await classifySession({ allowInsecureAuth: true, onAuth }, "user:secret@");
    expect({ failure, passwords }).toEqual({ failure: "mail_misconfigured", passwords: [] });
  });
});
