import { readFile } from "node:fs/promises";
import { readPdf } from "../pdfText.js";
import { newEmail } from "../support/account.js";
import { newRental } from "../support/rental.js";
import { expect, photoFile, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";

const inviteAndAccept = async (landlord, renter, name) => {
  const email = newEmail();
  await landlord.tap("Invite tenant");
  await landlord.fill({ "E-mail address": email });
  await landlord.tap("Send invitation");
  await landlord.sees("Invited");

  await renter.signIn(email);
  await renter.fill({ "Your name": name });
  await renter.tap("Save");
  await renter.tap("Accept");
  await renter.sees("Your tenancy");
  await landlord.sees(name);
};

const sign = async (person, party) => {
  await person.tap(`Sign as ${party}`);
  await signOnPad(person);
  await person.seesNo("Confirm signature");
};

const checkInOnTwoPhones = async (landlord, tenant) => {
  await landlord.tap("Check in");
  await landlord.choose("Studio");
  await landlord.tap("Start");
  await landlord.sees("0 of 4 rated");
  await landlord.tap("Kitchen");
  await landlord.choose("5 · Like new");
  await landlord.pickFile("Choose photo", await photoFile());
  await expect(landlord.byRole("button", "Remove photo 1")).toBeVisible();
  await landlord.tap("Save and next");
  await landlord.seesNo("Save and next");
  await landlord.choose("4 · Good");
  await landlord.tap("Save");
  await landlord.tap("Edit: Keys and meters");
  await landlord.fill({ Keys: "2 front door", "Water meter": "412.6" });
  await landlord.tap("Save");
  await sign(landlord, "landlord");

  await tenant.tap("Read and sign");
  await tenant.sees("2 of 4 rated");
  await tenant.tap("Edit: Tenant's comments");
  await tenant.fill({ "Tenant's comments": "The window sticks" });
  await tenant.tap("Save");
  await landlord.sees("Draft");
  await sign(tenant, "tenant");
  await landlord.sees("Waiting for the landlord");
  await sign(landlord, "landlord");
  await tenant.sees("Signed and locked");
  await tenant.sees(/on the tenant's own device/);
  for (const person of [landlord, tenant]) await person.tap("Back");
};

const reportAndResolve = async (landlord, tenant) => {
  await tenant.tap("Report a problem");
  await tenant.fill({ "What is wrong": "The oven stays cold" });
  await tenant.select("Equipment", "Oven");
  await tenant.pickFile("Choose photo", await photoFile());
  await expect(tenant.byRole("button", "Remove photo 1")).toBeVisible();
  await tenant.tap("Send to landlord");
  await tenant.sees("Reported");

  await landlord.tap(/^The oven stays cold/);
  await expect(landlord.byRole("button", "Photo 1")).toBeVisible();
  await landlord.tap("Resolve");
  await landlord.fill({ "What was done": "Replaced the element", Cost: "95" });
  await landlord.tap("Save");
  await landlord.sees(/95\.00/);
  await tenant.sees("Resolved");
  await tenant.sees("Replaced the element");
  for (const person of [landlord, tenant]) await person.tap("Back");
};

const checkOutOfflineOnOnePhone = async (landlord) => {
  await landlord.setOffline(true);
  await landlord.tap("Check out");
  await landlord.tap("Kitchen");
  await landlord.choose("2 · Poor");
  await landlord.fill({ Note: "Burn mark" });
  await landlord.tap("Save");
  await landlord.sees("Worse than at check-in");
  await landlord.tap("Add a repair to do: Kitchen");
  await sign(landlord, "landlord");
  await sign(landlord, "tenant");
  await landlord.sees("Signed and locked");
  await expect(landlord.text(/on the landlord's device/)).toHaveCount(2);
  await landlord.setOffline(false);
  await landlord.isSynced();
  await landlord.tap("Back");
  await landlord.sees("Repair to do");
};

const keepsTheEvidence = async (tenant) => {
  await tenant.seesNo("Your tenancy");
  await tenant.sees("Add your next home");
  await tenant.seesNo("Record your move-in");
  await tenant.openTab("Records");
  await tenant.sees("Check-in");
  await tenant.seesNo(/oven|element/i);
  await tenant.tap(/^Check-out/);
  const [download] = await Promise.all([
    tenant.page.waitForEvent("download"),
    tenant.tap("Get the PDF"),
  ]);
  const { text } = await readPdf(await readFile(await download.path()));
  expect(text).toContain("Like new (5 of 5) Poor (2 of 5) Burn mark");
};

test("a whole turnover: invite, check in, report a problem, check out, remove, invite the next", async ({
  server,
  person: landlord,
  newPerson,
}) => {
  // Three browser contexts and about 80 steps need more than the default timeout.
  test.slow();
  const rental = await newRental(server);
  const unit = await rental.addUnit("102");
  await rental.addItem({ name: "Oven", unitId: unit.id, sharedWithTenant: true });
  await rental.landlord.update("/account", { displayName: "Lena Fischer" });
  await landlord.signIn(rental.landlord.user.email, `units/${unit.id}`);
  const [tenant, next] = [await newPerson(), await newPerson()];

  await inviteAndAccept(landlord, tenant, "Tomás Rivera");
  await checkInOnTwoPhones(landlord, tenant);
  await reportAndResolve(landlord, tenant);
  await checkOutOfflineOnOnePhone(landlord);

  await landlord.tap("End tenancy");
  await landlord.sees("End this tenancy?");
  await landlord.tap("End tenancy");
  await landlord.sees("Past tenancies");
  await keepsTheEvidence(tenant);

  await inviteAndAccept(landlord, next, "Noor Haddad");
  await next.tap(/^Your tenancy/);
  await next.sees("Noor Haddad (you)");
  await next.seesNo(/Tomás|Check-|stays cold|Burn mark/);
});
