import { newFirm } from "../../../test/support/firm.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { sellHome } from "../../../test/support/handover.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("copying an item out of a sold home, on %s", (store) => {
  const server = useServer(store);

  const sellWithoutFurnace = async () => {
    const seller = await newFurnishedHome(server);
    const { owner, item, washer } = seller;
    const sale = await sellHome(server, seller, { itemIds: [washer.id] });
    const { id: propertyId } = await owner.create("/properties", { name: "Birch Lane" });
    const path = `/items/${item.id}/copy`;
    const copyItem = () => owner.create(path, { propertyId });
    return { ...seller, ...sale, propertyId, path, copyItem };
  };

  test("the copy has the item's records, linked to each other", async () => {
    const { owner, propertyId, copyItem } = await sellWithoutFurnace();
    const copy = await copyItem();
    const listRows = (path) => owner.list(`${path}?itemId=${copy.id}`);
    const receipt = (await listRows("/documents")).find(({ type }) => type === "receipt");
    const [task] = await listRows("/tasks");

    expect(copy).toMatchObject({ propertyId, name: "Furnace", price: "3200.00" });
    expect(await listRows("/warranties")).toMatchObject([{ documentId: receipt.id }]);
    expect(await listRows("/service-records")).toMatchObject([{ taskId: task.id, cost: "19.99" }]);
  });

  test("the copy's tasks are active and editable, and keep their due dates", async () => {
    const { owner, copyItem } = await sellWithoutFurnace();
    const [task] = await owner.list(`/tasks?itemId=${(await copyItem()).id}`);
    const edited = await owner.update(`/tasks/${task.id}`, { title: "Filter" });
    expect(edited).toMatchObject({ active: true, nextDueDate: "2026-04-15" });
  });

  test("two concurrent requests make one copy", async () => {
    const { owner, propertyId, copyItem } = await sellWithoutFurnace();
    await Promise.all([copyItem(), copyItem()]);
    expect(await owner.list(`/items?propertyId=${propertyId}`)).toHaveLength(1);
  });

  test("a repeat keeps later edits to the copy", async () => {
    const { owner, copyItem } = await sellWithoutFurnace();
    const edited = await owner.update(`/items/${(await copyItem()).id}`, { name: "Heater" });
    expect(await copyItem()).toEqual(edited);
  });

  test("a repeat restores the copy from the trash", async () => {
    const { owner, copyItem } = await sellWithoutFurnace();
    const { id } = await copyItem();
    await owner.delete(`/items/${id}`);
    expect(await copyItem()).toMatchObject({ id, deletedAt: null });
  });

  test("an item whose copy was purged is copied under a new id", async () => {
    const { owner, copyItem } = await sellWithoutFurnace();
    const { id } = await copyItem();
    await owner.delete(`/items/${id}`);
    await owner.post(`/items/${id}/purge`).expect(204);
    expect((await copyItem()).id).not.toBe(id);
  });

  test("the buyer's feeds do not change", async () => {
    const { buyer, copyItem } = await sellWithoutFurnace();
    await server.parts.worker.runBackgroundJobs();
    const { feeds } = await buyer.create("/sync");
    await copyItem();
    expect((await buyer.create("/sync")).feeds).toEqual(feeds);
  });

  test("the copy's files outlast the sold home", async () => {
    const { owner, home, manual, copyItem } = await sellWithoutFurnace();
    await copyItem();
    await owner.delete(`/properties/${home.id}/copy`).expect(204);
    await server.parts.worker.runBackgroundJobs();
    await owner.get(`/media/${manual.mediaKey}`).expect(200);
  });

  test("the copy has no unit and is not shared with tenants", async () => {
    const { landlord, building, shared, unshared } = await newRental(server);
    await sellHome(server, { owner: landlord, home: building, item: unshared });
    const { id } = await landlord.create("/properties", { name: "Oak Court", kind: "rental" });
    const copy = await landlord.create(`/items/${shared.id}/copy`, { propertyId: id });
    expect(copy).toMatchObject({ unitId: null, sharedWithTenant: false });
  });

  test("the target must be a home that the seller manages", async () => {
    const { owner, home, bought, path } = await sellWithoutFurnace();
    const { site } = await newFirm(server, { admin: owner });
    await owner.post(path, { propertyId: bought.id }).expect(404);
    await owner.post(path, { propertyId: home.id }).expect(409);
    await owner.post(path, { propertyId: site.id }).expect(400);
  });

  test("the buyer cannot copy the seller's item", async () => {
    const { buyer, bought, path } = await sellWithoutFurnace();
    await buyer.post(path, { propertyId: bought.id }).expect(404);
  });

  test("a tenant cannot copy a shared item, before or after the sale", async () => {
    const { landlord, building, shared, unshared, tenant } = await newRental(server);
    const { id: propertyId } = await tenant.create("/properties", { name: "Mine" });
    const requestCopy = () => tenant.post(`/items/${shared.id}/copy`, { propertyId });
    expect((await requestCopy()).body.code).toBe("read_only");
    await sellHome(server, { owner: landlord, home: building, item: unshared });
    expect((await requestCopy()).body.code).toBe("membership_lost");
  });
});
