import { execFile } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import { readSettings } from "@tendbook/backend/settings.js";
import { readPdf } from "./pdfText.js";
import { createDeployment, ENTRY } from "./support/deployment.js";
import { openEventStream } from "./support/eventStream.js";
import { newFirm } from "./support/firm.js";
import { newHousehold } from "./support/household.js";
import { waitUntil } from "./support/waitUntil.js";

let deployment;
beforeAll(async () => void (deployment = await createDeployment()));
afterAll(() => deployment.close());

test("the server refuses to start, naming each setting that is missing", () =>
  expect(
    promisify(execFile)(process.execPath, [ENTRY], {
      cwd: tmpdir(),
      env: { PORT: "0", MEDIA_DIR: "media" },
    }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Set DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL."),
  }));

test("PUBLIC_URL must be HTTPS unless it is loopback", () => {
  const env = { DATABASE_URL: "x", SMTP_URL: "x", MAIL_FROM: "x", MEDIA_DIR: "x", PORT: "80" };
  const publicUrl = (PUBLIC_URL) => readSettings({ ...env, PUBLIC_URL }).publicUrl;
  expect(publicUrl("https://tendbook.example/")).toBe("https://tendbook.example");
  expect(publicUrl("http://localhost:4000")).toBe("http://localhost:4000");
  expect(() => publicUrl("http://tendbook.example")).toThrow("https://");
});

test("start-up logs that Chromium does not work", async () => {
  const server = await deployment.start({ CHROMIUM_PATH: "no-such-browser" });
  const findLine = () => server.log.find((line) => line.includes('"check":"chromium"'));
  await waitUntil(findLine);
  expect(JSON.parse(findLine())).toMatchObject({ status: "failing" });
});

test("by default, each client of a proxy on loopback has its own limit", async () => {
  const server = await deployment.start();
  const readRemaining = async (address) => {
    const options = { method: "POST", headers: { "X-Forwarded-For": address } };
    return (await fetch(`${server.url}/auth/code`, options)).headers.get("ratelimit-remaining");
  };
  expect([await readRemaining("192.0.2.1"), await readRemaining("192.0.2.2")]).toEqual([
    "999",
    "999",
  ]);
});

test("two servers migrate together, run a home and a job over SMTP, and log no token", async () => {
  const [one, other] = await Promise.all([deployment.start(), deployment.start()]);
  const { owner, item } = await newHousehold(one);
  const { pathname } = new URL((await owner.create("/share-links", { itemIds: [item.id] })).url);
  expect(await (await fetch(other.url + pathname)).text()).toContain("Furnace");

  const firm = await newFirm(other, { customer: { email: owner.user.email } });
  await firm.step(await firm.jobAt("invoiced"), "report");
  const [pdf] = deployment.smtp.to(owner.user.email).at(-1).attachments;
  expect((await readPdf(pdf.content)).text).toContain("INV-0001");

  const log = [...one.log, ...other.log].join("\n");
  expect(log).toContain("/public/share/:token");
  for (const token of [owner.token, pathname.split("/").at(-1)]) expect(log).not.toContain(token);
});

test("shutdown ends the event streams, and lets a request under way finish", async () => {
  const server = await deployment.start();
  const { token } = await server.signIn();
  const headers = {
    Authorization: `Bearer ${token}`,
    "Content-Type": "application/json",
    Expect: "100-continue",
  };
  const slow = request(`${server.url}/properties`, { method: "POST", headers });
  await once(slow, "continue");
  const stream = await openEventStream({ url: server.url, token });

  const exitCode = server.stop();
  expect(await stream.countEvents()).toBe(0);
  const takesRequests = () =>
    fetch(`${server.url}/health`, { headers: { Connection: "close" } }).then(Boolean, () => false);
  while (await takesRequests());
  const [reply] = await once(slow.end(JSON.stringify({ name: "Cabin" })), "response");
  expect(reply.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});
