import { newEmail, signIn } from "../support/account.js";
import { createDeployment } from "../support/deployment.js";
import { lastCodeIn } from "../support/fakeMailer.js";
import { inviteToNewHome } from "../support/mail.js";
import { waitUntil } from "../support/waitUntil.js";
import { startExim } from "./support/exim.js";
import { useTemporaryDirectory } from "./support/programs.js";

// The production entry point against Exim.

const resolvePath = useTemporaryDirectory();
let exim;
let deployment;

beforeAll(async () => {
  exim = await startExim(resolvePath());
});
beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.close());
afterAll(() => exim?.stop());

const startServer = async (settings) => {
  const server = await deployment.start({
    SMTP_URL: exim.getUrl("smtps"),
    NODE_EXTRA_CA_CERTS: exim.certificatePath,
    PUBLIC_URL: "https://tendbook.example.test",
    ...settings,
  });
  return { ...server, signIn: async () => (await deployment.newAccounts(server, 1))[0] };
};

const waitForDelivery = (address) => waitUntil(async () => (await exim.listMailsTo(address))[0]);

/** Invites `address`, and resolves to the mail's row after its first attempt. */
const attemptInvitation = async (server, address = newEmail()) => {
  const { readMail } = await inviteToNewHome(server, address);
  return waitUntil(async () => {
    const mail = await readMail();
    return (mail.sentAt || mail.failure) && mail;
  });
};

test.each([
  ["implicit TLS", "smtps"],
  ["STARTTLS", "smtp"],
])("a code that was mailed over %s with a password signs in", async (_, protocol) => {
  const server = await startServer({ SMTP_URL: exim.getUrl(protocol) });
  const email = newEmail();
  const readCode = async () => lastCodeIn([await waitForDelivery(email)]);
  expect((await signIn(server.url, readCode, { email })).user.email).toBe(email);
});

test("an invitation arrives under the Message-ID of its record", async () => {
  const mail = await attemptInvitation(await startServer());
  expect(mail.status).toBe("sent");
  expect(await waitForDelivery(mail.to)).toMatchObject({
    messageId: `<${mail.id}@tendbook.example.test>`,
    subject: expect.stringContaining("Alder Street"),
    from: { value: [{ name: "Tendbook", address: "mail@tendbook.test" }] },
  });
});

test("an address with an international domain arrives at its ASCII form", async () => {
  await attemptInvitation(await startServer(), "jo@bäckerei-süd.example");
  expect((await waitForDelivery("jo@xn--bckerei-sd-q5a01a.example")).subject).toContain(
    "Alder Street",
  );
});

test("an unknown recipient fails with a reason that does not name the mail server", async () => {
  expect(await attemptInvitation(await startServer(), "unknown@example.test")).toMatchObject({
    status: "failed",
    failure: "mail_refused",
    reason: "550 5.1.1 <unknown@example.test> is unknown at … […]",
  });
});

test("a greylisted mail stays queued", async () => {
  expect(await attemptInvitation(await startServer(), "greylisted@example.test")).toMatchObject({
    status: "queued",
    failure: "mail_deferred",
    reason: "451 4.7.1 Greylisted",
  });
});

test("a wrong password is not blamed on the recipient", async () => {
  const server = await startServer({ SMTP_URL: exim.getUrl("smtps", "wrong") });
  expect(await attemptInvitation(server)).toMatchObject({
    status: "failed",
    failure: "mail_misconfigured",
    reason: null,
  });
});

test.each(["smtps", "smtp"])("%s sends nothing to an untrusted certificate", async (protocol) => {
  const server = await startServer({ SMTP_URL: exim.getUrl(protocol), NODE_EXTRA_CA_CERTS: "" });
  const mail = await attemptInvitation(server);
  expect(mail).toMatchObject({ status: "queued", failure: "mail_unreachable", reason: null });
  expect(await exim.listMailsTo(mail.to)).toEqual([]);
});

test("the log of a refusal has the server's reply, but not the recipient's address", async () => {
  const server = await startServer();
  const { to } = await attemptInvitation(server, "unknown@example.test");
  const line = await waitUntil(() => server.log.find((entry) => entry.includes("550 5.1.1")));
  expect(line).not.toContain(to);
});
