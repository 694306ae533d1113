import { makePdf } from "../support/files.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { expect, photoFile, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";
import { waitUntilStored } from "./storage.js";

/** A technician on their first screen, with a job of their own at `stage`. */
const arrive = async (person, firm, stage) => {
  const { user } = await firm.addTechnician();
  const job = await firm.jobAt(stage, { technicianId: user.id });
  await person.signIn(user.email);
  await person.sees("Your jobs today");
  return job;
};

const addNoteAndPhoto = async (person) => {
  await person.tap("Add note");
  await person.fill({ Note: "The igniter was cracked" });
  await person.tap("Save");
  await person.pickFile("Choose photo", await photoFile());
  await expect(person.byRole("button", "Photo 1")).toBeVisible();
};

test("check 10: a note and a photo added offline both sync, once", async ({ server, person }) => {
  const firm = await newFirm(server);
  const job = await arrive(person, firm, "in_progress");
  await person.setOffline(true);
  await person.tap(/^Dana Dvořák/);
  await addNoteAndPhoto(person);
  await person.sees("Saved on this device");
  expect(await firm.admin.read(`/jobs/${job.id}`)).toMatchObject({ notes: "", photoKeys: [] });

  await person.setOffline(false);
  await person.isSynced();
  expect(await firm.admin.read(`/jobs/${job.id}`)).toMatchObject({
    notes: "The igniter was cracked",
    photoKeys: [expect.any(String)],
  });
  await expect(person.text("The igniter was cracked")).toHaveCount(1);
});

test("a job is worked and signed offline, across a reload, and joins the customer's history", async ({
  server,
  person,
  newPerson,
}) => {
  const { owner, item: ownFurnace } = await newHousehold(server);
  const firm = await newFirm(server, { customer: { email: owner.user.email } });
  await owner.update(`/items/${ownFurnace.id}`, { serial: firm.item.serial });
  await firm.jobAt("in_progress", { itemIds: [] });
  const manual = await firm.admin.upload(makePdf("Furnace manual"));
  await firm.admin.create("/documents", { itemId: firm.item.id, type: "manual", mediaKey: manual });
  const manualFetched = person.page.waitForResponse(new RegExp(manual));
  await arrive(person, firm, "scheduled");
  await manualFetched;

  await person.setOffline(true);
  await person.tap(/^Dana Dvořák/);
  await person.tap("Start job");
  await person.tap(/^Furnace/);
  await person.fill({ "What was done": "Replaced the igniter" });
  await person.tap("Save");
  await person.tap("Add part");
  await person.tap(/^Igniter \$15\.00/);
  await person.tap("Save");
  await addNoteAndPhoto(person);

  await person.page.reload();
  await person.tap("Add labour");
  await person.fill({ Description: "Service call", Quantity: "1,5", "Unit price": "90" });
  await person.tap("Save");
  await person.tap("Sign and send");
  await person.sees("$165.00");
  await signOnPad(person);
  await person.sees("Signed, saved on this phone");
  await person.page.reload();
  await person.sees("Signed, saved on this phone");
  await person.seesNo("INV-0001");

  await person.setOffline(false);
  await person.sees("INV-0001");
  await person.sees("Report sent");

  const customer = await newPerson();
  await customer.signIn(owner.user.email);
  await customer.tap(/^Harbor Heating/);
  await customer.tap("Add to my records");
  await customer.sees(/\$165\.00 · Harbor Heating/);
  await customer.isSynced();
  expect(await owner.list(`/service-records?itemId=${ownFurnace.id}`)).toMatchObject([
    { summary: "Replaced the igniter", notes: "The igniter was cracked", cost: "165.00" },
  ]);
});

test("three taps close a job; if the office changed it meanwhile, it is signed again", async ({
  server,
  person,
}) => {
  const firm = await newFirm(server, { customer: { email: null } });
  const job = await arrive(person, firm, "in_progress");
  await person.setOffline(true);
  const [line] = await firm.admin.list(`/job-lines?jobId=${job.id}`);
  await firm.admin.update(`/job-lines/${line.id}`, { quantity: 3 });
  await person.tap(/^Dana Dvořák/);
  await person.tap("Sign and invoice");
  await signOnPad(person);
  await person.sees("Signed, saved on this phone");

  await person.setOffline(false);
  await person.sees("A new signature is needed");
  await person.sees("Some changes could not be sent");
  await person.tap("Sign and invoice");
  await signOnPad(person);
  await person.sees("INV-0001");
  await person.isSynced();

  await person.tap("Back");
  await person.sees("$49.50");
  await person.tap(/^Earlier signature/);
  await person.sees("$33.00");
});

test("a signer's name survives a reload, and its draft ends with the signature", async ({
  server,
  person,
}) => {
  const job = await arrive(person, await newFirm(server), "in_progress");
  await person.visit(`jobs/${job.id}/sign`);
  await person.fill({ "Signer's name": "Robin Neighbour" });
  await waitUntilStored(person, "Robin Neighbour");
  await person.page.reload();
  await expect(person.field("Signer's name")).toHaveValue("Robin Neighbour");
  await signOnPad(person);
  await person.seesNo("Confirm signature");
  await person.visit();
  await person.sees("Your jobs today");
  await person.seesNo(/^Not saved yet/);
});

/** Adds a part and closes a job offline while the office cancels it, then reconnects. */
const closeCancelledJob = async (server, person) => {
  const firm = await newFirm(server);
  const job = await arrive(person, firm, "in_progress");
  await person.setOffline(true);
  await firm.step(job, "cancel");
  await person.tap(/^Dana Dvořák/);
  await person.tap("Add part");
  await person.fill({ Description: "Trap", "Unit price": "40" });
  await person.tap("Save");
  await person.tap("Sign and send");
  await signOnPad(person);
  await person.sees("Signed, saved on this phone");
  await person.setOffline(false);
  await person.seesNo("Signed, saved on this phone");
};

test("a report and its job say that refused changes are kept", async ({ server, person }) => {
  const explanation = /^This job was cancelled\. Your changes are kept in the Outbox/;
  await closeCancelledJob(server, person);
  await person.sees(explanation);
  await person.tap("Back");
  await person.sees("Reopen job");
  await person.sees(explanation);
});

test("the Outbox names the job of each refused change", async ({ server, person }) => {
  await closeCancelledJob(server, person);
  await person.tap("Open Outbox");
  await expect(person.text("Dana Dvořák · No heat")).toHaveCount(5);
});

test("the Outbox shows a refused signature", async ({ server, person }) => {
  await closeCancelledJob(server, person);
  await person.tap("Open Outbox");
  await person.tap(/^Sign/);
  await expect(person.byRole("img", "Signature")).toBeVisible();
});
