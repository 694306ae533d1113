import { newEmail } from "../../../test/support/account.js";
import { newRental, signBoth, tenantOf, uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

/** Creates a check-in that both parties sign on the landlord's device. */
const createLockedCheckIn = async (landlord, unit) => {
  const fields = { unitId: unit.id, kind: "check_in", rooms: [{ room: "Kitchen", rating: 5 }] };
  return signBoth({ landlord, tenant: landlord }, await landlord.create("/inspections", fields));
};

const assignCheckIn = (landlord, tenant, checkIn) =>
  landlord.post(`/tenancies/${tenant.membership.tenancyId}/assign-check-in`, {
    inspectionId: checkIn.id,
  });

describe.each(STORES)("a check-in signed before the invitation, on %s", (store) => {
  const server = useServer(store);

  const checkInThenInvite = async () => {
    const { landlord, addUnit, addTenant } = await newRental(server);
    const unit = await addUnit("102");
    const checkIn = await createLockedCheckIn(landlord, unit);
    return { landlord, unit, checkIn, tenant: await addTenant(unit) };
  };

  test("names the tenant who signed it", async () => {
    const { landlord, addUnit } = await newRental(server);
    const fields = { unitId: (await addUnit("102")).id, kind: "check_in" };
    const { id, contentDigest } = await landlord.create("/inspections", fields);
    const signed = await landlord.create(`/inspections/${id}/sign`, {
      party: "tenant",
      signerName: "Tomás Rivera",
      signatureKey: await uploadPhoto(landlord),
      contentDigest,
    });
    expect(signed.tenantNames).toEqual(["Tomás Rivera"]);
  });

  test("is visible to the tenant only after the landlord assigns it", async () => {
    const { landlord, tenant, checkIn } = await checkInThenInvite();
    expect(await tenant.list("/inspections")).toEqual([]);
    await assignCheckIn(landlord, tenant, checkIn).expect(200);
    const { id, contentDigest, lockedAt } = checkIn;
    expect(await tenant.list("/inspections")).toMatchObject([{ id, contentDigest, lockedAt }]);
  });

  test("stays with the tenant after the tenancy ends", async () => {
    const { landlord, tenant, checkIn } = await checkInThenInvite();
    await assignCheckIn(landlord, tenant, checkIn).expect(200);
    await landlord.delete(`/memberships/${tenant.membership.id}`);
    expect(await tenant.list("/inspections")).toMatchObject([{ id: checkIn.id }]);
  });

  test("becomes the baseline of the check-out", async () => {
    const { landlord, tenant, unit, checkIn } = await checkInThenInvite();
    await assignCheckIn(landlord, tenant, checkIn).expect(200);
    const checkOut = await landlord.create("/inspections", { unitId: unit.id, kind: "check_out" });
    expect(checkOut.checkIn.id).toBe(checkIn.id);
  });

  test("can be assigned after an invitation to a mistyped address is withdrawn", async () => {
    const { landlord, addUnit, addTenant } = await newRental(server);
    const unit = await addUnit("102");
    const invitation = { ...tenantOf(unit), inviteEmail: newEmail() };
    const mistyped = await landlord.create("/memberships", invitation);
    const checkIn = await createLockedCheckIn(landlord, unit);
    await landlord.delete(`/memberships/${mistyped.id}`);
    const tenant = await addTenant(unit);
    await assignCheckIn(landlord, tenant, checkIn).expect(200);
    expect(await tenant.list("/inspections")).toMatchObject([{ id: checkIn.id }]);
  });

  test("cannot be assigned if a former tenant holds it", async () => {
    const { landlord, tenant, unit, addTenant } = await newRental(server);
    const checkIn = await createLockedCheckIn(landlord, unit);
    await landlord.delete(`/memberships/${tenant.membership.id}`);
    const { status, body } = await assignCheckIn(landlord, await addTenant(), checkIn);
    expect([status, body.code]).toEqual([409, "check_in_not_assignable"]);
  });
});
