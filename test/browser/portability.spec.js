import { readFile } from "node:fs/promises";
import { newEmail } from "../support/account.js";
import { download, unzip } from "../support/exports.js";
import { newFurnishedHome } from "../support/furnished.js";
import { newHousehold } from "../support/household.js";
import { expect, test } from "./fixtures.js";

test("an export from Settings is imported into a new account, once", async ({
  server,
  person,
  newPerson,
}) => {
  const { owner } = await newFurnishedHome(server);
  await person.signIn(owner.user.email, "settings");
  await person.tap(/^Export records/);
  const [saved] = await Promise.all([
    person.page.waitForEvent("download"),
    person.tap("Export everything"),
  ]);
  await person.sees(/^Your export is ready/);
  const name = saved.suggestedFilename();
  expect(name).toMatch(/^Tendbook \d{4}-\d\d-\d\d\.zip$/);
  const file = { name, mimeType: "application/zip", buffer: await readFile(await saved.path()) };

  const account = await server.signIn();
  const heir = await newPerson();
  await heir.signIn(account.user.email);
  await heir.tap("Not now");
  await heir.tap(/^Import an export/);
  await heir.pickFile("Choose ZIP file", { ...file, buffer: Buffer.from("name,price") });
  await heir.sees(/^That file is not a Tendbook export/);
  await heir.pickFile("Choose ZIP file", file);
  await heir.sees("1 property was restored.");
  await heir.pickFile("Choose ZIP file", file);
  await heir.sees(/so nothing was added/);

  await heir.visit("equipment");
  await heir.tap(/^Furnace/);
  await heir.sees("The key is under the mat");
  const manual = (await account.list("/documents")).find(({ type }) => type === "manual");
  expect(await download(account, `/media/${manual.mediaKey}`)).toEqual(
    (await unzip(file.buffer))["files/Alder Street/Furnace/Гарантия.pdf"],
  );
});

test("the export screen warns while offline", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email, "export");
  await person.sees("Export everything");
  await person.setOffline(true);
  await person.sees(/^This needs a connection/);
});

test("an export can be cancelled and started again", async ({ server, newPerson }) => {
  const { owner } = await newHousehold(server);
  // Playwright cannot route requests that pass through a service worker.
  const person = await newPerson({ serviceWorkers: "block" });
  await person.signIn(owner.user.email, "export");
  const exportUrl = `${server.url}/export`;
  const neverRespond = () => {};
  await person.page.route(exportUrl, neverRespond);
  await Promise.all([person.page.waitForRequest(exportUrl), person.tap("Export everything")]);
  await person.tap("Cancel");

  await person.page.unroute(exportUrl);
  await person.tap("Export everything");
  await person.sees(/^Your export is ready/);
});

test("a home is sold: the buyer gets what stays, the seller a read-only copy", async ({
  server,
  person: seller,
  newPerson,
}) => {
  const { owner, home } = await newFurnishedHome(server);
  const email = newEmail();
  await seller.signIn(owner.user.email, `properties/${home.id}`);
  await seller.tap(/^Hand over to a buyer/);
  await seller.tap("Preview");
  await seller.sees("Fill this in.");
  await seller.fill({ "Buyer's e-mail address": email });
  await seller.byRole("checkbox", /^Washer/).click();
  await seller.byRole("switch", "Receipts").click();
  await seller.tap("Preview");
  for (const words of ["1 item", "With receipts", "No costs"]) await seller.sees(words);
  await seller.tap("Send offer");
  await seller.sees(`Offered to ${email}`);

  const buyer = await newPerson();
  await buyer.signIn(email);
  await buyer.tap("Not now");
  await buyer.sees("Sam Seller is handing you the records of Alder Street");
  await buyer.tap("See offer");
  await buyer.sees("59SC5B060");
  await buyer.page.route("**/accept", async (route) => {
    const response = await route.fetch();
    await buyer.seesNo("From Sam Seller");
    await buyer.seesNo("This record is not here");
    await route.fulfill({ response });
  });
  await buyer.tap("Accept");
  await buyer.tap(/^Items/);
  await buyer.tap(/^Furnace/);
  await buyer.sees("59SC5B060");
  await buyer.seesNo(/Washer|3,200|under the mat/);
  await buyer.openTab("Documents");
  await buyer.sees("Receipt.pdf");

  await seller.sees(/^Handed over on/);
  await seller.tap(/^Items/);
  await seller.sees("Washer");
  await seller.seesNo(/^Add item|Landlord/);
  await seller.tap(/^Furnace/);
  for (const words of ["Sold · read-only", "$3,200.00", "Warranties"]) await seller.sees(words);
  await expect(seller.byRole("button", "Edit item")).toHaveCount(0);

  await seller.visit();
  await seller.sees("Add your next home");
  await seller.seesNo(/^Add your equipment/);

  await seller.visit("more");
  await seller.sees("Home handbook");
  await seller.seesNo("Import equipment");

  await seller.visit(`properties/${home.id}`);
  await seller.tap("Delete");
  await seller.sees("This cannot be undone.");
  await seller.tap("Delete");
  await seller.sees("Add your first home");
  await expect.poll(() => server.rows("properties", { id: home.id })).toEqual([]);
});

test("a seller adds an item that they kept to their new home", async ({ server, person }) => {
  const { owner, home, item, washer } = await newFurnishedHome(server);
  const buyer = await server.signIn();
  const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail: buyer.user.email };
  const { id } = await owner.create("/handovers", offer);
  await buyer.create(`/handovers/${id}/accept`);

  await person.signIn(owner.user.email, `items/${washer.id}`);
  await person.tap("Add your new home first");
  await person.fill({ Name: "Birch Lane" });
  await person.tap("Save");
  await person.tap("Add to another home");
  await person.tap(/^Birch Lane/);
  await person.sees("Added to Birch Lane");
  await expect(person.byRole("button", "Edit item")).toBeVisible();

  await person.visit(`items/${washer.id}`);
  await person.tap("Open it there");
  await expect(person.byRole("button", "Edit item")).toBeVisible();
});

test("a sold home's Tasks tab promises neither tasks nor reminders", async ({ server, person }) => {
  const { owner, home, item } = await newFurnishedHome(server);
  const buyer = await server.signIn();
  const offer = { propertyId: home.id, itemIds: [item.id], buyerEmail: buyer.user.email };
  const { id } = await owner.create("/handovers", offer);
  await buyer.create(`/handovers/${id}/accept`);

  await person.signIn(owner.user.email, "tasks");
  await person.sees("Nothing comes due in a sold home");
  await person.seesNo(/^Get a notification/);
});
