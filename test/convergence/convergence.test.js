import { isDeepStrictEqual } from "node:util";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import fc from "fast-check";
import { newHousehold } from "../support/household.js";
import { useServer } from "../support/server.js";
import { EDITS, HOUSEHOLD_EDITS, ONLINE_ONLY_TABLES } from "./edits.js";
import { createHistoryArbitrary, playHistory } from "./histories.js";
import { buildSharedWorld, loadServerRecords, readDeviceRecords } from "./records.js";

const server = useServer();

const expectConvergence = async (devices) => {
  for (const device of devices) {
    expect(device.unsent()).toEqual([]);
    expect(readDeviceRecords(device)).toEqual(await loadServerRecords(server, device.user));
  }
};

const checkHistories = (arbitrary, numRuns, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 20270107, numRuns, endOnFailure: true });

const buildHousehold = async () => {
  const { owner, home, item, addCoOwner } = await newHousehold(server);
  await owner.create("/tasks", { itemId: item.id, title: "Replace filter", intervalDays: 90 });
  await owner.create("/service-records", {
    itemId: item.id,
    date: "2027-01-07",
    summary: "Installed",
  });
  return { account: owner, partner: await addCoOwner(), home };
};

test("every table has an edit in edits.js, or is listed there as online only", () => {
  expect([...Object.keys(EDITS), ...ONLINE_ONLY_TABLES].sort()).toEqual(listTables().sort());
});

test("no command is about a table that is listed as online only", () => {
  const tables = [...COMMANDS.values()].map(({ table }) => table);
  expect(ONLINE_ONLY_TABLES.filter((table) => tables.includes(table))).toEqual([]);
});

describe("three devices converge through offline spells, lost replies, restarts and wrong clocks", () => {
  test("when they edit the same few rows", () =>
    checkHistories(createHistoryArbitrary(HOUSEHOLD_EDITS, 16), 10, async (history) => {
      const world = await buildHousehold();
      const { devices, createdIds } = await playHistory(server, {
        world,
        editsByTable: HOUSEHOLD_EDITS,
        history,
      });

      await expectConvergence(devices);
      const { items, serviceRecords } = await loadServerRecords(server, world.account.user);
      const ids = [...items, ...serviceRecords].flatMap(({ id, photoKeys = [] }) => [
        id,
        ...photoKeys,
      ]);
      expect(ids).toEqual(expect.arrayContaining(createdIds));
      expect(ids).toHaveLength(createdIds.length + 2);
    }));

  test("when they edit every table", () =>
    checkHistories(createHistoryArbitrary(EDITS, 30), 3, async (history) => {
      const world = await buildSharedWorld(server);
      const before = await loadServerRecords(server, world.account.user);
      const { devices, createdIds } = await playHistory(server, {
        world,
        editsByTable: EDITS,
        history,
      });

      await expectConvergence(devices);
      const after = await loadServerRecords(server, world.account.user);
      expect(createdIds.filter((id) => !JSON.stringify(after).includes(id))).toEqual([]);
      const isUnchanged = (table) => isDeepStrictEqual(before[table], after[table]);
      expect(Object.keys(EDITS).filter(isUnchanged)).toEqual([]);
    }));
});
