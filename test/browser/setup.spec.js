import { unique } from "@tendbook/domain/utils/lists.js";
import { makePlate } from "../plates/makePlate.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { newRental } from "../support/rental.js";
import { countTaps } from "./countTaps.js";
import { day, expect, test } from "./fixtures.js";
import { configureLabelCamera } from "./labelCamera.js";
import { waitUntilStored } from "./storage.js";

const SERIAL = "CNK8181G2C";

/** The server reads one label at a time, and earlier tests may have left some in its queue. */
const READING_TIMEOUT_MS = 90_000;

const ITEM_NAMES = `Refrigerator, Stove, Dishwasher, Microwave, Range hood, Waste disposer, Washer,
  Dryer, Furnace, Central air conditioner, Fireplace and chimney, Tank water heater, Water softener,
  Sump pump, Toilet, Shower, Smoke alarm, Carbon monoxide alarm, Fire extinguisher,
  Electrical panel, Roof, Gutters, Windows, Garage door opener, Deck`.split(/,\s+/);

configureLabelCamera(SERIAL);

const openWalk = async (server, person) => {
  const household = await newHousehold(server);
  await person.page.context().grantPermissions(["camera"]);
  await person.signIn(household.owner.user.email, `properties/${household.home.id}/walk`);
  await person.sees("Labels scanned: 1");
  return household;
};

test("a new home gets 25 items with a plan in 28 taps, offline", async ({ server, person }) => {
  const owner = await server.signIn();
  await owner.create("/properties", { name: "Alder Street" });
  await person.signIn(owner.user.email);
  await person.sees("What does your home have?");
  await person.setOffline(true);

  const tapCount = await countTaps(person, async () => {
    await person.tap("Tick what is here");
    for (const name of ITEM_NAMES) await person.byRole("checkbox", name).click();
    await person.tap("Add 25 items");
    await person.tap(/^Accept \d+ tasks/);
    await person.sees("The plan is ready");
  });
  expect(tapCount).toBe(28);

  await person.setOffline(false);
  await person.isSynced();
  const items = await owner.list("/items");
  expect(items.map(({ name }) => name).sort()).toEqual([...ITEM_NAMES].sort());
  expect(unique((await owner.list("/tasks")).map(({ itemId }) => itemId))).toHaveLength(25);
});

const PROPERTY_FACTORIES = {
  "a renter's home": async (server) => {
    const { tenant, building } = await newRental(server);
    const properties = await tenant.list("/properties");
    return { account: tenant, property: properties.find(({ id }) => id !== building.id) };
  },
  "a landlord's building": async (server) => {
    const { landlord, building } = await newRental(server);
    return { account: landlord, property: building };
  },
  "a firm's site": async (server) => {
    const { admin, site } = await newFirm(server);
    return { account: admin, property: site };
  },
};

for (const [name, createProperty] of Object.entries(PROPERTY_FACTORIES)) {
  test(`${name} gets a ticked item with its plan`, async ({ server, person }) => {
    const { account, property } = await createProperty(server);
    await person.signIn(account.user.email, `properties/${property.id}/setup`);
    await person.byRole("checkbox", "Dryer").click();
    await person.tap("Add 1 item");
    await person.tap(/^Accept \d+ task/);
    await person.sees("The plan is ready");
    await person.isSynced();

    const items = await account.list(`/items?propertyId=${property.id}`);
    const dryer = items.find(({ type }) => type === "dryer");
    expect(await account.list(`/tasks?itemId=${dryer.id}`)).not.toEqual([]);
  });
}

test("the house plan keeps a last-done date over a reload, and omits an unticked task", async ({
  server,
  person,
}) => {
  const { owner, home } = await newHousehold(server);
  await person.signIn(owner.user.email, `properties/${home.id}/plan`);
  await person.tap(/^Details and last done: Replace filter/);
  await person.fill({ "Last done": day(-30) });
  await person.tap("Done");
  await waitUntilStored(person, "answers");
  await person.page.reload();
  await person.byRole("checkbox", /^Professional check-up/).click();
  await person.tap("Accept 1 task");
  await expect
    .poll(() => owner.list("/tasks"))
    .toMatchObject([{ title: "Replace filter", lastDoneDate: day(-30), nextDueDate: day(60) }]);
});

test("each further label of a walk takes 2 taps", async ({ server, person }) => {
  const { owner, item } = await openWalk(server, person);
  await person.choose("Furnace");
  await person.choose("Kitchen");

  for (const [number, name] of [
    [2, "Dishwasher"],
    [3, "Refrigerator"],
  ]) {
    const tapCount = await countTaps(person, async () => {
      await person.tap("Take photo");
      await person.sees(`What is label ${number} on?`);
      await person.choose(name);
    });
    expect(tapCount).toBe(2);
  }
  await person.tap("Finish and check");
  expect(await owner.list("/items")).toMatchObject([{ serial: null }]);

  await person.tap("Confirm 3 labels");
  await expect.poll(() => owner.list("/documents")).toHaveLength(3);
  const items = await owner.list("/items");
  expect(items.sort((first, second) => first.name.localeCompare(second.name))).toMatchObject([
    { type: "dishwasher", room: "Kitchen" },
    { id: item.id, serial: SERIAL },
    { type: "refrigerator", room: "Kitchen" },
  ]);
});

test("a walk survives a restart offline, and its photos are read later", async ({
  server,
  person,
}) => {
  const { photo: buffer, model } = await makePlate("test", { condition: "tilted", codes: "none" });
  const { owner } = await openWalk(server, person);
  await person.setOffline(true);
  await person.pickFile("Choose photo", { name: "plate.jpg", mimeType: "image/jpeg", buffer });
  await person.sees("What is label 2 on?");
  await person.choose("Dryer");
  await person.tap("Finish and check");
  await person.sees(/will be read when you are back online/);

  await person.page.reload();
  await person.sees(`Serial number: ${SERIAL}`);
  await person.setOffline(false);
  await expect(person.text(new RegExp(model))).toBeVisible({ timeout: READING_TIMEOUT_MS });
  await person.tap("Confirm 2 labels");
  await expect.poll(() => owner.list("/documents")).toHaveLength(2);
  expect(await owner.list("/items")).toContainEqual(
    expect.objectContaining({ type: "dryer", model }),
  );
});
