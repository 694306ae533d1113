import { DAY } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../support/account.js";
import { newFirm } from "../support/firm.js";
import { day, expect, photoFile, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";

test("check 9: a job is completed only once it is signed, and totals 33.00", async ({
  server,
  person,
}) => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("in_progress");
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Complete");
  await person.sees("The customer must sign before the job can be completed.");
  await person.sees("In progress");

  await person.tap("Get signature");
  await signOnPad(person);
  await person.tap("Complete");
  await person.sees("Completed");
  await person.sees("$33.00");
  await person.isSynced();
  expect(await admin.read(`/jobs/${job.id}`)).toMatchObject({
    status: "completed",
    total: "33.00",
  });
});

test("check 12: an invoiced line cannot be edited, and cancel-and-reissue is offered", async ({
  server,
  person,
}) => {
  const { admin, jobAt } = await newFirm(server, { customer: { email: null } });
  const job = await jobAt("invoiced");
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap(/^Igniter/);
  await person.sees("An invoice cannot be edited");
  await person.tap("Cancel and reissue");
  await person.sees("Void");

  await person.tap(/^Igniter/);
  await person.fill({ Quantity: "3" });
  await person.tap("Save");
  await person.sees("A new signature is needed");
  await person.tap("Sign and invoice");
  await signOnPad(person);
  await person.sees("INV-0002");
  await person.sees("$49.50");
  await person.sees("No e-mail address");
});

test("a new firm sets up its profile and takes a request from a new customer", async ({
  server,
  person,
}) => {
  const email = newEmail();
  await person.signIn(email);
  await person.choose("I run a business");
  await person.fill({ "Your name": "Rosa", "Business name": "Chauffage Laval" });
  await person.tap("Save");
  await person.sees("Get ready to invoice");
  await person.seesNo("To invoice");
  await person.tap("Edit profile");
  await person.fill({ "Tax rate (%)": "9,975", Address: "3 rue du Port" });
  await person.pickFile("Choose logo", await photoFile());
  await expect(person.byRole("button", "Remove photo 1")).toBeVisible();
  await person.tap("Save");

  await person.sees(/^Add your phone or e-mail/);
  await person.tap("New job");
  await person.fill({
    Name: "Ada Côté",
    "E-mail address": "ada@",
    Address: "9 Elm Way",
    Problem: "No heat",
  });
  await person.tap("Save");
  await person.sees("Enter an e-mail address, like name@example.com.");
  await person.fill({ "E-mail address": "" });
  await person.tap("Save");
  await person.sees("9 Elm Way");

  await person.tap("Add equipment");
  await person.tap("Scan or enter a new item");
  await person.fill({ Name: "Boiler" });
  await person.tap("Save");
  await expect(person.byRole("button", "History and manuals of Boiler")).toBeVisible();
  await person.isSynced();

  const { list } = await server.signIn({ email });
  expect(await list("/businesses")).toMatchObject([{ logoKey: expect.any(String) }]);
  expect(await list("/customers")).toHaveLength(1);
  expect(await list("/jobs")).toMatchObject([
    { status: "requested", taxRate: "0.09975", itemIds: [expect.any(String)] },
  ]);
});

test("a customer found by serial is booked in six taps, and due maintenance in three", async ({
  server,
  person,
}) => {
  const { admin, site, item, addTechnician } = await newFirm(server);
  const { user } = await addTechnician();
  const pump = await admin.create("/items", { propertyId: site.id, name: "Pump" });
  await admin.create("/tasks", { itemId: pump.id, title: "Test the pump", intervalDays: 20 });
  await person.signIn(admin.user.email);
  await person.tap("New job");
  await person.fill({ "Find a customer": "a12345" });
  await person.tap(/^Dana Dvořák/);
  await person.byRole("checkbox", "Furnace").click();
  await person.choose("Tomorrow");
  await person.fill({ Time: "14:30" });
  await person.choose(user.email);
  await person.tap("Save");
  await person.sees(/^Tomorrow, 2:30\sPM$/);

  await person.tap("Back");
  await person.tap(/^Test the pump/);
  await person.choose("Today");
  await person.tap("Save");
  await person.sees("Scheduled");
  await person.tap("Back");
  await person.sees("1 job today");
  await person.seesNo("Services due");
  await person.isSynced();
  expect(await admin.list(`/jobs?technicianId=${user.id}`)).toMatchObject([
    { itemIds: [item.id], scheduledAt: `${day(1)}T14:30:00.000Z` },
  ]);
});

test("a job closed long ago is found by its customer and its number, and can be reissued", async ({
  server,
  person,
}) => {
  server.parts.clock.advance(-100 * DAY);
  const { admin, customer, jobAt } = await newFirm(server);
  const { invoiceId } = await jobAt("invoiced");
  await admin.create(`/invoices/${invoiceId}/mark-paid`, { date: "2027-01-07" });
  server.parts.clock.reset();
  await server.parts.worker.runPeriodicJobs();

  await person.signIn(admin.user.email, `customers/${customer.id}`);
  await person.sees("INV-0001");
  await person.visit("jobs?list=closed");
  await person.sees("No jobs here");
  await person.fill({ "Customer, address, invoice": "inv 1" });
  await person.tap(/^INV-0001/);
  await person.sees("Igniter");
  await person.page.reload();
  await person.tap(/^Igniter/);
  await person.sees("An invoice cannot be edited");
  await person.tap("Cancel and reissue");
  await person.sees("Add part");
});

