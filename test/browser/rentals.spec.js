import { PARTIES, selectContent } from "@tendbook/domain/features/rentals/inspections.js";
import { newRental, signBoth, uploadPhoto } from "../support/rental.js";
import { createVacantUnit } from "../support/tenancy.js";
import { day, expect, test } from "./fixtures.js";

test("check 8: a tenant sees only the shared item, and it is read-only", async ({
  server,
  person,
}) => {
  const { landlord, tenant, shared, unshared } = await newRental(server);
  await person.signIn(tenant.user.email);
  await person.openTab("Equipment");
  await person.sees("Dishwasher");
  await person.seesNo("Water heater");

  await person.tap(/^Dishwasher/);
  await person.sees("Landlord's · read-only");
  await person.seesNo(/649/);
  for (const tab of ["Info", "Documents", "Maintenance", "History"]) {
    await person.openTab(tab);
    await expect(person.byRole("button", /Edit item|Delete|Choose|Build|Log work/)).toHaveCount(0);
  }

  await person.visit(`items/${unshared.id}`);
  await person.isSynced();
  await person.seesNo("Water heater");
  await landlord.update(`/items/${shared.id}`, { sharedWithTenant: false });
  await person.visit("equipment");
  await person.sees("No equipment yet – scan a label");
});

test("a landlord adds a range of units, equips them, shares and does a round of tasks", async ({
  server,
  person,
}) => {
  const { landlord, shared, unshared } = await newRental(server);
  const plan = { intervalDays: 90, nextDueDate: day(3) };
  await landlord.create("/tasks", { ...plan, itemId: shared.id, title: "Clean filter" });
  await landlord.create("/tasks", { ...plan, itemId: unshared.id, title: "Flush the tank" });
  await person.signIn(landlord.user.email);

  await person.openTab("Properties");
  await person.tap("Add units");
  await person.fill({ "Unit or range": "101–104" });
  await person.sees("3 new units");
  await person.tap("Save");

  await person.tap(/^Unit 101/);
  await person.tap("Copy to other units");
  await person.tap("Select all");
  await person.tap("Copy to 3 units");

  await person.tap(/^Share with tenants/);
  await person.select("Unit", "All units");
  await person.tap("Share all");
  await person.sees("Shared 4 items");
  await person.tap("Back");

  await person.tap("Tasks");
  await expect(person.text("Clean filter")).toHaveCount(1);
  await person.select("Unit", "All units");
  await person.tap("Mark several done");
  await person.fill({ "Filter by title": "filter" });
  await person.seesNo("Flush the tank");
  await person.tap("Select all");
  await person.tap("Mark 4 tasks done");
  await person.tap("Save");
  await person.sees("4 tasks done");

  await expect
    .poll(async () => (await landlord.list("/tasks")).map(({ nextDueDate }) => nextDueDate).sort())
    .toEqual([...Array(4).fill(day(3)), ...Array(4).fill(day(90))]);
  expect((await landlord.list("/items")).map(({ sharedWithTenant }) => sharedWithTenant)).toEqual(
    Array(8).fill(true),
  );
});

test("a landlord adds a check-in that was signed under an ended tenancy to the new one", async ({
  server,
  person,
}) => {
  const { landlord, addUnit, addTenant } = await newRental(server);
  const unit = await addUnit("102");
  const checkIn = await landlord.create("/inspections", { unitId: unit.id, kind: "check_in" });
  await signBoth({ landlord, tenant: landlord }, checkIn);
  await landlord.create(`/tenancies/${checkIn.tenancyId}/end`);
  const tenant = await addTenant(unit);

  await person.signIn(landlord.user.email, `units/${unit.id}`);
  await person.tap("Add to this tenancy");
  await person.sees(/This cannot be undone/);
  await person.tap("Add to this tenancy");
  await expect.poll(() => tenant.list("/inspections")).toMatchObject([{ id: checkIn.id }]);
});

