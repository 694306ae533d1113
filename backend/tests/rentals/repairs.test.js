import { plusDays } from "@tendbook/domain/utils/dates.js";
import { everythingSyncedTo, newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("a problem's repair, on %s", (store) => {
  const server = useServer(store);

  const reportProblem = async () => {
    const rental = await newRental(server);
    const { landlord, tenant, unit, shared } = rental;
    const fields = { unitId: unit.id, itemId: shared.id, description: "It leaks" };
    const { id, createdAt } = await tenant.create("/problems", fields);
    const path = `/problems/${id}`;
    const date = createdAt.slice(0, 10);
    const resolve = (repair) =>
      landlord.create(`${path}/resolve`, { date, summary: "New pump", ...repair });
    return { ...rental, path, date, resolve };
  };

  const resolveProblem = async () => {
    const reported = await reportProblem();
    const { serviceRecordId } = await reported.resolve();
    return { ...reported, entryPath: `/service-records/${serviceRecordId}` };
  };

  test("an edit to its date and summary reaches the tenant", async () => {
    const { landlord, tenant, path, entryPath, date } = await resolveProblem();
    await landlord.update(entryPath, { summary: "New hose", date: plusDays(date, 1) });
    expect(await tenant.read(path)).toMatchObject({
      resolution: "New hose",
      resolvedDate: plusDays(date, 1),
    });
  });

  test.each([
    [undefined, "Repair"],
    [[{ field: "summary", shown: true }], "Hose, 45 paid"],
    [[{ field: "summary", shown: true, rewording: "Hose" }], "Hose"],
  ])("an edited summary with the decisions %j reads %j", async (disclosures, expected) => {
    const { landlord, tenant, path, entryPath } = await resolveProblem();
    await landlord.update(entryPath, { summary: "Hose, 45 paid", disclosures });
    expect((await tenant.read(path)).resolution).toBe(expected);
  });

  test("deleting it reopens the problem", async () => {
    const { landlord, tenant, path, entryPath } = await resolveProblem();
    await landlord.delete(entryPath);
    expect(await tenant.read(path)).toMatchObject({ status: "open", resolution: null });
  });

  test("restoring it resolves the problem again", async () => {
    const { landlord, tenant, path, entryPath } = await resolveProblem();
    await landlord.delete(entryPath);
    const [trashed] = await landlord.list("/trashed-records");
    await landlord.create(`/trashed-records/${trashed.id}/restore`);
    expect(await tenant.read(path)).toMatchObject({ status: "resolved", resolution: "New pump" });
  });

  test("it stays in the item's history when the landlord reopens the problem", async () => {
    const { landlord, path, entryPath } = await resolveProblem();
    expect(await landlord.create(`${path}/reopen`)).toMatchObject({ status: "open" });
    expect((await landlord.get(entryPath)).status).toBe(200);
  });

  test("it is not logged on a deleted item", async () => {
    const { landlord, shared, resolve } = await reportProblem();
    await landlord.delete(`/items/${shared.id}`);
    await expect(resolve()).rejects.toThrow("replaced or deleted");
  });

  test("it is logged on a replaced item only by choice", async () => {
    const { landlord, shared, resolve } = await reportProblem();
    await landlord.create(`/items/${shared.id}/replace`, { name: "New dishwasher" });
    await expect(resolve()).rejects.toThrow("replaced or deleted");
    expect(await resolve({ itemId: shared.id })).toMatchObject({ status: "resolved" });
  });

  test("with no item, its cost is kept on the problem and from the tenant", async () => {
    const { tenant, resolve } = await reportProblem();
    const details = { cost: "187.45", provider: "Quick Plaster" };
    expect(await resolve({ ...details, itemId: null })).toMatchObject({
      ...details,
      currency: "USD",
      serviceRecordId: null,
    });
    expect(await everythingSyncedTo(tenant)).not.toMatch(/187\.45|Quick Plaster/);
  });

  test("it cannot be dated before the report", async () => {
    const { date, resolve } = await reportProblem();
    await expect(resolve({ date: plusDays(date, -1) })).rejects.toThrow("dated before");
  });
});
