import { openDevice } from "../../../test/support/device.js";
import { makePdf } from "../../../test/support/files.js";
import { newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const idsOf = (rows) => rows.map(({ id }) => id).sort();

describe.each(STORES)("units, on %s", (store) => {
  const server = useServer(store);

  test("a copy has the model, plan and manual, but nothing that is one machine's own", async () => {
    const { landlord, unit, shared, addUnit } = await newRental(server);
    const itemId = shared.id;
    await landlord.update(`/items/${itemId}`, {
      model: "GDF550",
      serial: "ZA1",
      installDate: "2020-10-07",
      notes: "Dented",
    });
    const task = await landlord.create("/tasks", {
      itemId,
      title: "Clean filter",
      intervalDays: 30,
    });
    await landlord.create("/service-records", {
      itemId,
      taskId: task.id,
      date: "2027-01-01",
      summary: "Cleaned",
    });
    for (const type of ["manual", "receipt"]) {
      await landlord.create("/documents", {
        itemId,
        type,
        mediaKey: await landlord.upload(makePdf(type)),
      });
    }
    const nextDoor = await addUnit("102");
    await landlord.create(`/units/${unit.id}/copy-equipment`, {
      unitIds: [nextDoor.id],
      itemIds: [itemId],
    });

    const copies = await landlord.list(`/items?unitId=${nextDoor.id}`);
    expect(copies).toMatchObject([
      {
        name: "Dishwasher",
        model: "GDF550",
        sharedWithTenant: true,
        serial: null,
        installDate: null,
        price: null,
        notes: null,
      },
    ]);
    const ofCopy = (path) => landlord.list(`${path}?itemId=${copies[0].id}`);
    expect(await ofCopy("/tasks")).toMatchObject([
      { title: "Clean filter", nextDueDate: "2027-01-31", lastDoneDate: null },
    ]);
    expect(await ofCopy("/documents")).toMatchObject([{ type: "manual" }]);
    expect(await ofCopy("/service-records")).toEqual([]);
  });

  test("copying offline to another building gives the ids that the server will, and again adds nothing", async () => {
    const { landlord, unit } = await newRental(server);
    const phone = await openDevice(server, landlord);
    await phone.sync();
    const { id: propertyId, scope } = await phone.run("addProperty", {
      name: "Birch House",
      kind: "rental",
    });
    const { id: unitId } = await phone.run("addUnit", { propertyId, label: "1A" });
    const copy = () => phone.run("copyEquipment", { id: unit.id, unitIds: [unitId, unit.id] });
    await copy();
    await copy();
    const shown = phone.view.find("items");
    await phone.sync();

    expect(idsOf(await landlord.list("/items"))).toEqual(idsOf(shown));
    expect(await landlord.list(`/items?unitId=${unitId}`)).toMatchObject([
      { propertyId, scope },
      { propertyId, scope },
    ]);
  });

  test("a unit is deleted only once it is vacant, and its items go to the trash", async () => {
    const { landlord, tenant, unit } = await newRental(server);
    await tenant.create("/problems", { unitId: unit.id, description: "Damp" });
    await landlord.create("/inspections", { unitId: unit.id, kind: "check_in" });
    expect((await landlord.delete(`/units/${unit.id}`)).body.code).toBe("unit_occupied");

    await landlord.delete(`/memberships/${tenant.membership.id}`);
    expect((await landlord.delete(`/units/${unit.id}`)).status).toBe(204);
    expect(await landlord.list("/items?trashed=true")).toHaveLength(2);
    expect(await landlord.list("/inspections")).toEqual([]);
  });
});
