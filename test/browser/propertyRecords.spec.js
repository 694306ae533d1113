import { makePdf } from "../support/files.js";
import { newHousehold } from "../support/household.js";
import { day, expect, photoFile, test } from "./fixtures.js";

test("a one-off task of the home is given to a co-owner, and done with its bill, offline", async ({
  server,
  person,
}) => {
  const { owner, home, addCoOwner } = await newHousehold(server);
  const partner = await addCoOwner();
  await partner.push("editProfile", { displayName: "Sam" });
  await person.signIn(owner.user.email, "tasks");
  await person.isSynced();
  await person.setOffline(true);

  await person.tap("Add task");
  await person.choose("Just once");
  await person.fill({ Title: "Mend the fence", "Due date": day(3) });
  await person.select("Given to", "Sam");
  await person.tap("Save");
  await person.tap("Mark done: Mend the fence");
  const buffer = await makePdf("Bill");
  await person.pickFile("Attach a PDF bill", {
    name: "Bill.pdf",
    mimeType: "application/pdf",
    buffer,
  });
  await person.tap("Save");
  await person.sees("No tasks yet");

  await person.setOffline(false);
  await person.isSynced();
  expect(await owner.list("/tasks")).toMatchObject([
    { propertyId: home.id, assigneeId: partner.user.id, active: false },
  ]);
  const [{ billKey }] = await owner.list(`/service-records?propertyId=${home.id}`);
  await owner.get(`/media/${billKey}`).expect(200);
});

test("a receipt added in Records is listed by what it is", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  const mediaKey = await owner.upload(await makePdf("Lease"), "Lease.pdf");
  await owner.create("/documents", { propertyId: home.id, type: "contract", mediaKey });
  await person.signIn(owner.user.email, "records");

  await person.tap("Add record");
  await person.tap(/^Add document/);
  await person.pickFile("Choose photo", await photoFile("IMG_4402.jpg"));
  await person.select("For", "Furnace");
  await person.choose("Receipt");
  await person.fill({ Seller: "Cedar Hardware", Amount: "649", Date: "2026-03-14" });
  await person.tap("Save");

  await person.choose("Documents");
  await person.choose("Receipt");
  await person.sees("Furnace receipt");
  await person.sees("Cedar Hardware · Mar 14, 2026 · $649.00");
  await person.seesNo("Lease.pdf");
});

test("five units' tasks of one title are one row that opens to five", async ({
  server,
  person,
}) => {
  const landlord = await server.signIn();
  const { id: propertyId } = await landlord.create("/properties", {
    name: "Birch Court",
    kind: "rental",
  });
  for (const label of ["1", "2", "3", "4", "5"]) {
    const { id: unitId } = await landlord.create("/units", { propertyId, label });
    const { id: itemId } = await landlord.create("/items", { propertyId, unitId, name: "Alarm" });
    await landlord.create("/tasks", { itemId, title: "Test the alarm", intervalDays: 30 });
  }
  await person.signIn(landlord.user.email, "tasks");

  await expect(person.text("Test the alarm")).toHaveCount(1);
  await person.tap(/^Test the alarm.*5 units/);
  await expect(person.text(/^Unit \d$/)).toHaveCount(5);
});
