import { fileURLToPath } from "node:url";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { createFakePrinter } from "../../../test/support/fakePrinter.js";
import { startServer } from "../../../test/support/server.js";
import { startSmtp } from "../../../test/support/smtp.js";
import { createPrinter } from "../../adapters/chromiumPrinter.js";
import { createSmtpMailer } from "../../adapters/smtpMailer.js";

const CHROMIUM_WITHOUT_SANDBOX = fileURLToPath(
  new URL("../../../test/fixtures/chromiumWithoutSandbox.sh", import.meta.url),
);

let server;

const startWith = async (dependencies) => {
  server = await startServer("memory", { printer: createFakePrinter(), ...dependencies });
};

const readHealth = async () => {
  await server.parts.healthChecker.check();
  await server.parts.healthChecker.idle();
  return (await server.anonymous.get("/health").expect(200)).body;
};

afterEach(() => server.close());

test("a working server is ok", async () => {
  await startWith();
  expect(await readHealth()).toEqual({
    ok: true,
    checks: { media: "ok", mail: "ok", chromium: "ok" },
  });
});

test.each([
  ["failing", "no-such-browser"],
  ["sandbox_unavailable", CHROMIUM_WITHOUT_SANDBOX],
])("a Chromium that does not start is reported as %s", async (status, chromiumPath) => {
  await startWith({ printer: createPrinter({ chromiumPath }) });
  expect(await readHealth()).toMatchObject({ ok: false, checks: { chromium: status } });
});

test("a mail server that is down is reported", async () => {
  const smtp = await startSmtp();
  await smtp.close();
  await startWith({ mailer: createSmtpMailer({ url: smtp.url }) });
  expect(await readHealth()).toMatchObject({ ok: false, checks: { mail: "failing" } });
});

test("a media directory that cannot be written is reported until it can", async () => {
  await startWith();
  jest.spyOn(server.parts.media, "put").mockRejectedValueOnce(new Error("EROFS"));
  expect((await readHealth()).checks.media).toBe("failing");
  server.parts.clock.advance(MINUTE);
  expect((await readHealth()).checks.media).toBe("ok");
});

test("repeated requests print once", async () => {
  await startWith();
  await readHealth();
  await readHealth();
  expect(server.parts.printer.pages).toHaveLength(1);
});
