import { selectContent } from "@tendbook/domain/features/rentals/inspections.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { openDevice } from "./support/device.js";
import { pickedPhoto } from "./support/files.js";
import { newRental } from "./support/rental.js";
import { useServer } from "./support/server.js";

const server = useServer();
const room = "Kitchen";

const syncedDevice = async (account, options) => {
  const device = await openDevice(server, account, options);
  await device.sync();
  return device;
};

const addPhoto = async (device, id) => {
  const photo = await pickedPhoto();
  await device.run("addRoomPhoto", { id, room, mediaKey: photo.key }, { files: [photo] });
  return photo.key;
};

const sign = async (device, id, party) => {
  const ink = await pickedPhoto();
  const inspection = device.view.get("inspections", id);
  const { contentDigest } = inspection;
  return device.run(
    "signInspection",
    { id, party, signatureKey: ink.key, contentDigest, content: selectContent(inspection) },
    { files: [ink] },
  );
};

const checkIn = ({ landlord, unit }) =>
  landlord.create("/inspections", { unitId: unit.id, kind: "check_in", rooms: [{ room }] });

test("two phones that work on one room offline keep all that both found", async () => {
  const rental = await newRental(server);
  const { id } = await checkIn(rental);
  const [first, second] = [
    await syncedDevice(rental.landlord),
    await syncedDevice(rental.landlord),
  ];
  await first.run("saveRoom", { id, room, rating: 3 });
  await second.run("saveRoom", { id, room, note: "Chipped sink" });
  await second.run("saveRoom", { id, room: "Hall", rating: 5 });
  const photoKeys = [await addPhoto(first, id), await addPhoto(second, id)];
  await first.sync();
  await second.sync();

  expect((await rental.tenant.read(`/inspections/${id}`)).rooms).toEqual([
    { room, rating: 3, note: "Chipped sink", photoKeys },
    { room: "Hall", rating: 5, note: null, photoKeys: [] },
  ]);
});

test.each([
  ["lists equipment", { listsEquipment: true }, 1],
  ["is too old to list equipment", {}, 0],
])("a check-in that is held offline stands, from an app that %s", async (name, fields, count) => {
  const { landlord, unit } = await newRental(server);
  const phone = await syncedDevice(landlord);
  const { id } = await phone.run("startInspection", {
    unitId: unit.id,
    kind: "check_in",
    ...fields,
  });
  await sign(phone, id, "landlord");
  await phone.run("closeInspection", { id });
  await phone.sync();

  const inspection = await landlord.read(`/inspections/${id}`);
  expect(inspection.unsignedParty).toBe("tenant");
  expect(inspection.equipment).toHaveLength(count);
});

test("a signature given offline does not count once the inspection has changed", async () => {
  const rental = await newRental(server);
  const { id } = await checkIn(rental);
  const phone = await syncedDevice(rental.tenant);
  await sign(phone, id, "tenant");
  await rental.landlord.create(`/inspections/${id}/save-room`, { room, rating: 5 });
  await phone.sync();

  expect(phone.unsent()).toMatchObject([{ name: "signInspection", failure: "inspection_changed" }]);
  expect(phone.view.get("inspections", id)).toMatchObject({
    tenantSig: null,
    rooms: [{ rating: 5 }],
  });
});

describe("signing on the landlord's offline device while the tenant comments elsewhere", () => {
  const tenantComments = "Mould behind the fridge";

  const openCheckIn = async () => {
    const rental = await newRental(server);
    const { id, contentDigest } = await checkIn(rental);
    const phone = await syncedDevice(rental.landlord);
    return { ...rental, phone, id, contentDigest, path: `/inspections/${id}` };
  };

  test.each([false, true])(
    "locks the signed version and keeps the comment (first signature synced: %s)",
    async (isFirstSynced) => {
      const { tenant, phone, id, contentDigest, path } = await openCheckIn();
      await sign(phone, id, "landlord");
      if (isFirstSynced) await phone.sync();
      await sign(phone, id, "tenant");
      await tenant.update(path, { tenantComments });
      await phone.sync();

      expect(phone.unsent()).toEqual([]);
      expect(await tenant.read(path)).toMatchObject({
        contentDigest,
        lockedAt: expect.any(String),
        tenantComments: null,
        unsignedChanges: { tenantComments },
      });
    },
  );

  test("does not count a lone signature", async () => {
    const { tenant, phone, id, path } = await openCheckIn();
    await sign(phone, id, "landlord");
    await tenant.update(path, { tenantComments });
    await phone.sync();

    expect(phone.view.get("inspections", id)).toMatchObject({
      tenantComments,
      landlordSig: null,
      supersededSignature: { party: "landlord" },
    });
  });

  test("does not revive a signature that the tenant gave on their own device", async () => {
    const { tenant, phone, id, path } = await openCheckIn();
    const tenantPhone = await syncedDevice(tenant);
    await sign(tenantPhone, id, "tenant");
    await tenantPhone.sync();
    await phone.sync();
    await sign(phone, id, "landlord");
    await tenant.update(path, { tenantComments });
    await phone.sync();

    expect(await tenant.read(path)).toMatchObject({ tenantComments, lockedAt: null });
  });
});

test("a check-out signed offline reaches the tenant who signed it, though the next has moved in", async () => {
  const { landlord, tenant, unit, addTenant } = await newRental(server);
  const phone = await syncedDevice(landlord, { now: () => Date.parse(server.parts.clock.now()) });
  const { tenancyId } = tenant.membership;
  const { id } = await phone.run("startInspection", {
    unitId: unit.id,
    tenancyId,
    kind: "check_out",
    date: "2027-01-07",
  });
  await addPhoto(phone, id);
  await sign(phone, id, "landlord");
  const { contentDigest } = await sign(phone, id, "tenant");

  server.parts.clock.advance(MINUTE);
  await landlord.delete(`/memberships/${tenant.membership.id}`);
  const next = await addTenant();
  await phone.sync();

  expect(phone.unsent()).toEqual([]);
  expect(await tenant.list("/inspections")).toMatchObject([
    { contentDigest, lockedAt: expect.any(String) },
  ]);
  expect(await next.list("/inspections")).toEqual([]);
});
