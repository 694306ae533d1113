import { newId } from "@tendbook/domain/utils/ids.js";
import { makePdf } from "../support/files.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { newRental } from "../support/rental.js";
import { day, expect, test } from "./fixtures.js";

// More than two of the list's pages.
const RECORD_COUNT = 450;

/** Opens Records for a home whose record "Repair n" is n days old. */
const openRecords = async (server, person) => {
  const { owner, item } = await newHousehold(server);
  const operations = Array.from({ length: RECORD_COUNT }, (_, index) => {
    // 7 is coprime to the count, so this is a permutation.
    const age = ((index * 7) % RECORD_COUNT) + 1;
    const input = { itemId: item.id, date: day(-age), summary: `Repair ${age}` };
    return { id: newId(), name: "logService", input, editedAt: 0 };
  });
  await owner.create("/sync", { operations });
  await person.signIn(owner.user.email);
  await person.openTab("Records");
};

test("Records starts with the newest record and scrolls to the oldest", async ({
  server,
  person,
}) => {
  await openRecords(server, person);
  await person.text("Repair 1").hover();
  await expect(person.text("Repair 2")).toBeInViewport();

  await expect(async () => {
    await person.page.mouse.wheel(0, 20_000);
    await expect(person.text(`Repair ${RECORD_COUNT}`)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a record search matches the summary together with the item's name", async ({
  server,
  person,
}) => {
  await openRecords(server, person);
  await person.fill({ "Search records": "Furnace 449" });

  await expect(person.text(/^Repair \d+$/)).toHaveText(["Repair 449"]);
});

const logWork = (account, item, summary) =>
  account.create("/service-records", { itemId: item.id, date: day(0), summary });

const addReceipt = async (account, item) => {
  const mediaKey = await account.upload(await makePdf("Paid"), "scan.pdf");
  return account.create("/documents", { itemId: item.id, type: "receipt", mediaKey });
};

const searchRecords = async (person, account, query) => {
  await person.signIn(account.user.email);
  await person.openTab("Records");
  await person.fill({ "Search records": query });
};

test("a record search matches the customer's name", async ({ server, person }) => {
  const { admin, business, item } = await newFirm(server);
  const customer = await admin.create("/customers", { businessId: business.id, name: "Wei Zhang" });
  const site = await admin.create("/properties", { customerId: customer.id, name: "Shop" });
  const boiler = await admin.create("/items", { propertyId: site.id, name: "Boiler" });
  await logWork(admin, item, "Repair 1");
  await logWork(admin, boiler, "Repair 2");
  await searchRecords(person, admin, "zhang");

  await expect(person.text(/^Repair \d$/)).toHaveText(["Repair 2"]);
});

test("a record search matches the building and unit", async ({ server, person }) => {
  const { landlord, unit, shared, addUnit, addItem } = await newRental(server);
  const oven = await addItem({ name: "Oven", unitId: (await addUnit("1A")).id });
  await logWork(landlord, shared, "Repair 1");
  await logWork(landlord, oven, "Repair 2");
  await landlord.create("/problems", { unitId: unit.id, description: "Repair 3" });
  await searchRecords(person, landlord, "maple 101");

  await person.seesNo("Repair 2");
  await person.sees("Repair 1");
  await person.sees("Repair 3");
});

test("a record search matches a document's type", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await addReceipt(owner, item);
  await logWork(owner, item, "Repair 1");
  await searchRecords(person, owner, "receipt");

  await person.seesNo("Repair 1");
  await person.sees("scan.pdf");
});

test("a record search matches an inspection's kind", async ({ server, person }) => {
  const { landlord, unit, shared } = await newRental(server);
  await landlord.create("/inspections", { unitId: unit.id, kind: "check_in" });
  await logWork(landlord, shared, "Repair 1");
  await searchRecords(person, landlord, "check-in");

  await person.seesNo("Repair 1");
  await person.sees("Check-in");
});

test("work logged after a document on the same day is listed first", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await addReceipt(owner, item);
  await logWork(owner, item, "Repair 1");
  await person.signIn(owner.user.email);
  await person.openTab("Records");

  await expect(person.text(/^(Repair 1|scan.pdf)$/)).toHaveText(["Repair 1", "scan.pdf"]);
});

test("the filter is cleared when its last record is deleted", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await addReceipt(owner, item);
  const { id } = await logWork(owner, item, "Repair 1");
  await person.signIn(owner.user.email);
  await person.openTab("Records");
  await person.choose("History");
  await person.seesNo("scan.pdf");
  await owner.push("deleteService", { id });

  await person.sees("scan.pdf");
});

test("an empty Records leads to the equipment", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.openTab("Records");
  await person.tap("Open equipment");

  await person.sees("Furnace");
});
