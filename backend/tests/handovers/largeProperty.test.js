import { newId } from "@tendbook/domain/utils/ids.js";
import { countReads } from "../../../test/support/countReads.js";
import { buildFullBuilding } from "../../../test/support/fullBuilding.js";
import { offerHome } from "../../../test/support/handover.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("memory");

/** Counts the queries of accepting one item of a property whose items each have a task. */
const countAcceptanceQueries = async (size) => {
  const owner = await server.signIn();
  const home = await owner.create("/properties", { name: "Maple Court", kind: "rental" });
  const { commands } = buildFullBuilding(home.id, { ...size, vacantCount: size.unitCount });
  const operations = commands.map((command) => ({ ...command, id: newId(), editedAt: 0 }));
  await owner.create("/sync", { operations });
  const { buyer, path } = await offerHome(server, { owner, home, item: commands[0].input });
  return (await countReads(server, () => buyer.create(`${path}/accept`))).queries;
};

test("accepting takes as many queries among 30 items as among 3", async () => {
  const queryCount = await countAcceptanceQueries({ unitCount: 0, itemCount: 3 });
  expect(await countAcceptanceQueries({ unitCount: 0, itemCount: 30 })).toBe(queryCount);
});

test("accepting takes no query for each unit", async () => {
  const queryCount = await countAcceptanceQueries({ unitCount: 2, itemCount: 1 });
  expect(await countAcceptanceQueries({ unitCount: 60, itemCount: 1 })).toBeLessThan(
    queryCount + 10,
  );
});
