import { createFakePrinter } from "../../../test/support/fakePrinter.js";
import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres", { printer: createFakePrinter() });

const printWithRepairToNoItem = async (costs) => {
  const { landlord, tenant, building, unit } = await newRental(server);
  const { id, createdAt } = await tenant.create("/problems", {
    unitId: unit.id,
    description: "Draught",
  });
  const repair = { date: createdAt.slice(0, 10), summary: "Sealed the window", cost: "85" };
  await landlord.create(`/problems/${id}/resolve`, repair);
  await landlord.get(`/properties/${building.id}/handbook?costs=${costs}`).expect(200);
  return server.parts.printer.pages.at(-1);
};

test("a handbook with costs lists a repair to no item", async () => {
  expect(await printWithRepairToNoItem(true)).toMatch(/Sealed the window.*\$85\.00/s);
});

test("a handbook without costs has nothing of a problem", async () => {
  expect(await printWithRepairToNoItem(false)).not.toMatch(/Draught|Sealed|85\.00/);
});
