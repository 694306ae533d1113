import { readFile } from "node:fs/promises";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { parseCsv } from "../support/billing.js";
import { newFirm } from "../support/firm.js";
import { day, expect, test } from "./fixtures.js";
import { waitUntilStored } from "./storage.js";
import { signOnPad } from "./signing.js";

test("a firm sets its taxes and number, then prices, discounts and is paid offline", async ({
  server,
  person,
}) => {
  const { admin, jobAt } = await newFirm(server, { customer: { email: null } });
  const job = await jobAt("in_progress");
  await person.signIn(admin.user.email);
  await person.tap("Edit profile");
  await person.byRole("switch", "A second tax").click();
  await person.byRole("switch", "Labour is taxed").click();
  await person.fill({
    "Tax rate (%)": "5",
    "Tax name": "GST",
    "Second rate (%)": "7",
    "Second name": "PST",
    "Next invoice number": "1042",
  });
  await person.tap("Save");
  await person.openTab("More");
  await person.tap("Price list");
  await person.sees("Igniter");
  await person.tap("Add price");
  await person.choose("Labour");
  await person.fill({ Description: "Call-out", "Unit price": "70" });
  await person.tap("Save");
  await person.sees("$70.00 · No tax");

  await person.visit(`jobs/${job.id}`);
  await person.setOffline(true);
  for (const name of ["Price list", /^Call-out/, "Save"]) await person.tap(name);
  await person.tap("Add discount");
  await person.fill({ "Or per cent": "10" });
  await person.tap("Save");
  await person.sees("GST 5% on $27.00");
  await person.tap("Add deposit");
  await person.fill({ Amount: "40" });
  await person.tap("Save");
  await person.tap("Sign and invoice");
  await person.sees("Sign for $93.24");
  await signOnPad(person);
  await person.sees("$53.24 owed");
  for (const name of ["Mark paid", "Save"]) await person.tap(name);
  await person.sees("Nothing owed");

  await person.setOffline(false);
  await person.sees("INV-1042");
  expect(await admin.list("/invoices")).toMatchObject([{ paidAmount: "93.24", paidDate: day(0) }]);
});

test("Home shows who owes, mails a reminder and takes payments, which reach the CSV", async ({
  server,
  person,
}) => {
  server.parts.clock.advance(-40 * DAY);
  const { admin, customer, jobAt } = await newFirm(server);
  await jobAt("invoiced");
  server.parts.clock.reset();
  await person.signIn(admin.user.email);
  await person.sees("10 days overdue");
  await person.tap("Remind");
  await person.sees(/^Reminded /);
  expect(server.parts.mailer.to(customer.email)).toHaveLength(1);

  for (const name of ["Mark paid", "Save"]) await person.tap(name);
  await person.seesNo("Unpaid invoices");
  await person.tap("Undo");
  await person.tap("Mark paid");
  await person.fill({ Amount: "330" });
  await person.tap("Save");
  await person.sees("That is more than the 33.00 still owed.");
  await person.fill({ Amount: "13" });
  await person.tap("Save");
  await person.sees("$20.00 · INV-0001");

  await person.openTab("More");
  await person.tap("For your accountant");
  await person.fill({ From: day(-40) });
  const [download] = await Promise.all([
    person.page.waitForEvent("download"),
    person.tap("Get CSV"),
  ]);
  expect(parseCsv(await readFile(await download.path(), "utf8"))).toMatchObject([
    { number: "INV-0001", total: "33.00", paid: "13.00" },
  ]);
});

test("the draft of a deposit does not fill in Mark paid", async ({ server, person }) => {
  const { admin, jobAt, step } = await newFirm(server);
  const job = await jobAt("completed");
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Add deposit");
  await person.fill({ Amount: "12.34" });
  await waitUntilStored(person, "12.34");
  await step(job, "invoice");
  await person.page.reload();
  await person.tap("Mark paid");
  await expect(person.field("Amount")).toHaveValue("33.00");
});

test("a cancelled job keeps its deposit, and offers no Delete", async ({ server, person }) => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("requested");
  await admin.create("/payments", { jobId: job.id, date: day(0), amount: "40" });
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Cancel job");
  await person.sees(/The \$40\.00 that you received stays on record/);
  await person.tap("Cancel job");
  await person.sees("Cancelled");
  await person.seesNo("Delete");
});

test("a firm's screens are spelled as its country spells", async ({ server, person }) => {
  const { admin, business, jobAt } = await newFirm(server, { business: { country: "US" } });
  const job = await jobAt("in_progress", { problem: "Labour only" });
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.sees("Parts and labor");
  await person.sees("Labour only");
  await admin.update(`/businesses/${business.id}`, { country: "GB" });
  await person.sees("Parts and labour");
});
