import { newRental } from "../../test/support/rental.js";
import { STORES, useServer } from "../../test/support/server.js";

const namesOf = (rows) => rows.map(({ name }) => name).sort();

describe.each(STORES)("what a tenant sees, on %s", (store) => {
  const server = useServer(store);

  test("only the shared item, and it is read-only", async () => {
    const { tenant, building, shared, unshared } = await newRental(server);
    expect(namesOf(await tenant.list("/items"))).toEqual(["Dishwasher"]);
    expect(namesOf(await tenant.list(`/items?propertyId=${building.id}`))).toEqual(["Dishwasher"]);
    expect((await tenant.get(`/items/${unshared.id}`)).status).toBe(404);
    expect((await tenant.patch(`/items/${shared.id}`, { name: "Mine" })).status).toBe(409);
    expect((await tenant.delete(`/items/${shared.id}`)).status).toBe(409);
  });
});
