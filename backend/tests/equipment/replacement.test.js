import { newId } from "@tendbook/domain/utils/ids.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { openDevice } from "../../../test/support/device.js";
import { offerHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("replacing an item on %s", (store) => {
  const server = useServer(store);

  const planOf = async (account, { id }) =>
    sortedBy(await account.list(`/tasks?itemId=${id}`), ({ title }) => title);

  const oldFurnace = async () => {
    const household = await newHousehold(server);
    const { owner, item } = household;
    const itemId = item.id;
    await owner.update(`/items/${itemId}`, {
      type: "furnace",
      room: "Basement",
      serial: "OLD-1",
      price: "900",
      installDate: "2005-03-01",
    });
    await owner.create("/tasks", { itemId, title: "Check-up", intervalMonths: 12, active: false });
    const task = await owner.create("/tasks", {
      itemId,
      title: "Filter",
      intervalDays: 90,
      leadDays: 3,
      supplies: "16x25x1",
    });
    await owner.create("/service-records", {
      itemId,
      taskId: task.id,
      date: "2026-12-01",
      summary: "Filter",
    });
    return { ...household, path: `/items/${itemId}/replace` };
  };

  test("the old one keeps its history, and the new one starts on its plan", async () => {
    const { owner, item, path } = await oldFurnace();
    const next = await owner.create(path, { brand: "Trane", installDate: "2027-01-07" });
    expect(next).toMatchObject({
      name: "Furnace",
      type: "furnace",
      room: "Basement",
      brand: "Trane",
      serial: null,
      price: null,
      retiredDate: null,
    });
    expect(await planOf(owner, next)).toMatchObject([
      { intervalMonths: 12, active: false, nextDueDate: "2028-01-07" },
      { active: true, leadDays: 3, supplies: "16x25x1", nextDueDate: "2027-04-07" },
    ]);
    expect(await owner.list(`/service-records?itemId=${next.id}`)).toEqual([]);

    expect(await owner.read(`/items/${item.id}`)).toMatchObject({ retiredDate: "2027-01-07" });
    expect(await planOf(owner, item)).toMatchObject([{ active: false }, { active: false }]);
    expect(await owner.list(`/service-records?itemId=${item.id}`)).toHaveLength(1);
  });

  test("it works offline, and a lost reply makes one successor", async () => {
    const { owner, item } = await oldFurnace();
    const phone = await openDevice(server, owner);
    await phone.sync();
    phone.link.online = false;
    const next = await phone.run("replaceItem", { id: item.id, type: "heat_pump" });
    const [filter] = phone.view.find("tasks", { itemId: next.id, title: "Filter" });
    await phone.run("editTask", { id: filter.id, supplies: "20x20x1" });

    Object.assign(phone.link, { online: true, losesReplies: true });
    await phone.sync();
    phone.link.losesReplies = false;
    await phone.sync();
    expect(phone.unsent()).toEqual([]);
    expect(await owner.list("/items")).toHaveLength(2);
    expect(await planOf(owner, next)).toMatchObject([{}, { id: filter.id, supplies: "20x20x1" }]);
  });

  test("a repeat returns the same successor, and a second replacement is refused", async () => {
    const { owner, path } = await oldFurnace();
    const request = { successorId: newId() };
    expect(await owner.create(path, request)).toEqual(await owner.create(path, request));
    await owner.post(path).expect(409, /already_replaced/);
  });

  test("a successor cannot be installed before the old item was", async () => {
    const { owner, path } = await oldFurnace();
    await owner.post(path, { installDate: "2005-02-28" }).expect(400, /installDate/);
    expect(await owner.list("/items")).toMatchObject([{ retiredDate: null }]);
  });

  test("a retired item can be put back in service", async () => {
    const { owner, item, path } = await oldFurnace();
    await owner.create(path);
    expect(await owner.create(`/items/${item.id}/reinstate`)).toMatchObject({ retiredDate: null });
    expect(await planOf(owner, item)).toMatchObject([{ active: false }, { active: true }]);
  });

  test("a buyer gets the successor of an item that was replaced after the offer", async () => {
    const seller = await newHousehold(server);
    const { buyer, path } = await offerHome(server, seller);
    await seller.owner.create(`/items/${seller.item.id}/replace`, { model: "NEW-1" });
    await buyer.create(`${path}/accept`);
    const inService = (await buyer.list("/items")).filter(({ retiredDate }) => !retiredDate);
    expect(inService).toMatchObject([{ name: "Furnace", model: "NEW-1" }]);
  });

  test("a tenant sees a shared item's successor, and cannot replace it", async () => {
    const { landlord, tenant, shared } = await newRental(server);
    const next = await landlord.create(`/items/${shared.id}/replace`);
    expect(await tenant.read(`/items/${next.id}`)).toMatchObject({ unitId: shared.unitId });
    await tenant.post(`/items/${next.id}/replace`).expect(409, /read_only/);
  });
});
