import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("memory");

/** Returns a rental whose tenant also has `role` on the whole building. */
const createRental = async (role) => {
  const rental = await newRental(server);
  const { landlord, tenant, building, addUnit } = rental;
  await landlord.admit(tenant, { scopeType: "property", scopeId: building.id, role });
  return { ...rental, otherUnit: await addUnit("102") };
};

const commentOnCheckIn = async ({ landlord, tenant }, unit) => {
  const { id } = await landlord.create("/inspections", { unitId: unit.id, kind: "check_in" });
  return tenant.push("editInspection", { id, tenantComments: "Agreed" });
};

const reportProblem = ({ tenant }, unit) =>
  tenant.push("reportProblem", { unitId: unit.id, description: "Damp" });

describe.each(["viewer", "maintainer"])("a tenant who is also a %s", (role) => {
  test("reports a problem in their own unit", async () => {
    const rental = await createRental(role);
    expect(await reportProblem(rental, rental.unit)).toMatchObject({ status: 200 });
  });

  test("cannot report a problem in another unit", async () => {
    const rental = await createRental(role);
    expect(await reportProblem(rental, rental.otherUnit)).toMatchObject({ code: "read_only" });
  });

  test("comments on their own inspection", async () => {
    const rental = await createRental(role);
    expect(await commentOnCheckIn(rental, rental.unit)).toMatchObject({ status: 200 });
  });
});

test("a tenant who is also a viewer cannot comment on another unit's inspection", async () => {
  const rental = await createRental("viewer");
  expect(await commentOnCheckIn(rental, rental.otherUnit)).toMatchObject({ code: "read_only" });
});
