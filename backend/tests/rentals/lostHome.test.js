import { deleteAccount } from "../../../test/support/deletion.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";
import { createVacantUnit } from "../../../test/support/tenancy.js";

const server = useServer("postgres");

/** A tenant whose tenancy shows in the home that they co-own. */
const createCoOwningTenant = async () => {
  const household = await newHousehold(server);
  const tenant = await household.addCoOwner();
  await (await createVacantUnit(server)).admitTenant({}, tenant);
  return { ...household, tenant, membershipPath: `/memberships/${tenant.membership.id}` };
};

test.each([
  ["is handed over", (household) => sellHome(server, household)],
  [
    "becomes a rental",
    ({ owner, home }) => owner.update(`/properties/${home.id}`, { kind: "rental" }),
  ],
  ["is left", ({ tenant, membershipPath }) => tenant.delete(membershipPath)],
  [
    "is only viewed",
    ({ owner, membershipPath }) => owner.update(membershipPath, { role: "viewer" }),
  ],
  [
    "is deleted by its other owner",
    async ({ owner, home, item }) => {
      await owner.delete(`/items/${item.id}`);
      await owner.create(`/items/${item.id}/purge`);
      await owner.delete(`/properties/${home.id}`);
    },
  ],
])("a tenant whose home %s gets a new one for their tenancy", async (_, loseHome) => {
  const household = await createCoOwningTenant();
  await loseHome(household);
  const { tenant } = household;
  expect(await tenant.list(`/properties?ownerId=${tenant.user.id}`)).toMatchObject([
    { name: "Maple Court · 101", kind: "home", rented: true },
  ]);
});

test("a co-owning tenant who deletes their account leaves no new home behind", async () => {
  const { tenant } = await createCoOwningTenant();
  const expectedCount = (await server.rows("properties")).length;
  await deleteAccount(server, tenant);
  expect(await server.rows("properties")).toHaveLength(expectedCount);
});
