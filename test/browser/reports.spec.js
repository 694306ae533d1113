import { readFile } from "node:fs/promises";
import { DAY } from "@tendbook/domain/utils/dates.js";
import sharp from "sharp";
import { readPdf } from "../pdfText.js";
import { newEmail } from "../support/account.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { expect, photoFile, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";

const downloadPdf = async (person) => {
  const [download] = await Promise.all([
    person.page.waitForEvent("download"),
    person.tap("Share PDF"),
  ]);
  const { text } = await readPdf(await readFile(await download.path()));
  return { name: download.suggestedFilename(), text };
};

test("the pad refuses a blank, and a customer with no e-mail is handed the PDF", async ({
  person,
  server,
}) => {
  const { admin, jobAt } = await newFirm(server, { customer: { email: null } });
  const job = await jobAt("in_progress");
  await person.page.emulateMedia({ colorScheme: "dark" });
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Sign and invoice");
  await person.tap("Continue to sign");
  await person.tap("Confirm signature");
  await person.sees("Sign in the white box first.");
  await person.byRole("img", "Signature pad").click();
  await person.tap("Confirm signature");
  await person.sees("Sign in the white box first.");
  await person.tap("Clear");
  await signOnPad(person);
  await person.sees("INV-0001");
  await person.sees("No e-mail address");

  const { signatureKey } = await admin.read(`/jobs/${job.id}`);
  const { channels, isOpaque } = await sharp(await admin.read(`/media/${signatureKey}`)).stats();
  expect({ isOpaque, dark: channels[0].min < 60, onWhite: channels[0].mean > 200 }).toEqual({
    isOpaque: true,
    dark: true,
    onWhite: true,
  });
  expect(await downloadPdf(person)).toEqual({
    name: "INV-0001 Harbor Heating.pdf",
    text: expect.stringContaining("Total $33.00"),
  });
});

test("a refused report shows its reason, and Retry sends it", async ({ person, server }) => {
  const { admin, customer, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("invoiced")).id}`);
  server.parts.mailer.refusal = "552 Mailbox full";
  await person.tap("Send report");
  await person.sees("Send failed");
  await person.sees(/552 Mailbox full/);

  server.parts.mailer.refusal = null;
  await person.tap("Retry");
  await person.sees("Report sent");
  expect(server.parts.mailer.to(customer.email)).toHaveLength(1);
});

test("the report of a job that has left the device is still sent and shared", async ({
  person,
  server,
}) => {
  server.parts.clock.advance(-100 * DAY);
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("invoiced");
  await admin.create(`/invoices/${job.invoiceId}/mark-paid`, { date: "2027-01-07" });
  server.parts.clock.reset();
  await server.parts.worker.runPeriodicJobs();
  expect(await server.rows("jobs", { id: job.id })).toMatchObject([{ archived: true }]);

  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Send report");
  await person.sees("Report sent");
  expect((await downloadPdf(person)).name).toBe("INV-0001 Harbor Heating.pdf");
});

test("a new customer finds the report waiting, and it starts their home's history", async ({
  person,
  server,
}) => {
  const { customer, jobAt, step } = await newFirm(server);
  await step(await jobAt("invoiced"), "report");
  await person.signIn(customer.email);
  await person.tap("Not now");
  await person.sees("A service report for you");
  await person.tap(/^Harbor Heating/);
  await person.tap("Add to my records");

  await expect(person.byRole("tab", "History")).toHaveAttribute("aria-selected", "true");
  await person.sees("No heat");
  await person.sees(/\$33\.00/);
  await person.openTab("Documents");
  await person.sees("INV-0001 Harbor Heating.pdf");
  await person.isSynced();
  await person.visit();
  await person.sees("My home");
  await person.seesNo("A service report for you");
});

test("a customer's history entry opens the report that it came from", async ({
  person,
  server,
}) => {
  const { customer, jobAt, step } = await newFirm(server);
  await step(await jobAt("invoiced"), "report");
  await newHousehold(server, { email: customer.email });
  await person.signIn(customer.email);
  await person.tap(/^Harbor Heating/);
  await person.tap("Add to my records");
  await person.tap(/^No heat/);
  await person.tap(/^Service report/);
  await expect(person.byRole("group", "Page 1")).toContainText("INV-0001");
});

test("a PDF that the server is too busy to print is requested again", async ({
  person,
  server,
}) => {
  const { admin, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("invoiced")).id}`);
  const refuseAsBusy = (route) => route.fulfill({ status: 503, json: { code: "busy" } });
  await person.page.route("**/invoices/*/pdf?*", refuseAsBusy, { times: 1 });
  expect((await downloadPdf(person)).name).toBe("INV-0001 Harbor Heating.pdf");
});