test("a removed technician's scheduled job is listed as unassigned", async ({ server, person }) => {
  const { admin, addTechnician, jobAt } = await newFirm(server);
  const technician = await addTechnician();
  await jobAt("scheduled", { technicianId: technician.user.id });
  await admin.delete(`/memberships/${technician.membership.id}`);
  await person.signIn(admin.user.email, "jobs");
  await person.sees("Unassigned");
});

test("a job started before its scheduled day is one of today's", async ({ server, person }) => {
  const { admin, jobAt } = await newFirm(server);
  await jobAt("in_progress", { scheduledAt: `${day(7)}T09:00:00Z` });
  await person.signIn(admin.user.email);
  await person.sees("1 job today");
});

test("a double tap on Save books a job without starting it", async ({ server, person }) => {
  const { admin, customer } = await newFirm(server);
  await person.signIn(admin.user.email, `edit/job?customerId=${customer.id}`);
  await person.choose("Tomorrow");
  await person.doubleTap("Save");
  await person.sees("12 Quay Road");
  await person.isSynced();
  expect(await admin.list("/jobs")).toMatchObject([{ status: "scheduled" }]);
});

test("a double tap on a line's Save does not open signing", async ({ server, person }) => {
  const { admin, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("in_progress")).id}`);
  await person.tap("Add part");
  await person.fill({ Description: "Trap", "Unit price": "40" });
  await person.doubleTap("Save");
  await person.tap(/^Trap/);
  await person.sees("Edit line");
});

test("a double tap on Start job does not take the next step", async ({ server, person }) => {
  const { admin, jobAt } = await newFirm(server);
  await person.signIn(admin.user.email, `jobs/${(await jobAt("scheduled")).id}`);
  await person.doubleTap("Start job");
  await person.tap("Add part");
  await person.sees("Add line");
});

const openBookingAt = async (server, person, time) => {
  const { admin, customer } = await newFirm(server);
  await person.page.clock.setSystemTime(`${day(0)}T${time}:00Z`);
  await person.signIn(admin.user.email, `edit/job?customerId=${customer.id}`);
};

for (const [now, suggested] of [
  ["07:10", "09:00"],
  ["16:30", "17:00"],
  ["23:40", "23:59"],
]) {
  test(`at ${now}, Today suggests ${suggested}`, async ({ server, person }) => {
    await openBookingAt(server, person, now);
    await person.choose("Today");
    await expect(person.field("Time")).toHaveValue(suggested);
  });
}

test("Tomorrow suggests 09:00 again after Today", async ({ server, person }) => {
  await openBookingAt(server, person, "16:30");
  await person.choose("Today");
  await person.choose("Tomorrow");
  await expect(person.field("Time")).toHaveValue("09:00");
});

test("Today keeps a time that the user has set", async ({ server, person }) => {
  await openBookingAt(server, person, "16:30");
  await person.choose("Tomorrow");
  await person.fill({ Time: "08:15" });
  await person.choose("Today");
  await expect(person.field("Time")).toHaveValue("08:15");
});

test("a job shows its whole address and the customer's whole notes", async ({ server, person }) => {
  const notes = `${"Park behind the bakery, not in the lane. ".repeat(4)}Gate code 4471.`;
  const address = `${"The Old Harbour Master's House, ".repeat(3)}Flat 12`;
  const { admin, site, jobAt } = await newFirm(server, { customer: { notes } });
  await admin.update(`/properties/${site.id}`, { address });
  await person.signIn(admin.user.email, `jobs/${(await jobAt("scheduled")).id}`);
  const measureOverflow = (element) => element.scrollHeight - element.clientHeight;
  expect(await person.text(address).evaluate(measureOverflow)).toBe(0);
  expect(await person.text(notes).evaluate(measureOverflow)).toBe(0);
});

test("a new customer with a duplicate e-mail address gets a warning", async ({
  server,
  person,
}) => {
  const { admin, customer } = await newFirm(server);
  await person.signIn(admin.user.email, "edit/customer");
  await person.fill({ "E-mail address": customer.email.toUpperCase() });
  await person.sees(/^“Dana Dvořák” has the same e-mail address/);
});

test("a new job's customer with a duplicate phone gets a warning", async ({ server, person }) => {
  const { admin } = await newFirm(server, { customer: { phone: "(415) 555-0100" } });
  await person.signIn(admin.user.email, "edit/job");
  await person.tap("New customer");
  await person.fill({ Phone: "+1 415 555 0100" });
  await person.sees(/^“Dana Dvořák” has the same phone number/);
});

test("an edited customer is not their own duplicate", async ({ server, person }) => {
  const { admin, customer } = await newFirm(server);
  await person.signIn(admin.user.email, `edit/customer?id=${customer.id}`);
  await expect(person.field("E-mail address")).toHaveValue(customer.email);
  await person.seesNo(/has the same/);
});

test("the empty Customers tab opens the import", async ({ server, person }) => {
  const admin = await server.signIn();
  const business = await admin.create("/businesses", { name: "Harbor Heating" });
  await person.signIn(admin.user.email, "customers");
  await person.tap("Import customers");
  await expect(person.page).toHaveURL(new RegExp(`businesses/${business.id}/import`));
});
