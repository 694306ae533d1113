import { derivedId } from "@tendbook/domain/utils/ids.js";
import { everythingSyncedTo, newRental, signBoth, tenantOf } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

const homesOf = (account) => account.list(`/properties?ownerId=${account.user.id}`);

const invite = async (server, { landlord, unit }, fields) => {
  const account = await server.signIn();
  const membership = await landlord.create("/memberships", {
    ...tenantOf(unit),
    inviteEmail: account.user.email,
    ...fields,
  });
  return {
    ...account,
    membership,
    accept: () => account.create(`/memberships/${membership.id}/accept`),
  };
};

const remove = ({ landlord }, { membership }) => landlord.delete(`/memberships/${membership.id}`);

describe.each(STORES)("tenancies, on %s", (store) => {
  const server = useServer(store);

  test("accepting makes a renter one home of their own, which the landlord never hears of", async () => {
    const { landlord, tenant, addUnit } = await newRental(server);
    await landlord.admit(tenant, tenantOf(await addUnit("Garage")));
    const homes = await homesOf(tenant);
    expect(homes).toMatchObject([
      { name: "Maple Court · 101", address: "40 Maple Street", rented: true },
    ]);

    const item = await tenant.create("/items", {
      propertyId: homes[0].id,
      name: "Microwave",
      sharedWithTenant: true,
    });
    expect((await landlord.get(`/items/${item.id}`)).status).toBe(404);
    expect(await everythingSyncedTo(landlord)).not.toContain(homes[0].id);
  });

  test("the renter's home never takes the id of a property that exists", async () => {
    const rental = await newRental(server);
    const renter = await invite(server, rental);
    const id = derivedId("rented home", renter.membership.id);
    const existing = await rental.landlord.create("/properties", { id, name: "Mine" });
    await renter.accept();
    expect((await homesOf(renter))[0].id).not.toBe(id);
    expect(await rental.landlord.read(`/properties/${id}`)).toEqual(existing);
  });

  test("flatmates share a tenancy, which ends when the last of them goes", async () => {
    const rental = await newRental(server);
    const { landlord, tenant, addTenant } = rental;
    const flatmate = await addTenant();
    await remove(rental, tenant);
    expect(await flatmate.list("/tenancies")).toMatchObject([
      { id: tenant.membership.tenancyId, endDate: null },
    ]);
    await flatmate.delete(`/memberships/${flatmate.membership.id}`);
    expect(await landlord.list("/tenancies")).toMatchObject([{ endDate: expect.any(String) }]);
  });

  test.each(["after", "before"])(
    "a tenant invited %s the last one left sees nothing of them",
    async (when) => {
      const rental = await newRental(server);
      const { landlord, tenant, unit } = rental;
      await tenant.create("/problems", { unitId: unit.id, description: "Bedbugs" });
      await landlord.create("/inspections", {
        unitId: unit.id,
        kind: "check_out",
        tenantComments: "Bedbugs",
      });
      if (when === "after") await remove(rental, tenant);
      const next = await invite(server, rental);
      if (when === "before") await remove(rental, tenant);
      await next.accept();

      const seen = await everythingSyncedTo(next);
      expect(seen).toContain("Dishwasher");
      for (const trace of [
        "Bedbugs",
        tenant.user.email,
        tenant.user.id,
        tenant.membership.tenancyId,
      ]) {
        expect(seen).not.toContain(trace);
      }
    },
  );

  test("ending a tenancy removes all its people, and its dates can be corrected", async () => {
    const { landlord, addUnit, addTenant } = await newRental(server);
    const unit = await addUnit("102");
    const invited = await invite(server, { landlord, unit }, { startDate: "2025-03-01" });
    const tenant = await addTenant(unit);
    const path = `/tenancies/${tenant.membership.tenancyId}`;

    expect((await landlord.patch(path, { endDate: "2026-02-28" })).status).toBe(400);
    expect((await landlord.post(`${path}/end`, { endDate: "2025-02-28" })).status).toBe(400);
    await landlord.create(`${path}/end`, { endDate: "2026-02-27" });
    expect(await landlord.update(path, { endDate: "2026-02-28" })).toMatchObject({
      startDate: "2025-03-01",
      endDate: "2026-02-28",
    });
    expect((await landlord.patch(path, { endDate: null })).status).toBe(400);
    expect((await tenant.get(`/units/${unit.id}`)).status).toBe(403);
    await expect(invited.accept()).rejects.toThrow("invitation_closed");
  });

  describe("the mail at the end of a tenancy", () => {
    const endTenancy = ({ landlord, tenant }) =>
      landlord.create(`/tenancies/${tenant.membership.tenancyId}/end`);
    const listEndMails = async ({ user }, pattern = /has ended$/) => {
      await server.parts.worker.runBackgroundJobs();
      return server.parts.mailer.to(user.email).filter(({ subject }) => pattern.test(subject));
    };

    test("tells each tenant once what they keep", async () => {
      const rental = await newRental(server);
      const flatmate = await rental.addTenant();
      await endTenancy(rental);
      await endTenancy(rental);
      for (const tenant of [rental.tenant, flatmate]) {
        expect(await listEndMails(tenant)).toMatchObject([
          {
            subject: "Your tenancy at Maple Court · 101 has ended",
            text: expect.stringMatching(/your own items.*signed inspections/),
          },
        ]);
      }
    });

    test("is in the tenant's language", async () => {
      const rental = await newRental(server);
      await rental.tenant.update("/account", { language: "ar" });
      await endTenancy(rental);
      expect(await listEndMails(rental.tenant, /انتهى إيجارك/)).toHaveLength(1);
    });

    test("goes to a removed tenant, and not to their flatmate", async () => {
      const rental = await newRental(server);
      const flatmate = await rental.addTenant();
      await remove(rental, rental.tenant);
      expect(await listEndMails(rental.tenant)).toHaveLength(1);
      expect(await listEndMails(flatmate)).toEqual([]);
    });

    test("does not go to a tenant who leaves", async () => {
      const { tenant } = await newRental(server);
      await tenant.delete(`/memberships/${tenant.membership.id}`);
      expect(await listEndMails(tenant)).toEqual([]);
    });

    test("goes to the landlord when the tenant leaves", async () => {
      const { landlord, tenant } = await newRental(server);
      await tenant.delete(`/memberships/${tenant.membership.id}`);
      expect(await listEndMails(landlord, /has left/)).toMatchObject([
        { subject: `${tenant.user.email} has left Maple Court · 101` },
      ]);
    });

    test("does not go to an invitee", async () => {
      const rental = await newRental(server);
      const invitee = await invite(server, rental);
      await endTenancy(rental);
      expect(await listEndMails(invitee)).toEqual([]);
    });
  });

  test("invitations sent at once to a vacant unit make one tenancy", async () => {
    const { landlord, addUnit } = await newRental(server);
    const unit = await addUnit("102");
    await Promise.all(Array.from({ length: 5 }, () => invite(server, { landlord, unit })));
    expect(await landlord.list(`/tenancies?unitId=${unit.id}`)).toHaveLength(1);
  });

  test("nobody can be invited into a tenancy after its check-out is signed", async () => {
    const rental = await newRental(server);
    const { landlord, unit } = rental;
    const checkOut = await landlord.create("/inspections", { unitId: unit.id, kind: "check_out" });
    await signBoth(rental, checkOut);
    await expect(invite(server, rental)).rejects.toThrow("tenancy_checked_out");
  });

  test("someone invited before another tenant's check-out cannot join that tenancy", async () => {
    const rental = await newRental(server);
    const { landlord, unit, tenant } = rental;
    const nextTenant = await invite(server, rental);
    const checkOut = await landlord.create("/inspections", { unitId: unit.id, kind: "check_out" });

    expect((await signBoth(rental, checkOut)).tenantNames).toEqual([tenant.user.email]);
    await expect(nextTenant.accept()).rejects.toThrow("previous_tenancy_open");
  });

  test.each([
    [1, 200],
    [2, 409],
  ])(
    "after a check-out with %i open invitations, accepting one gives %i",
    async (count, status) => {
      const { landlord, addUnit } = await newRental(server);
      const unit = await addUnit("102");
      const [invitee] = await Promise.all(
        Array.from({ length: count }, () => invite(server, { landlord, unit })),
      );
      const checkOut = await landlord.create("/inspections", {
        unitId: unit.id,
        kind: "check_out",
      });
      await signBoth({ landlord, tenant: landlord }, checkOut);

      expect((await invitee.post(`/memberships/${invitee.membership.id}/accept`)).status).toBe(
        status,
      );
    },
  );

  test("a building with an open tenancy cannot be deleted", async () => {
    const landlord = await server.signIn();
    const { id } = await landlord.create("/properties", { name: "Court", kind: "rental" });
    const unit = await landlord.create("/units", { propertyId: id, label: "1" });
    await invite(server, { landlord, unit });

    expect((await landlord.delete(`/properties/${id}`)).body.code).toBe("building_occupied");
  });
});
