import { findTenancyRows } from "@tendbook/domain/access/guests.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { countReads } from "../../../test/support/countReads.js";
import { buildFullBuilding } from "../../../test/support/fullBuilding.js";
import { tenantOf } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("memory");

const admitTenant = async (unitCount) => {
  const [landlord, tenant] = [await server.signIn(), await server.signIn()];
  const { id } = await landlord.create("/properties", { name: "Maple Court", kind: "rental" });
  const building = buildFullBuilding(id, { unitCount, vacantCount: 1, itemCount: 1 });
  const operations = building.commands.map((command) => ({ ...command, id: newId(), editedAt: 0 }));
  await landlord.create("/sync", { operations });
  const invitation = tenantOf({ id: building.vacantUnitIds[0] });
  const counts = await countReads(server, () => landlord.admit(tenant, invitation));
  return { ...counts, taskCount: (await tenant.list("/tasks")).length };
};

test("admitting a tenant reads as much among 20 units as among 2", async () => {
  const small = await admitTenant(2);
  expect(small.rows).toBeGreaterThan(0);
  expect(await admitTenant(20)).toEqual({ ...small, taskCount: 2 });
});

test("a tenancy's rows are sought in every table that has a tenancy filter", async () => {
  const records = await findTenancyRows({ find: () => [] }, []);
  const tables = listTables(({ getTenancyFilter }) => getTenancyFilter);
  expect([...Object.keys(records), "tenancies"].sort()).toEqual(tables.sort());
});
