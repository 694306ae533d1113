import { makePhoto } from "../../../test/support/files.js";
import { newRental, signBoth, tenantOf, uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const room = "Kitchen";

const inspect = async ({ landlord, unit }, fields) => {
  const rooms = [{ room, rating: 4, note: "Clean", photoKeys: [await uploadPhoto(landlord)] }];
  const inspection = await landlord.create("/inspections", {
    unitId: unit.id,
    kind: "check_in",
    rooms,
    ...fields,
  });
  return { inspection, rooms, path: `/inspections/${inspection.id}` };
};

/** Every kind of edit, as `[command, input]`. */
const editsOf = async (landlord, { id, rooms }) => [
  ["editInspection", { id, keys: "Three" }],
  ["editInspection", { id, tenantComments: "The oven is dirty" }],
  ["saveRoom", { id, room, rating: 2 }],
  ["addRoomPhoto", { id, room, mediaKey: await uploadPhoto(landlord) }],
  ["removeRoomPhoto", { id, room, mediaKey: rooms[0].photoKeys[0] }],
  ["removeRoom", { id, room }],
  ["editInspection", { id, rooms: [{ room: "Hall" }] }],
];

describe.each(STORES)("inspections, on %s", (store) => {
  const server = useServer(store);

  test("rooms come back as they were sent, and bad ones are refused", async () => {
    const rental = await newRental(server);
    const { inspection, rooms, path } = await inspect(rental);
    expect(inspection).toMatchObject({ landlordSig: null, tenantSig: null, lockedAt: null });
    expect((await rental.tenant.read(path)).rooms).toEqual(rooms);
    for (const bad of [
      [{ room, rating: 0 }],
      [{ room, rating: 6 }],
      [{ room, rating: 2.5 }],
      [{ room }, { room }],
      [{}],
    ]) {
      expect((await rental.landlord.patch(path, { rooms: bad })).status).toBe(400);
    }
  });

  test("the record says on whose device the tenant signed", async () => {
    const rental = await newRental(server);
    const { landlord, tenant } = rental;
    const apart = await signBoth(rental, (await inspect(rental)).inspection);
    const together = await signBoth(
      { landlord, tenant: landlord },
      (await inspect(rental)).inspection,
    );
    expect(apart.tenantSigning).toMatchObject({ device: "tenant", name: tenant.user.email });
    expect(together).toMatchObject({
      tenantSigning: { device: "landlord" },
      lockedAt: expect.any(String),
    });
  });

  test("a tenant may comment and sign for themselves, and nothing else", async () => {
    const rental = await newRental(server);
    const { tenant } = rental;
    const { path } = await inspect(rental);
    expect((await tenant.update(path, { tenantComments: "Stiff window" })).tenantComments).toBe(
      "Stiff window",
    );
    for (const change of [
      { rooms: [] },
      { keys: "None" },
      { landlordSig: await uploadPhoto(tenant) },
    ]) {
      expect((await tenant.patch(path, change)).body.code).toBe("read_only");
    }
  });

  test.each(["landlordSig", "tenantSig"])("a white image is refused as %s", async (field) => {
    const rental = await newRental(server);
    const { path } = await inspect(rental);
    const key = await rental.landlord.upload(await makePhoto(300, 100, "white"));
    expect((await rental.landlord.patch(path, { [field]: key })).body.code).toBe("signature_blank");
  });

  test("every edit clears the signatures, and a save that changes nothing does not", async () => {
    const rental = await newRental(server);
    const { landlord, tenant } = rental;
    const { inspection, rooms, path } = await inspect(rental);
    const sign = async () => tenant.update(path, { tenantSig: await uploadPhoto(tenant) });
    const signed = await sign();
    expect((await landlord.update(path, { rooms })).tenantSig).toBe(signed.tenantSig);
    expect((await landlord.update(path, { ...signed, keys: "One" })).tenantSig).toBeNull();

    for (const edit of await editsOf(landlord, inspection)) {
      await sign();
      await landlord.push(...edit);
      expect(await tenant.read(path)).toMatchObject({ tenantSig: null, tenantSigning: null });
    }
  });

  test("once both have signed, nothing changes or removes it", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, unit, building, shared, unshared } = rental;
    const { inspection, path } = await inspect(rental);
    const locked = await signBoth(rental, inspection);
    const { id, contentDigest } = locked;
    const attempts = [
      ...(await editsOf(landlord, locked)),
      ["editInspection", { id, tenantSig: null }],
      [
        "signInspection",
        { id, party: "tenant", signatureKey: await uploadPhoto(landlord), contentDigest },
      ],
      ["deleteInspection", { id }],
    ];
    for (const party of [landlord, tenant]) {
      for (const attempt of attempts) {
        expect(await party.push(...attempt)).toMatchObject({
          status: 409,
          code: "inspection_locked",
        });
      }
    }

    await landlord.delete(`/memberships/${tenant.membership.id}`);
    for (const item of [shared, unshared]) {
      await landlord.delete(`/items/${item.id}`);
      await landlord.post(`/items/${item.id}/purge`);
    }
    await landlord.update(`/units/${unit.id}`, { label: "Renamed" });
    await landlord.update(`/properties/${building.id}`, { name: "Renamed" });
    for (const place of [`/units/${unit.id}`, `/properties/${building.id}`]) {
      expect((await landlord.delete(place)).body.code).toBe("signed_inspections");
    }
    expect(await tenant.read(path)).toEqual(locked);
  });

  test("a check-out starts from its own tenancy's check-in, with the ratings blank", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, unit, addTenant } = rental;
    const { inspection, rooms } = await inspect(rental, { keys: "Two" });
    await signBoth(rental, inspection);
    const checkOut = (fields) =>
      landlord.create("/inspections", { ...fields, unitId: unit.id, kind: "check_out" });
    expect(await checkOut()).toMatchObject({
      rooms: [{ room, rating: null, note: null, photoKeys: [] }],
      keys: null,
      checkIn: { rooms, keys: "Two" },
    });

    await landlord.delete(`/memberships/${tenant.membership.id}`);
    const { tenancyId } = (await addTenant()).membership;
    expect(await checkOut({ tenancyId })).toMatchObject({ rooms: [], checkIn: null });
  });

  test("a former tenant keeps what was locked, with its photos, and loses the drafts", async () => {
    const rental = await newRental(server);
    const { landlord, tenant } = rental;
    const kept = await signBoth(rental, (await inspect(rental)).inspection);
    const draft = await inspect(rental, { kind: "check_out" });
    await landlord.delete(`/memberships/${tenant.membership.id}`);

    expect(await tenant.list("/inspections")).toEqual([kept]);
    const photoStatus = async ({ rooms }) =>
      (await tenant.get(`/media/${rooms[0].photoKeys[0]}`)).status;
    expect([await photoStatus(kept), await photoStatus(draft)]).toEqual([200, 404]);
  });

  test("a check-in prepared before the invitation, and signed before it is accepted, is the tenant's to keep", async () => {
    const { landlord, addUnit } = await newRental(server);
    const unit = await addUnit("102");
    const { inspection } = await inspect({ landlord, unit });
    const renter = await server.signIn();
    const { id } = await landlord.create("/memberships", {
      ...tenantOf(unit),
      inviteEmail: renter.user.email,
    });
    await signBoth({ landlord, tenant: landlord }, inspection);
    expect(await renter.list("/inspections")).toEqual([]);

    await renter.create(`/memberships/${id}/accept`);
    await renter.delete(`/memberships/${id}`);
    expect(await renter.list("/inspections")).toMatchObject([{ id: inspection.id }]);
  });
});
