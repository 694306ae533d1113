import { newHousehold } from "../support/household.js";
import { newRental, uploadPhoto } from "../support/rental.js";
import { day, expect, test } from "./fixtures.js";

const logWork = (account, item, summary, fields) =>
  account.create("/service-records", { itemId: item.id, date: day(-3), summary, ...fields });

const listSummaries = async (account) =>
  (await account.list("/service-records")).map(({ summary }) => summary).sort();

test("sharing an item with a tenant lists its text first", async ({ server, person }) => {
  const { landlord, tenant, unshared } = await newRental(server);
  for (const summary of ["Flushed", "New anode, 140", "Set to 120 degrees"])
    await logWork(landlord, unshared, summary);
  await person.signIn(landlord.user.email, `items/${unshared.id}`);
  await person.byRole("switch", /^Shared with tenant/).click();
  await person.byRole("checkbox", /^Set to 120 degrees/).click();
  await person.tap("Share");
  await expect
    .poll(() => listSummaries(tenant))
    .toEqual(["Flushed", "Repair", "Set to 120 degrees"]);
});

test("a form says who will read its text", async ({ server, person }) => {
  const { landlord, tenant, shared } = await newRental(server);
  await person.signIn(landlord.user.email, `edit/entry?itemId=${shared.id}`);
  await person.fill({ "What was done": "New pump" });
  await person.sees("Your tenant will read: What was done");
  await person.fill({ "What was done": "2 new pumps" });
  await person.byRole("checkbox", /^2 new pumps/).click();
  await person.tap("Save");
  await expect.poll(() => listSummaries(tenant)).toEqual(["2 new pumps"]);
});

test("Home leads to the text that waits for review", async ({ server, person }) => {
  const { landlord, tenant, shared } = await newRental(server);
  await logWork(landlord, shared, "Descaled", { disclosures: [] });
  await person.signIn(landlord.user.email);
  await person.sees("1 text waits for your review");
  await person.tap("Review");
  await person.sees("For tenants");
  await person.tap("Save");
  await person.seesNo("1 text waits for your review");
  await expect.poll(() => listSummaries(tenant)).toEqual(["Descaled"]);
});

test("a link's screen lists its items, and takes a text off its page", async ({
  server,
  person,
}) => {
  const { landlord, shared, unshared } = await newRental(server);
  await logWork(landlord, unshared, "Key under the mat");
  const { url } = await landlord.create("/share-links", { itemIds: [shared.id, unshared.id] });
  await person.signIn(landlord.user.email, "links");
  await person.tap(/^Dishwasher and 1 more/);
  await expect(person.byRole("button", /^Water heater.*Unit 101/)).toBeVisible();
  await person.byRole("checkbox", /^Key under the mat/).click();
  await person.tap("Save");
  await expect.poll(async () => (await fetch(url)).text()).not.toContain("Key under the mat");
});

test("a seller sees and chooses each history photo", async ({ server, person }) => {
  const { owner, home, item } = await newHousehold(server);
  const photoKeys = [await uploadPhoto(owner), await uploadPhoto(owner)];
  await logWork(owner, item, "New valve", { photoKeys });
  const buyer = await server.signIn();
  await person.signIn(owner.user.email, `properties/${home.id}/hand-over`);
  await person.fill({ "Buyer's e-mail address": buyer.user.email });
  await person.tap("Preview");
  await person.byRole("checkbox", /Photo of the work/).click();
  await person.tap(/^Send/);
  await expect.poll(() => buyer.list("/handovers")).toHaveLength(1);
  const [{ id }] = await buyer.list("/handovers");
  await buyer.create(`/handovers/${id}/accept`);
  expect(await buyer.list("/service-records")).toMatchObject([{ photoKeys: [photoKeys[1]] }]);
});
