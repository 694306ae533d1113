import { plusMonths } from "@tendbook/domain/utils/dates.js";
import { newFirm } from "../support/firm.js";
import { findReminderPaths } from "../support/serviceReminders.js";
import { day, expect, test } from "./fixtures.js";

test("a second visit is booked past a clash, confirmed, and shown in the week", async ({
  server,
  person,
}) => {
  const { admin, customer, jobAt } = await newFirm(server);
  const technicianId = admin.user.id;
  await jobAt("scheduled", { technicianId, scheduledAt: `${day(1)}T08:30:00Z` });
  const job = await jobAt("in_progress", { problem: "Needs a part" });
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Add visit");
  await person.choose("Tomorrow");
  await person.sees("This technician is already booked");
  await person.fill({ Time: "09:30" });
  await person.seesNo("This technician is already booked");
  await person.byRole("switch", "E-mail a confirmation").click();
  await person.tap("Save");
  await person.sees(/^Tomorrow, 9:30\sAM$/);
  await person.isSynced();
  await server.parts.worker.runBackgroundJobs();
  expect(server.parts.mailer.to(customer.email)).toMatchObject([
    { text: expect.stringMatching(/9:30\sAM UTC/) },
  ]);

  await person.page.setViewportSize({ width: 1280, height: 800 });
  await person.visit();
  const row = /^Tomorrow 9:30\sAM Dana Dvořák 12 Quay Road · Needs a part$/;
  await expect(person.byRole("button", row)).toBeVisible();
});

test("a closed job plans the next service in one tap, and books it in another", async ({
  server,
  person,
}) => {
  const { admin, item, jobAt } = await newFirm(server);
  const job = await jobAt("invoiced", { scheduledAt: `${day(0)}T14:00:00Z` });
  await person.signIn(admin.user.email, `jobs/${job.id}/report`);
  await person.tap("Plan the next one");
  await person.tap("Book the next one");
  await person.sees("The next service is booked");
  await person.isSynced();
  expect(await admin.list("/jobs")).toMatchObject([
    { id: job.id },
    { itemIds: [item.id], scheduledAt: `${plusMonths(day(0), 12)}T14:00:00.000Z` },
  ]);
});

test("a customer is reminded of a service months ahead, and requests it", async ({
  server,
  person,
}) => {
  const { admin, business, customer, item } = await newFirm(server);
  await admin.create("/tasks", { itemId: item.id, title: "Tune-up", intervalDays: 150 });
  await person.signIn(admin.user.email, `businesses/${business.id}/due`);
  await person.seesNo("Tune-up");
  await person.choose("6 months");
  await person.tap("Remind customers");
  await person.tap("Send 1 reminder");
  await expect.poll(() => server.parts.mailer.to(customer.email)).toHaveLength(1);

  const [mail] = server.parts.mailer.to(customer.email);
  await person.page.goto(server.url + findReminderPaths(mail).request);
  await person.tap("Request a visit");
  await person.sees("Your request is sent");
  expect(await admin.list("/jobs")).toMatchObject([{ status: "requested", problem: "Tune-up" }]);
});

test("Home marks a missed visit as overdue, with its address", async ({ server, person }) => {
  const { admin, jobAt } = await newFirm(server);
  await jobAt("scheduled", { scheduledAt: `${day(-2)}T09:00:00Z` });
  await person.signIn(admin.user.email);
  await person.sees("Overdue");
  await person.sees("12 Quay Road");
});
