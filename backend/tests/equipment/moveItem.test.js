import { openDevice } from "../../../test/support/device.js";
import { exportOf, restoreTo } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { offerHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { listItemRecords } from "../../../test/support/itemRecords.js";
import { everythingSyncedTo, newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const createTwoHomes = async () => {
  const furnished = await newFurnishedHome(server);
  const { owner, item } = furnished;
  const cabin = await owner.create("/properties", { name: "Cabin" });
  const moveTo = (property) => owner.create(`/items/${item.id}/move`, { propertyId: property.id });
  return { ...furnished, cabin, moveTo };
};

const addMember = async (owner, property, role) => {
  const member = await server.signIn();
  await owner.admit(member, { scopeType: "property", scopeId: property.id, role });
  return member;
};

describe("an item that moves to another home", () => {
  test("keeps its id and all its records", async () => {
    const { owner, item, cabin, manual, moveTo } = await createTwoHomes();
    await owner.delete(`/documents/${manual.id}`);
    const before = await listItemRecords(owner);
    expect(await moveTo(cabin)).toEqual({ ...item, propertyId: cabin.id, scope: cabin.scope });
    expect(await listItemRecords(owner)).toEqual(
      before.map((row) => ({ ...row, scope: cabin.scope })),
    );
  });

  test.each(["owner", "maintainer"])("is lost to the old home's other %s", async (role) => {
    const { owner, home, cabin, item, manual, moveTo } = await createTwoHomes();
    const member = await addMember(owner, home, role);
    const device = await openDevice(server, member);
    await device.sync();
    await moveTo(cabin);
    await device.sync();
    expect(device.view.get("items", item.id)).toBeNull();
    expect(device.view.find("serviceRecords")).toEqual([]);
    await member.get(`/media/${manual.mediaKey}`).expect(404);
  });

  test("leaves its links for good", async () => {
    const { owner, home, cabin, item, moveTo } = await createTwoHomes();
    const { url } = await owner.create("/share-links", { itemIds: [item.id] });
    await moveTo(cabin);
    await moveTo(home);
    expect((await server.anonymous.get(new URL(url).pathname)).text).toContain(
      "no longer available",
    );
  });

  test("leaves the old home's open offer", async () => {
    const seller = await createTwoHomes();
    const { owner, cabin, item, washer, moveTo } = seller;
    const { path } = await offerHome(server, seller, { itemIds: [item.id, washer.id] });
    await moveTo(cabin);
    expect(await owner.read(path)).toMatchObject({ itemIds: [washer.id] });
  });

  test("shows the new home's maintainer none of the texts that the old one's could read", async () => {
    const { owner, home, cabin, item, moveTo } = await createTwoHomes();
    const oldMaintainer = await addMember(owner, home, "maintainer");
    const newMaintainer = await addMember(owner, cabin, "maintainer");
    await owner.create("/service-records", {
      itemId: item.id,
      date: "2027-01-05",
      summary: "Blower",
    });
    expect(await everythingSyncedTo(oldMaintainer)).toContain("Blower");
    await moveTo(cabin);
    expect(await newMaintainer.list("/service-records")).toHaveLength(2);
    expect(await everythingSyncedTo(newMaintainer)).not.toContain("Blower");
  });

  test("is shared with no tenant", async () => {
    const { landlord, tenant, shared } = await newRental(server);
    const other = await landlord.create("/properties", { name: "Oak Court", kind: "rental" });
    const moved = await landlord.create(`/items/${shared.id}/move`, { propertyId: other.id });
    expect(moved).toMatchObject({ unitId: null, sharedWithTenant: false });
    expect(await tenant.list("/items")).toEqual([]);
  });

  test("is named by no problem that stays behind", async () => {
    const { landlord, tenant, unit, shared } = await newRental(server);
    const { id } = await tenant.create("/problems", {
      unitId: unit.id,
      itemId: shared.id,
      description: "Leak",
    });
    const date = server.parts.clock.now().slice(0, 10);
    await landlord.create(`/problems/${id}/resolve`, { date, summary: "New seal" });
    const other = await landlord.create("/properties", { name: "Oak Court" });
    await landlord.create(`/items/${shared.id}/move`, { propertyId: other.id });
    expect(await landlord.read(`/problems/${id}`)).toMatchObject({
      status: "resolved",
      itemId: null,
      serviceRecordId: null,
    });
  });

  test("is in its new home after an export is restored", async () => {
    const { owner, cabin, moveTo } = await createTwoHomes();
    await moveTo(cabin);
    const other = await server.signIn();
    await restoreTo(other, (await exportOf(owner)).bytes);
    const { scope } = (await other.list("/properties")).find(({ name }) => name === "Cabin");
    expect(await other.list("/service-records")).toMatchObject([{ scope }]);
  });

  test("moves offline, and takes along the work that another device sends later", async () => {
    const { owner, cabin, item } = await createTwoHomes();
    const [phone, tablet] = [await openDevice(server, owner), await openDevice(server, owner)];
    for (const device of [phone, tablet]) await device.sync();
    await phone.run("moveItem", { id: item.id, propertyId: cabin.id });
    expect(phone.view.find("tasks")).toMatchObject([{ scope: cabin.scope }]);
    await tablet.run("logService", { itemId: item.id, date: "2027-01-05", summary: "Blower" });
    for (const device of [phone, tablet, phone]) await device.sync();
    for (const { view } of [phone, tablet]) {
      expect(view.find("serviceRecords", { scope: cabin.scope })).toHaveLength(2);
    }
  });

  test("stays on a device whichever home's feed is read first", async () => {
    const { owner, home, cabin, item, moveTo } = await createTwoHomes();
    const device = await openDevice(server, owner);
    for (const property of [home, cabin, home]) {
      await moveTo(property);
      await device.sync();
      expect(device.view.get("items", item.id)).toMatchObject({ propertyId: property.id });
    }
  });
});

describe("a shared item that moves within its building", () => {
  test("passes from the old unit's tenant to the new one's", async () => {
    const { landlord, building, tenant, shared, addUnit, addTenant } = await newRental(server);
    const unit = await addUnit("102");
    const neighbour = await addTenant(unit);
    await landlord.create(`/items/${shared.id}/move`, { propertyId: building.id, unitId: unit.id });
    expect(await tenant.list("/items")).toEqual([]);
    expect(await neighbour.list("/items")).toMatchObject([{ id: shared.id }]);
  });

  test("to no unit is unshared", async () => {
    const { landlord, building, tenant, shared } = await newRental(server);
    await landlord.create(`/items/${shared.id}/move`, { propertyId: building.id });
    expect(await tenant.list("/items")).toEqual([]);
  });
});

describe("a move is refused", () => {
  test("to a unit of another property", async () => {
    const { landlord, unit, shared } = await newRental(server);
    const other = await landlord.create("/properties", { name: "Oak Court" });
    await landlord
      .post(`/items/${shared.id}/move`, { propertyId: other.id, unitId: unit.id })
      .expect(400, /unitId/);
  });

  test("for a viewer of the item's home", async () => {
    const { owner, home, item } = await newHousehold(server);
    const viewer = await addMember(owner, home, "viewer");
    const { id: propertyId } = await viewer.create("/properties", { name: "Cabin" });
    await viewer.post(`/items/${item.id}/move`, { propertyId }).expect(409, /read_only/);
  });

  test("out of a business", async () => {
    const { admin, item } = await newFirm(server);
    const { id: propertyId } = await admin.create("/properties", { name: "Cabin" });
    await admin.post(`/items/${item.id}/move`, { propertyId }).expect(409, /move_outside_business/);
  });

  test("away from the site of an open job", async () => {
    const { admin, customer, item, jobAt } = await newFirm(server);
    await jobAt("scheduled");
    const site = await admin.create("/properties", { customerId: customer.id, name: "Shop" });
    await admin
      .post(`/items/${item.id}/move`, { propertyId: site.id })
      .expect(409, /item_on_open_job/);
  });
});
