import { newEmail } from "../support/account.js";
import { makePhoto } from "../support/files.js";
import { findLinkUrl } from "../support/publicLinks.js";
import { newRental, uploadPhoto } from "../support/rental.js";
import { createRenter } from "../support/renter.js";
import { findSeriousViolations } from "./axe.js";
import { expect, test } from "./fixtures.js";
import { signOnPad } from "./signing.js";

const waitForMail = async (server, email, subject) => {
  const findMail = () => server.parts.mailer.to(email).find((mail) => subject.test(mail.subject));
  await expect.poll(findMail).toBeTruthy();
  return findMail();
};

const addPhoto = async (person) =>
  person.pickFile("Choose photo", {
    name: "wall.jpg",
    mimeType: "image/jpeg",
    buffer: await makePhoto(),
  });

const signInApp = async (person, button) => {
  await person.tap(button);
  await person.fill({ "Signer's name": "Sam Reed" });
  await person.tap("Continue to sign");
  await signOnPad(person);
};

const signOnPage = async (signer, name) => {
  await signer.byRole("textbox", "Your name").fill(name);
  await signer.tap("Continue to sign");
  await signOnPad(signer);
  await signer.sees("Thank you for signing");
};

test("a tenant adds a photo to a check-in, and signs it by link", async ({
  person,
  newPerson,
  server,
}) => {
  const { landlord, tenant, unit, shared } = await newRental(server);
  await landlord.update(`/items/${shared.id}`, { room: "Kitchen" });
  await person.signIn(landlord.user.email, `units/${unit.id}`);
  await person.tap("Check in");
  await person.tap("Start");
  await person.sees("Not shared");
  await expect.poll(() => tenant.list("/inspections")).toHaveLength(1);

  const tenantPerson = await newPerson();
  const [{ id }] = await tenant.list("/inspections");
  await tenantPerson.signIn(tenant.user.email, `inspections/${id}`);
  await tenantPerson.sees("Dishwasher");
  await tenantPerson.seesNo("Water heater");
  await tenantPerson.tap("Add your photos: Kitchen");
  await addPhoto(tenantPerson);
  await tenantPerson.tap("Save");

  await person.sees("Tenant's photos");
  await signInApp(person, "Sign as landlord");
  await person.tap("Send a link to sign");
  await person.tap("Send");

  await tenantPerson.page.goto(
    findLinkUrl(await waitForMail(server, tenant.user.email, /^Please sign/)),
  );
  await tenantPerson.sees("Dishwasher");
  await tenantPerson.sees("Tenant's photos");
  expect(await findSeriousViolations(tenantPerson.page)).toEqual([]);
  await signOnPage(tenantPerson, "Noor Haddad");
  await person.sees("Signed and locked");
  await person.sees(/^Signed .* by link$/);
});

test("a check-in that is closed unsigned says so, also at check-out", async ({
  person,
  server,
}) => {
  const { landlord, unit } = await newRental(server);
  const landlordSig = await uploadPhoto(landlord);
  await landlord.create("/inspections", { unitId: unit.id, kind: "check_in", landlordSig });
  await person.signIn(landlord.user.email, `units/${unit.id}`);
  await person.tap(/^Check-in/);
  await person.tap("Close: tenant did not sign");
  await person.tap("Close and lock");
  await person.seesNo("Sign as tenant");
  await person.tap("Back");
  await person.sees("Tenant did not sign");
  await person.tap("Check out");
  await person.sees(/which the tenant did not sign$/);
});

test("a new renter records their move-in offline, and the landlord countersigns", async ({
  person,
  newPerson,
  server,
}) => {
  const landlordEmail = newEmail();
  await person.signIn(newEmail());
  await person.fill({ "Your name": "Sam Reed" });
  await person.choose("I rent");
  await person.tap("Save");
  await person.sees("Protect your deposit");
  await person.page.context().setOffline(true);

  await person.tap(/^Record your move-in/);
  await person.fill({ "Address of your home": "7 Elm Road" });
  await person.tap("Start");
  await person.tap("Kitchen");
  await person.choose("3 · Fair");
  await person.fill({ Note: "Burn on the worktop" });
  await addPhoto(person);
  await person.tap("Save");
  await signInApp(person, "Sign the record");
  await person.sees("Signed · not sent yet");
  await person.tap("Send to your landlord");
  await person.fill({ "Landlord's e-mail address": landlordEmail });
  await person.tap("Send");
  await person.sees(/^Saved on this device\. It goes to/);
  await person.seesNo(/tenant|\bunit\b|check-in|inspection/i);
  await person.page.context().setOffline(false);

  const mail = await waitForMail(server, landlordEmail, /^Move-in record for 7 Elm Road/);
  expect(mail.attachments[0].filename).toMatch(/^move-in-.*\.pdf$/);
  const landlord = await newPerson();
  await landlord.page.goto(findLinkUrl(mail));
  await landlord.sees("Burn on the worktop");
  await signOnPage(landlord, "Mr Stone");
  await person.sees("Countersigned by your landlord");
});

test("a renter's repair requests stand in their move-out record", async ({ person, server }) => {
  const { renter, makeSignedRecord } = await createRenter(server);
  await makeSignedRecord("check_in", { rooms: [{ room: "Kitchen", rating: 3, note: "Old burn" }] });
  await waitForMail(server, renter.user.email, /^Signed move-in/);
  const landlordEmail = newEmail();
  await person.signIn(renter.user.email);

  server.parts.mailer.refusal = "550 No such user";
  await person.tap(/^Ask for a repair/);
  await person.fill({ "What is wrong": "Damp wall", "Landlord's e-mail address": newEmail() });
  await person.tap("Send to landlord");
  await person.sees("Could not be delivered").finally(() => {
    server.parts.mailer.refusal = null;
  });
  await person.tap("Correct address");
  await person.fill({ "Landlord's e-mail address": landlordEmail });
  await person.tap("Send to landlord");
  await waitForMail(server, landlordEmail, /^Repair request/);
  await person.sees(/^E-mailed /);

  await person.tap("Ask again");
  await person.choose("I phoned");
  await person.tap("Save");
  await person.tap("Mark as fixed");
  await person.fill({ "What was done": "Wall dried and painted" });
  await person.tap("Save");
  await person.sees(/^Fixed on/);
  await person.tap("Back");

  await person.seesNo(/Could not be delivered/);
  await person.tap(/^Record your move-out/);
  await person.sees("Old burn");
  await person.sees(/^E-mailed .* · Phoned /);
  await signInApp(person, "Sign the record");
  await person.tap("Send to your landlord");
  await person.tap("Send");
  await waitForMail(server, landlordEmail, /^Move-out record/);
  await person.tap("Back");
  await person.sees("Add your next home");
});