test("the app asks whose check-out it is, and names them for signing", async ({
  server,
  person,
}) => {
  const { landlord, unit, holdInspection, endTenancy, admitTenant } =
    await createVacantUnit(server);
  const checkIn = await holdInspection("check_in", { tenantName: "Ann Lee" });
  await endTenancy(checkIn);
  await admitTenant();

  await person.signIn(landlord.user.email, `units/${unit.id}`);
  await person.tap("Check out");
  await person.sees("Whose check-out?");
  await person.choose("Ann Lee");
  await person.tap("Start");
  await person.tap("Sign as tenant");
  await person.sees("Check-out for Ann Lee");
  await expect
    .poll(() => landlord.list("/inspections"))
    .toMatchObject([
      { id: checkIn.id },
      { tenancyId: checkIn.tenancyId, checkIn: { id: checkIn.id } },
    ]);
});

test("Home says that a check-in changed while both signed it offline", async ({
  server,
  person,
}) => {
  const { landlord, tenant, unit } = await newRental(server);
  const checkIn = await landlord.create("/inspections", { unitId: unit.id, kind: "check_in" });
  const path = `/inspections/${checkIn.id}`;
  await tenant.update(path, { tenantComments: "Mould behind the fridge" });
  const shown = { contentDigest: checkIn.contentDigest, content: selectContent(checkIn) };
  for (const party of PARTIES) {
    await landlord.create(`${path}/sign`, {
      ...shown,
      party,
      signatureKey: await uploadPhoto(landlord),
    });
  }

  await person.signIn(landlord.user.email);
  await person.sees("A check-in changed elsewhere during signing");
  await person.tap("See the change");
  await person.sees("Signed and locked");
  await person.sees("Mould behind the fridge");
});

test("a seller can browse a sold building's units, but has no way to change them", async ({
  server,
  person,
}) => {
  const { landlord, tenant, building, unit, shared } = await newRental(server);
  await tenant.create("/problems", { unitId: unit.id, description: "The tap drips" });
  const buyer = await server.signIn();
  const offer = { propertyId: building.id, buyerEmail: buyer.user.email, itemIds: [shared.id] };
  const handover = await landlord.create("/handovers", offer);
  await buyer.create(`/handovers/${handover.id}/accept`);

  await person.signIn(landlord.user.email);
  await person.isSynced();
  await person.seesNo("1 open problem");
  await person.openTab("Properties");
  await person.tap(/^Unit 101/);
  await person.sees("The tap drips");
  await person.seesNo("Vacant");
  await expect(person.byRole("button", /Invite|Check in|Copy to|Rename|Add/)).toHaveCount(0);
  await person.tap(/^Equipment/);
  await person.sees("Water heater");
  await expect(person.byRole("button", "Add item")).toHaveCount(0);
});

test("a new landlord adds the first units from Home", async ({ server, person }) => {
  const landlord = await server.signIn();
  await landlord.create("/properties", { name: "Maple Court", kind: "rental" });
  await person.signIn(landlord.user.email);
  await person.tap("Add units");
  await person.fill({ "Unit or range": "101-112" });
  await person.tap("Save");
  await expect.poll(() => landlord.list("/units")).toHaveLength(12);
  await person.seesNo("No units yet");
});

test("an offline check-out shows check-in photos taken on another device", async ({
  server,
  person,
}) => {
  const rental = await newRental(server);
  const { landlord, unit } = rental;
  const rooms = [{ room: "Kitchen", rating: 5, photoKeys: [await uploadPhoto(landlord)] }];
  const checkIn = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms,
  });
  await signBoth(rental, checkIn);

  const isThumbnail = (request) => request.url().endsWith("/thumbnail");
  await Promise.all([
    person.page.waitForEvent("requestfinished", { predicate: isThumbnail, timeout: 0 }),
    person.signIn(landlord.user.email, `units/${unit.id}`),
  ]);
  await person.setOffline(true);
  await person.tap("Check out");
  await expect(person.byRole("button", "Photo 1").locator("img")).toHaveAttribute("src", /^blob:/);
});

test("the signing screen shows four rooms on a small phone", async ({ server, person }) => {
  const { landlord, unit } = await newRental(server);
  const rooms = ["Entrance", "Kitchen", "Bathroom", "Bedroom"].map((room) => ({ room, rating: 4 }));
  const { id } = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms,
  });
  await person.page.setViewportSize({ width: 360, height: 780 });
  await person.signIn(landlord.user.email, `inspections/${id}`);
  await person.tap("Sign as landlord");
  await person.sees("Sign here");
  await expect(person.text("Bedroom")).toBeInViewport({ ratio: 1 });
});
