import { openDevice } from "../../../test/support/device.js";
import { makePdf } from "../../../test/support/files.js";
import { everythingSyncedTo, newRental, uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const date = "2099-01-07";

const itemNames = async (account, query = "") =>
  (await account.list(`/items${query}`)).map(({ name }) => name).sort();

const countsOn = ({ view }) =>
  ["items", "documents", "tasks", "serviceRecords"].map((table) => view.find(table).length);

const furnish = async ({ landlord, shared: { id: itemId } }) => ({
  manual: await landlord.create("/documents", {
    itemId,
    type: "manual",
    mediaKey: await landlord.upload(makePdf("Manual")),
  }),
  task: await landlord.create("/tasks", { itemId, title: "Clean filter", intervalDays: 30 }),
  entry: await landlord.create("/service-records", {
    itemId,
    date,
    summary: "New pump",
    cost: "180.00",
    notes: "Haggled",
    provider: "Cousin Vinny",
    photoKeys: [await uploadPhoto(landlord)],
  }),
});

describe.each(STORES)("what a tenant sees, on %s", (store) => {
  const server = useServer(store);

  test("only the shared item, and it is read-only", async () => {
    const { tenant, building, shared, unshared } = await newRental(server);
    expect(await itemNames(tenant)).toEqual(["Dishwasher"]);
    expect(await itemNames(tenant, `?propertyId=${building.id}`)).toEqual(["Dishwasher"]);
    expect((await tenant.get(`/items/${unshared.id}`)).status).toBe(404);
    expect((await tenant.patch(`/items/${shared.id}`, { name: "Mine" })).status).toBe(409);
    expect((await tenant.delete(`/items/${shared.id}`)).status).toBe(409);
  });

  test("a summary with a digit is withheld from the tenant only", async () => {
    const { landlord, tenant, unit, shared } = await newRental(server);
    const report = { unitId: unit.id, itemId: shared.id, description: "It leaks" };
    const { id } = await tenant.create("/problems", report);
    await landlord.create(`/problems/${id}/resolve`, { date, summary: "New pump, $180" });

    expect(await tenant.list("/service-records")).toMatchObject([{ summary: "Repair" }]);
    expect(await everythingSyncedTo(tenant)).not.toContain("$180");
    expect(await landlord.list("/service-records")).toMatchObject([{ summary: "New pump, $180" }]);
  });

  test("a task's title with a digit is withheld from the tenant", async () => {
    const { landlord, tenant, shared } = await newRental(server);
    await landlord.create("/tasks", {
      itemId: shared.id,
      title: "Descale, $120",
      intervalDays: 90,
    });

    expect(await tenant.list("/tasks")).toMatchObject([{ title: "Maintenance" }]);
  });

  test("an item follows its unit, and with none serves the whole building", async () => {
    const { landlord, tenant, shared, addUnit, addTenant } = await newRental(server);
    const nextDoor = await addUnit("102");
    const neighbour = await addTenant(nextDoor);
    const seenAfterMoveTo = async (unitId) => {
      await landlord.update(`/items/${shared.id}`, { unitId });
      return [await itemNames(tenant), await itemNames(neighbour)];
    };
    expect(await seenAfterMoveTo(nextDoor.id)).toEqual([[], ["Dishwasher"]]);
    expect(await seenAfterMoveTo(null)).toEqual([["Dishwasher"], ["Dishwasher"]]);
  });

  test("a paused task, and a manual that turns out to be a receipt, are taken back", async () => {
    const rental = await newRental(server);
    const { landlord, tenant } = rental;
    const { manual, task } = await furnish(rental);
    expect(await everythingSyncedTo(tenant)).toMatch(
      new RegExp(`(?=.*${manual.id})(?=.*${task.id})`),
    );

    await landlord.update(`/tasks/${task.id}`, { active: false });
    await landlord.update(`/documents/${manual.id}`, { type: "receipt" });
    expect(await everythingSyncedTo(tenant)).not.toMatch(new RegExp(`${manual.id}|${task.id}`));
    expect((await tenant.get(`/media/${manual.mediaKey}`)).status).toBe(404);
  });

  test.each([
    [
      "unsharing",
      ({ landlord, shared }) => landlord.patch(`/items/${shared.id}`, { sharedWithTenant: false }),
    ],
    ["the trash", ({ landlord, shared }) => landlord.delete(`/items/${shared.id}`)],
    ["removal", ({ landlord, tenant }) => landlord.delete(`/memberships/${tenant.membership.id}`)],
  ])(
    "%s clears the landlord's records and files from a device, and leaves the tenant's",
    async (_, takeAway) => {
      const rental = await newRental(server);
      const { manual } = await furnish(rental);
      const phone = await openDevice(server, rental.tenant);
      await phone.sync();
      const [home] = phone.view.find("properties", { rented: true });
      await phone.run("addItem", { propertyId: home.id, name: "Microwave" });
      await phone.sync();
      await phone.fetchFile(manual.mediaKey);
      expect(countsOn(phone)).toEqual([2, 1, 1, 1]);

      await takeAway(rental);
      await phone.sync();
      expect(countsOn(phone)).toEqual([1, 0, 0, 0]);
      expect([...phone.disk.texts.values()].join()).not.toMatch(/Dishwasher|New pump|Clean filter/);
      expect(phone.disk.blobs.size).toBe(0);
      expect(await itemNames(rental.tenant)).toEqual(["Microwave"]);
    },
  );

  test("a deleted unit's items do not pass to the rest of the building", async () => {
    const { landlord, tenant, addUnit, addItem } = await newRental(server);
    const { id: unitId } = await addUnit("102");
    const oven = await addItem({ name: "Oven", unitId, sharedWithTenant: true });
    await landlord.delete(`/units/${unitId}`);
    await landlord.create(`/items/${oven.id}/restore`);
    await addItem({ name: "Added offline meanwhile", unitId, sharedWithTenant: true });

    expect(await itemNames(landlord)).toHaveLength(4);
    expect(await itemNames(tenant)).toEqual(["Dishwasher"]);
  });
});
