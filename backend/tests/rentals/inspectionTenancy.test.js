import { DAY } from "@tendbook/domain/utils/dates.js";
import { newEmail } from "../../../test/support/account.js";
import { uploadPhoto } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import {
  createVacantUnit,
  HTML_PRINTER,
  listInspectionIds,
  listMailedInspectionIds,
} from "../../../test/support/tenancy.js";

describe.each(STORES)("an inspection's tenancy, on %s", (store) => {
  const server = useServer(store, { printer: HTML_PRINTER });
  let rental;
  beforeEach(async () => {
    rental = await createVacantUnit(server);
  });

  const moveIn = async () => {
    const tenant = await rental.admitTenant();
    return { ...tenant, checkIn: await rental.holdInspection("check_in") };
  };

  test("a check-in starts a named tenancy without an invitation", async () => {
    const checkIn = await rental.startInspection("check_in", { tenantName: "Bea" });
    expect(checkIn.tenantNames).toEqual(["Bea"]);
    expect(await rental.landlord.list("/tenancies")).toMatchObject([
      { id: checkIn.tenancyId, name: "Bea", endDate: null },
    ]);
  });

  test("a check-out held after the next tenant has joined goes to the former tenant alone", async () => {
    const former = await moveIn();
    await rental.endTenancy(former);
    const next = await rental.admitTenant();
    const checkOut = await rental.holdInspection("check_out");

    expect(checkOut).toMatchObject({
      tenantNames: [former.user.email],
      checkIn: { id: former.checkIn.id },
    });
    expect(await listInspectionIds(former)).toContain(checkOut.id);
    expect(await listMailedInspectionIds(server, former)).toContain(checkOut.id);
    expect(await listInspectionIds(next)).toEqual([]);
    expect(await listMailedInspectionIds(server, next)).toEqual([]);
  });

  test("the landlord sees that a tenant's copy could not be mailed", async () => {
    const tenant = await rental.admitTenant();
    server.parts.mailer.refusal = "550 No such mailbox";
    const { id } = await rental.holdInspection("check_in");
    expect(await listMailedInspectionIds(server, tenant)).toEqual([]);
    const query = `inspectionId=${id}&recipientId=${tenant.user.id}`;
    expect(await rental.landlord.list(`/mails?${query}`)).toMatchObject([{ status: "failed" }]);
  });

  test.each([false, true])(
    "a check-in after a signed check-out is the next tenant's (former tenancy named: %s)",
    async (isNamed) => {
      const former = await moveIn();
      const { tenancyId } = await rental.holdInspection("check_out");
      const checkIn = await rental.holdInspection("check_in", isNamed ? { tenancyId } : {});
      await rental.endTenancy(former);

      expect(await listInspectionIds(await rental.admitTenant())).toEqual([checkIn.id]);
      expect(await listInspectionIds(former)).not.toContain(checkIn.id);
    },
  );

  test.each([{}, { tenancyId: null }])(
    "the second of two uninvited tenants is compared with their own check-in, given %j",
    async (fields) => {
      const { landlord } = rental;
      await rental.holdInspection("check_in", fields);
      const tenantSig = await uploadPhoto(landlord);
      const checkIn = await rental.startInspection("check_in", { ...fields, tenantSig });
      expect((await rental.startInspection("check_out", fields)).checkIn.id).toBe(checkIn.id);
    },
  );

  test("a check-out that could be either of two tenants' is refused", async () => {
    await rental.endTenancy(await moveIn());
    await moveIn();
    await expect(rental.startInspection("check_out")).rejects.toThrow("tenancy_ambiguous");
  });

  test("a tenancy that ended long ago is not meant by a check-out", async () => {
    const former = await rental.admitTenant({ startDate: "2020-01-01" });
    await rental.holdInspection("check_in");
    await rental.landlord.create(`/tenancies/${former.tenancyId}/end`, { endDate: "2021-01-01" });
    const { tenancyId } = await rental.admitTenant();
    expect(await rental.startInspection("check_out")).toMatchObject({ tenancyId });
  });

  test("a check-in during a tenant's check-out must name its tenancy", async () => {
    await moveIn();
    await rental.startInspection("check_out");
    await expect(rental.startInspection("check_in")).rejects.toThrow("tenancy_ambiguous");
  });

  test("an invitation that could be to either of two tenancies is refused", async () => {
    await moveIn();
    await rental.startInspection("check_in", { tenantName: "Bea" });
    await expect(rental.inviteAddress(newEmail())).rejects.toThrow("tenancy_ambiguous");
  });

  test("the next tenant can be invited to a tenancy of their own before the last has left", async () => {
    await moveIn();
    expect(await listInspectionIds(await rental.admitTenant({ tenancyId: null }))).toEqual([]);
  });

  test("nobody can be invited to a tenancy that has ended", async () => {
    const { tenancyId } = await moveIn();
    await rental.endTenancy({ tenancyId });
    await expect(rental.inviteAddress(newEmail(), { tenancyId })).rejects.toThrow("tenancy_ended");
  });

  test("an invitation long after an uninvited tenant's check-in starts another tenancy", async () => {
    await rental.holdInspection("check_in");
    server.parts.clock.advance(40 * DAY);
    expect(await listInspectionIds(await rental.admitTenant())).toEqual([]);
  });

  test("an uninvited tenant's tenancy ends with its check-out", async () => {
    await rental.holdInspection("check_in", { tenantName: "Bea" });
    const { date } = await rental.holdInspection("check_out");
    expect(await rental.landlord.list("/tenancies")).toMatchObject([{ endDate: date }]);
  });

  test("deleting a draft check-in removes the tenancy that it started", async () => {
    const { id } = await rental.startInspection("check_in", { tenantName: "Bea" });
    await rental.landlord.delete(`/inspections/${id}`);
    expect(await rental.landlord.list("/tenancies")).toEqual([]);
  });

  test("a unit with only a draft check-in can be deleted", async () => {
    await rental.startInspection("check_in");
    expect((await rental.landlord.delete(`/units/${rental.unit.id}`)).status).toBe(204);
  });

  test("a draft takes its tenancy's corrected name", async () => {
    const { id, tenancyId } = await rental.startInspection("check_in", { tenantName: "Bae" });
    await rental.landlord.update(`/tenancies/${tenancyId}`, { name: "Bea" });
    expect((await rental.landlord.read(`/inspections/${id}`)).tenantNames).toEqual(["Bea"]);
  });

  describe.each(["startInspection", "holdInspection"])(
    "after %s for a mistyped address",
    (step) => {
      const CORRECTIONS = {
        corrected: ({ id }, inviteEmail) =>
          rental.landlord.create(`/memberships/${id}/correct`, { inviteEmail }),
        "withdrawn and sent again": async ({ id }, inviteEmail) => {
          await rental.landlord.delete(`/memberships/${id}`);
          return rental.inviteAddress(inviteEmail);
        },
      };

      test.each(Object.keys(CORRECTIONS))(
        "the check-in follows an invitation that is %s",
        async (name) => {
          const mistyped = await rental.inviteAddress(newEmail());
          const { id } = await rental[step]("check_in");
          const tenant = await server.signIn();
          const invitation = await CORRECTIONS[name](mistyped, tenant.user.email);
          const expected = [{ id, tenantNames: [tenant.user.email] }];
          expect(await rental.landlord.list("/inspections")).toMatchObject(expected);
          await tenant.create(`/memberships/${invitation.id}/accept`);
          expect(await tenant.list("/inspections")).toMatchObject(expected);
        },
      );
    },
  );
});
