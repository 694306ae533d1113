import { deleteAccount } from "../../../test/support/deletion.js";
import { sellHome } from "../../../test/support/handover.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { createVacantUnit } from "../../../test/support/tenancy.js";

const listHomes = (account) => account.list(`/properties?ownerId=${account.user.id}`);

describe.each(STORES)("a renter's own home, on %s", (store) => {
  const server = useServer(store);

  const rentFirstUnit = async () => {
    const { admitTenant } = await createVacantUnit(server, { address: "40 Maple Street" });
    const tenant = await admitTenant();
    const [home] = await listHomes(tenant);
    return { tenant, path: `/properties/${home.id}` };
  };
  const rentSecondUnit = async (tenant) => {
    const building = { name: "Birch House", address: "7 Birch Lane" };
    await (await createVacantUnit(server, building)).admitTenant({}, tenant);
  };

  test.each(["before", "after"])(
    "follows a tenant who leaves %s accepting another building",
    async (when) => {
      const { tenant } = await rentFirstUnit();
      if (when === "before") await tenant.leave();
      await rentSecondUnit(tenant);
      if (when === "after") await tenant.leave();
      expect(await listHomes(tenant)).toMatchObject([
        { name: "Birch House · 101", address: "7 Birch Lane" },
      ]);
    },
  );

  test("keeps a name that the tenant gave it", async () => {
    const { tenant, path } = await rentFirstUnit();
    await tenant.update(path, { name: "My flat" });
    await tenant.leave();
    await rentSecondUnit(tenant);
    expect(await listHomes(tenant)).toMatchObject([{ name: "My flat", address: "7 Birch Lane" }]);
  });

  test("stays the user's `tenancyHomeId` after the tenancy has ended", async () => {
    const { tenant, path } = await rentFirstUnit();
    await tenant.leave();
    const home = await tenant.read(path);
    expect(await tenant.read("/account")).toMatchObject({ tenancyHomeId: home.id });
  });

  describe("when the building changes hands", () => {
    const sellBuilding = async ({ landlord, building }) => {
      const item = await landlord.create("/items", { propertyId: building.id, name: "Boiler" });
      await sellHome(server, { owner: landlord, home: building, item });
    };

    test.each([
      ["a sale", sellBuilding],
      ["its landlord's departure", ({ landlord }) => deleteAccount(server, landlord)],
    ])("is no longer the `tenancyHomeId` of a tenant who stays after %s", async (cause, end) => {
      const rental = await createVacantUnit(server);
      const tenant = await rental.admitTenant();
      await end(rental);
      expect(await tenant.read("/account")).toMatchObject({ tenancyHomeId: null });
    });

    test("stays the `tenancyHomeId` of a tenant who has checked out", async () => {
      const rental = await createVacantUnit(server);
      const tenant = await rental.admitTenant();
      await rental.holdInspection("check_out");
      await sellBuilding(rental);
      const [home] = await listHomes(tenant);
      expect(await tenant.read("/account")).toMatchObject({ tenancyHomeId: home.id });
    });
  });

  test("can be deleted only once the tenancy has ended", async () => {
    const { tenant, path } = await rentFirstUnit();
    expect((await tenant.delete(path)).body.code).toBe("home_rented");
    await tenant.leave();
    expect((await tenant.delete(path)).status).toBe(204);
  });
});
