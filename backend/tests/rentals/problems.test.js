import { openDevice } from "../../../test/support/device.js";
import { pickedPhoto } from "../../../test/support/files.js";
import { everythingSyncedTo, newRental, uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const repair = { date: "2099-01-07", summary: "Replaced the pump" };

const report = ({ tenant, unit }, fields) =>
  tenant.create("/problems", { unitId: unit.id, description: "It leaks", ...fields });

describe.each(STORES)("problems, on %s", (store) => {
  const server = useServer(store);

  test("resolving logs the repair once, and the tenant sees what was done but not its cost", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, shared } = rental;
    const { id } = await report(rental, { itemId: shared.id });
    const resolve = () => landlord.post(`/problems/${id}/resolve`, { ...repair, cost: "187.45" });
    expect((await resolve()).status).toBe(200);
    expect((await resolve()).body.code).toBe("problem_resolved");

    expect(await landlord.list("/service-records")).toMatchObject([
      { ...repair, itemId: shared.id, kind: "repair", cost: "187.45" },
    ]);
    expect(await tenant.read(`/problems/${id}`)).toMatchObject({
      status: "resolved",
      resolvedDate: repair.date,
      resolution: repair.summary,
    });
    expect(await everythingSyncedTo(tenant)).not.toContain("187.45");
  });

  test("a repair to no item is kept on the problem, and a photo is refused rather than dropped", async () => {
    const rental = await newRental(server);
    const path = `/problems/${(await report(rental)).id}/resolve`;
    const photoKeys = [await uploadPhoto(rental.landlord)];
    expect((await rental.landlord.post(path, { ...repair, photoKeys })).body.fields).toHaveProperty(
      "itemId",
    );
    expect(await rental.landlord.create(path, repair)).toMatchObject({
      resolution: repair.summary,
      serviceRecordId: null,
    });
  });

  test("a report made offline arrives with its photo, though the item was unshared meanwhile", async () => {
    const { landlord, tenant, unit, shared } = await newRental(server);
    const phone = await openDevice(server, tenant);
    await phone.sync();
    const photo = await pickedPhoto();
    const input = {
      unitId: unit.id,
      itemId: shared.id,
      description: "It leaks",
      photoKeys: [photo.key],
    };
    await phone.run("reportProblem", input, { files: [photo] });
    await landlord.update(`/items/${shared.id}`, { sharedWithTenant: false });
    await phone.sync();

    expect(await landlord.list("/problems")).toMatchObject([
      { ...input, itemId: null, status: "open" },
    ]);
    expect((await landlord.get(`/media/${photo.key}`)).status).toBe(200);
  });

  test("only its reporter can take a tenant's report back", async () => {
    const rental = await newRental(server);
    const path = `/problems/${(await report(rental)).id}`;
    expect((await rental.landlord.delete(path)).status).toBe(409);
    expect((await (await rental.addTenant()).delete(path)).status).toBe(409);
    expect((await rental.tenant.delete(path)).status).toBe(204);
  });

  test("an inspected room becomes one repair to do, which the tenant does not see", async () => {
    const { landlord, tenant, unit } = await newRental(server);
    const photoKeys = [await uploadPhoto(landlord)];
    const rooms = [{ room: "Kitchen", rating: 2, note: "Burn mark", photoKeys }];
    const { id: inspectionId } = await landlord.create("/inspections", {
      unitId: unit.id,
      kind: "check_out",
      rooms,
    });
    const plan = () => landlord.create("/problems/from-room", { inspectionId, room: "Kitchen" });
    await plan();
    await plan();
    expect(await landlord.list("/problems")).toMatchObject([
      { room: "Kitchen", description: "Burn mark", photoKeys },
    ]);
    expect(await tenant.list("/problems")).toEqual([]);
  });

  test("a tenant's report is mailed immediately to each landlord", async () => {
    const rental = await newRental(server);
    const coOwner = await server.signIn();
    const ownership = { scopeType: "property", scopeId: rental.building.id, role: "owner" };
    await rental.landlord.admit(coOwner, ownership);
    const { id } = await report(rental, { description: "<b>Leak</b>\nunder the sink" });
    await server.parts.worker.runBackgroundJobs();

    for (const { user } of [rental.landlord, coOwner]) {
      const mails = server.parts.mailer
        .to(user.email)
        .filter(({ text }) => text.includes(`/app/problems/${id}`));
      expect(mails).toMatchObject([
        {
          subject: "Problem reported: <b>Leak</b> under the sink",
          text: expect.stringContaining("Maple Court · Unit 101"),
          html: expect.stringContaining("&lt;b&gt;Leak"),
        },
      ]);
    }
  });
});
