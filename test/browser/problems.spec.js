import { newStaffedRental, tenantOf } from "../support/rental.js";
import { newFirmWithFiledReport } from "../support/serviceRequests.js";
import { findSeriousViolations } from "./axe.js";
import { day, expect, test } from "./fixtures.js";

const expectTimeline = (person, entries) =>
  expect(person.page.getByRole("listitem").filter({ visible: true })).toContainText(entries);

test("no heat is reported offline, answered, given to a maintainer, resolved and reopened", async ({
  server,
  person: tenant,
  newPerson,
}) => {
  const rental = await newStaffedRental(server);
  const [landlord, maintainer] = [await newPerson(), await newPerson()];
  await tenant.signIn(rental.tenant.user.email);
  await tenant.tap("Report a problem");
  await tenant.page.context().setOffline(true);
  await tenant.fill({ "What is wrong": "No heat" });
  await tenant.choose("Emergency");
  await tenant.tap("Send to landlord");
  await tenant.tap("Reply");
  await tenant.fill({ "Your reply": "The radiators are cold too" });
  await tenant.tap("Send");
  await expectTimeline(tenant, ["Reported by Tomás", "The radiators are cold too"]);
  await tenant.page.context().setOffline(false);
  await expect.poll(() => rental.landlord.list("/problem-steps")).toHaveLength(1);
  await rental.tenant.create("/problems", { unitId: rental.unit.id, description: "Tap drips" });

  await landlord.signIn(rental.landlord.user.email);
  await expect(landlord.text(/^(No heat|Tap drips)$/)).toHaveText(["No heat", "Tap drips"]);
  await landlord.seesNo("Nothing is due");
  await landlord.tap(/^No heat/);
  await expect(landlord.byRole("heading", "No heat")).toBeVisible();
  await landlord.tap("Reply");
  await landlord.fill({ "Your reply": "Help is on its way" });
  await landlord.tap("Send");
  await landlord.tap("Who is coming");
  await landlord.choose("Hal");
  await landlord.tap("Save");
  await expect.poll(() => rental.landlord.list("/problem-steps")).toHaveLength(3);

  await maintainer.signIn(rental.maintainer.user.email);
  await maintainer.tap(/^No heat.*Hal will look at it/);
  await maintainer.tap("When I am coming");
  await maintainer.choose("Tomorrow");
  await maintainer.tap("Save");
  await tenant.sees(/^Hal is coming .*9:00/);
  await maintainer.tap("Resolve");
  await maintainer.fill({ "What was done": "New valve, 95 dollars", Cost: "95" });
  await maintainer.tap("Save");

  await tenant.sees("Resolved");
  await tenant.seesNo(/^E-mailed/);
  await tenant.seesNo(/95 dollars|95\.00/);
  await tenant.tap("Reopen");
  await tenant.fill({ "What is still wrong (optional)": "Cold again" });
  await tenant.tap("Reopen");
  for (const person of [tenant, landlord]) {
    await expectTimeline(person, [
      "Reported by Tomás",
      "The radiators are cold too",
      "Help is on its way",
      "Hal will look at it",
      "Hal is coming",
      "Resolved",
      "Cold again",
    ]);
  }
  await landlord.sees("$95.00");
  expect(await findSeriousViolations(landlord.page)).toEqual([]);
});

test("a problem goes to a firm, whose booking and signed report reach the tenant's timeline", async ({
  server,
  person: landlord,
  newPerson,
}) => {
  const { owner, admin, step, finishJob } = await newFirmWithFiledReport(server);
  const building = await owner.create("/properties", {
    name: "Maple Court",
    address: "40 Maple Street",
    kind: "rental",
  });
  const unit = await owner.create("/units", { propertyId: building.id, label: "101" });
  const account = await server.signIn();
  await owner.admit(account, tenantOf(unit));
  const { id } = await account.create("/problems", { unitId: unit.id, description: "No heat" });

  await landlord.signIn(owner.user.email, `problems/${id}`);
  await landlord.tap("Ask for service");
  await landlord.choose("Harbor Heating");
  await landlord.tap("Send request");
  await landlord.sees("You will be told when they book a time.");
  const job = (await admin.list("/jobs")).find(({ request }) => request);
  await step(job, "schedule", { scheduledAt: "2099-03-04T12:00:00Z" });

  const tenant = await newPerson();
  await tenant.signIn(account.user.email);
  await tenant.tap(/^No heat.*Harbor Heating is coming Wed, Mar 4/);
  await finishJob(job);
  await expectTimeline(tenant, [
    "Reported by",
    "Service was requested",
    "Harbor Heating is coming",
    "Resolved",
  ]);
});

test("a tenant gets the landlord's number, says that a task is done, and one tap accepts it", async ({
  server,
  person: landlord,
  newPerson,
}) => {
  const rental = await newStaffedRental(server);
  const plan = { title: "Clean filter", intervalDays: 90, nextDueDate: day(-2) };
  await rental.landlord.create("/tasks", { ...plan, itemId: rental.shared.id });
  await landlord.signIn(rental.landlord.user.email);
  await landlord.tap(/^Add an emergency number/);
  await landlord.fill({ "Emergency number": "(503) 555-0142" });
  await landlord.tap("Save");
  await landlord.seesNo("Add an emergency number");

  const tenant = await newPerson();
  await tenant.signIn(rental.tenant.user.email);
  await tenant.sees("(503) 555-0142");
  await expect(tenant.byRole("button", "Call Lena")).toBeVisible();
  await tenant.tap(/^Clean filter/);
  await tenant.tap("Tell the landlord it is done");
  await tenant.tap("Send to landlord");
  await tenant.sees("Waiting for the landlord");
  await expect(tenant.byRole("button", /Mark done|Edit|Delete|Tell the landlord/)).toHaveCount(0);

  await landlord.tap("Accept");
  await expect.poll(() => rental.tenant.list("/tasks")).toMatchObject([{ nextDueDate: day(90) }]);
  await tenant.seesNo("Waiting for the landlord");
});
