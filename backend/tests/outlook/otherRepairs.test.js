import { newRental } from "../../../test/support/rental.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

const FIRST_REPAIR = { provider: "Ace Glazing", notes: "Used clear silicone" };

const logRepairToNoItem = async () => {
  const { landlord, tenant, building, unit } = await newRental(server);
  const problem = await tenant.create("/problems", { unitId: unit.id, description: "Draught" });
  const resolve = (summary, cost, details) =>
    landlord.create(`/problems/${problem.id}/resolve`, {
      date: problem.createdAt.slice(0, 10),
      summary,
      cost,
      ...details,
    });
  const printHandbook = async (costs) => {
    await landlord.get(`/properties/${building.id}/handbook?costs=${costs}`).expect(200);
    return server.parts.printer.pages.at(-1);
  };
  await resolve("Sealed the window", "85", FIRST_REPAIR);
  return {
    resolve,
    printHandbook,
    reopen: () => landlord.create(`/problems/${problem.id}/reopen`),
  };
};

test("a handbook with costs lists a repair to no item", async () => {
  const { printHandbook } = await logRepairToNoItem();
  expect(await printHandbook(true)).toMatch(/Sealed the window.*\$85\.00/s);
});

test("a repair that did not help still counts once its problem is resolved again", async () => {
  const { resolve, reopen, printHandbook } = await logRepairToNoItem();
  await reopen();
  await resolve("New frame", "200");
  expect(await printHandbook(true)).toContain("$285.00");
});

test("a second repair leaves the first one's provider and notes", async () => {
  const { resolve, reopen } = await logRepairToNoItem();
  await reopen();
  expect(await resolve("New frame", "200", { provider: "Best Frames" })).toMatchObject({
    provider: "Best Frames",
    notes: null,
    earlierRepairs: [FIRST_REPAIR],
  });
});

test("a handbook without costs has nothing of a problem", async () => {
  const { printHandbook } = await logRepairToNoItem();
  expect(await printHandbook(false)).not.toMatch(/Draught|Sealed|85\.00/);
});