test("offline, a report joins the item with the same serial", async ({ person, server }) => {
  const { customer, jobAt, step } = await newFirm(server);
  const { owner, item } = await newHousehold(server, { email: customer.email });
  await owner.update(`/items/${item.id}`, { name: "Old faithful", serial: "4519a12345" });
  await step(await jobAt("invoiced"), "report");
  await person.signIn(customer.email);
  await person.tap(/^Harbor Heating/);
  await person.sees("Matched by its serial number.");
  await person.setOffline(true);
  await person.tap("Add to my records");
  await expect(person.byRole("tab", "History")).toHaveAttribute("aria-selected", "true");
  await person.sees("No heat");

  await person.setOffline(false);
  await expect
    .poll(() => owner.list("/service-records"))
    .toMatchObject([{ itemId: item.id, cost: "33.00" }]);
  expect(await owner.list("/items")).toHaveLength(1);
});

test("a refused address is corrected from the failure notice", async ({ person, server }) => {
  const { admin, jobAt } = await newFirm(server);
  const email = newEmail();
  await person.signIn(admin.user.email, `jobs/${(await jobAt("invoiced")).id}`);
  server.parts.mailer.refusal = "550 No such user";
  await person.tap("Send report");
  await person.sees("Send failed");

  server.parts.mailer.refusal = null;
  await person.tap("Change e-mail address");
  await person.fill({ "E-mail address": email });
  await person.tap("Save");
  await person.tap("Retry");
  await person.sees("Report sent");
  expect(server.parts.mailer.to(email)).toHaveLength(1);
});

test("the signer reads the work, and scrolls on to a pad that fills the screen", async ({
  person,
  server,
}) => {
  const { admin, item, jobAt, step } = await newFirm(server);
  const job = await jobAt("in_progress", { notes: "Flue checked" });
  await step(job, "work", { itemId: item.id, summary: "Replaced the igniter" });
  await person.signIn(admin.user.email, `jobs/${job.id}/sign`);
  await person.sees("Replaced the igniter");
  await person.text("Flue checked").hover();
  await person.page.mouse.wheel(0, 5000);
  await person.sees("Confirm signature");

  const pad = person.byRole("img", "Signature pad");
  await expect(pad).toBeInViewport({ ratio: 0.99 });
  expect((await pad.boundingBox()).height).toBeGreaterThan(0.7 * person.page.viewportSize().height);
});

test("the signing screen says when a job has no lines", async ({ person, server }) => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("in_progress", { lines: [] });
  await person.signIn(admin.user.email, `jobs/${job.id}/sign`);
  await person.sees("No parts or labour were added.");
});

test("the welcome form mentions a waiting report", async ({ person, server }) => {
  const { customer, jobAt, step } = await newFirm(server);
  await step(await jobAt("invoiced"), "report");
  await person.signIn(customer.email);
  await person.sees("You can open what Harbor Heating sent right after this step.");
});

test("waiting reports show their number and total", async ({ person, server }) => {
  const { customer, jobAt, step } = await newFirm(server);
  await step(await jobAt("invoiced"), "report");
  await step(await jobAt("invoiced", { lines: [] }), "report");
  await person.signIn(customer.email);
  await person.tap("Not now");
  await person.sees("INV-0001 · $33.00");
  await person.sees("INV-0002 · $0.00");
});

test("a waiting invoice that was voided says so", async ({ person, server }) => {
  const { customer, jobAt, step } = await newFirm(server);
  await step(await step(await jobAt("invoiced"), "report"), "reissue");
  await server.parts.worker.runBackgroundJobs();
  await person.signIn(customer.email);
  await person.tap("Not now");
  await person.sees("Void");
});

test("a completed job shares its PDF before it has an invoice", async ({ person, server }) => {
  const { admin, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("completed")).id}`);
  expect((await downloadPdf(person)).text).toContain("Not an invoice");
});

test("an invoiced job takes a photo, and says that its report has changed", async ({
  person,
  server,
}) => {
  const { admin, jobAt, step } = await newFirm(server);
  const job = await step(await jobAt("invoiced"), "report");
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.pickFile("Choose photo", await photoFile());
  await person.sees("Changed since it was sent");
});

test("the note editor says that a waiting report will include the note", async ({
  person,
  server,
}) => {
  const { admin, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("invoiced")).id}`);
  await person.sees("Report not sent yet");
  await person.setOffline(true);
  await person.tap("Send report");
  await person.tap("Add note");
  await person.sees(/^The report has not left yet, so it will include this note/);
  await person.fill({ Note: "Flue is loose" });
  await person.tap("Save");
  await person.sees("Waiting for a connection");
  await person.setOffline(false);
  await person.sees("Report sent");
});
