import { uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import {
  createVacantUnit,
  HTML_PRINTER,
  listInspectionIds,
  listMailedInspectionIds,
} from "../../../test/support/tenancy.js";

describe.each(STORES)("a check-in made under another tenancy, on %s", (store) => {
  const server = useServer(store, { printer: HTML_PRINTER });
  let rental;
  beforeEach(async () => {
    rental = await createVacantUnit(server);
  });

  const assignCheckIn = ({ tenant, checkIn }) =>
    rental.landlord.post(`/tenancies/${tenant.tenancyId}/assign-check-in`, {
      inspectionId: checkIn.id,
    });

  const checkInThenInviteApart = async () => ({
    checkIn: await rental.holdInspection("check_in"),
    tenant: await rental.admitTenant({ tenancyId: null }),
  });

  test("names the tenant who signed it", async () => {
    const { landlord } = rental;
    const { id, contentDigest } = await rental.startInspection("check_in");
    const signed = await landlord.create(`/inspections/${id}/sign`, {
      party: "tenant",
      signerName: "Tomás Rivera",
      signatureKey: await uploadPhoto(landlord),
      contentDigest,
    });
    expect(signed.tenantNames).toEqual(["Tomás Rivera"]);
  });

  test("is visible to the tenant only after the landlord assigns it", async () => {
    const { tenant, checkIn } = await checkInThenInviteApart();
    expect(await tenant.list("/inspections")).toEqual([]);
    await assignCheckIn({ tenant, checkIn }).expect(200);
    const { id, contentDigest, lockedAt } = checkIn;
    expect(await tenant.list("/inspections")).toMatchObject([{ id, contentDigest, lockedAt }]);
  });

  test("stays with the tenant after the tenancy ends", async () => {
    const { tenant, checkIn } = await checkInThenInviteApart();
    await assignCheckIn({ tenant, checkIn }).expect(200);
    await rental.endTenancy(tenant);
    expect(await listInspectionIds(tenant)).toEqual([checkIn.id]);
  });

  test("becomes the baseline of the check-out", async () => {
    const { tenant, checkIn } = await checkInThenInviteApart();
    await assignCheckIn({ tenant, checkIn }).expect(200);
    expect((await rental.startInspection("check_out")).checkIn.id).toBe(checkIn.id);
  });

  test("is mailed once, though it is assigned twice", async () => {
    const { tenant, checkIn } = await checkInThenInviteApart();
    await assignCheckIn({ tenant, checkIn }).expect(200);
    await assignCheckIn({ tenant, checkIn }).expect(200);
    expect(await listMailedInspectionIds(server, tenant)).toEqual([checkIn.id]);
  });

  test("can be assigned to a tenant who left and was invited again", async () => {
    const leaver = await rental.admitTenant();
    const checkIn = await rental.holdInspection("check_in");
    await leaver.leave();
    const tenant = await rental.admitTenant({}, leaver);
    await assignCheckIn({ tenant, checkIn }).expect(200);
    expect(await rental.startInspection("check_out")).toMatchObject({
      tenancyId: tenant.tenancyId,
      checkIn: { id: checkIn.id },
    });
  });

  test.each(["startInspection", "holdInspection"])(
    "cannot be assigned after %s for a former tenant",
    async (step) => {
      const former = await rental.admitTenant();
      const checkIn = await rental[step]("check_in");
      await rental.endTenancy(former);
      const { status, body } = await assignCheckIn({ tenant: await rental.admitTenant(), checkIn });
      expect([status, body.code]).toEqual([409, "check_in_not_assignable"]);
    },
  );
});
