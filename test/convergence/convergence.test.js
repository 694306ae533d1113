import { isDeepStrictEqual } from "node:util";
import { findVisible, readAs } from "@tendbook/backend/services/records/lists.js";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import fc from "fast-check";
import { newHousehold } from "../support/household.js";
import { useServer } from "../support/server.js";
import { buildWorld } from "../support/world.js";
import { EDITS, HOUSEHOLD_EDITS, ONLINE_ONLY_TABLES } from "./edits.js";
import { createHistoryArbitrary, playHistory } from "./histories.js";

const server = useServer();

/** Returns the rows, by table, that a device of `user` should hold. They are read from the tables. */
const loadServerRecords = (user) =>
  readAs(server.parts, user, async (ctx) => {
    const records = {};
    for (const table of listTables()) {
      records[table] = [];
      for (const row of await findVisible(ctx, table, {})) {
        if (!(await ENTITIES[table].isArchived?.(ctx.db, row))) records[table].push(row);
      }
    }
    return records;
  });

const expectConvergence = async (devices) => {
  for (const { user, view, unsent } of devices) {
    expect(unsent()).toEqual([]);
    for (const [table, rows] of Object.entries(await loadServerRecords(user))) {
      expect({ [table]: sortedBy(view.find(table), ({ id }) => id) }).toEqual({ [table]: rows });
    }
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

/** Returns one of every record, with a failed mail, and a partner who shares every workspace. */
const buildSharedWorld = async () => {
  const world = await buildWorld(server);
  const { account, home, building, business, membership } = world;
  const partner = await server.signIn();
  await account.admit(partner, {
    scopeType: "property",
    scopeIds: [home.id, building.id, world.rentedHome.id],
    role: "owner",
  });
  await account.admit(partner, { scopeType: "business", scopeId: business.id, role: "admin" });
  const { mailer, worker } = server.parts;
  await worker.runBackgroundJobs();
  mailer.refusal = "550 No such user";
  await account.create(`/memberships/${membership.id}/resend`);
  await worker.runBackgroundJobs();
  mailer.refusal = null;
  const [failedMail] = await server.rows("mails", { scope: home.scope, status: "failed" });
  return { ...world, partner, failedMail };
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
      const { items, serviceRecords } = await loadServerRecords(world.account.user);
      const ids = [...items, ...serviceRecords].flatMap(({ id, photoKeys = [] }) => [
        id,
        ...photoKeys,
      ]);
      expect(ids).toEqual(expect.arrayContaining(createdIds));
      expect(ids).toHaveLength(createdIds.length + 2);
    }));

  test("when they edit every table", () =>
    checkHistories(createHistoryArbitrary(EDITS, 30), 3, async (history) => {
      const world = await buildSharedWorld();
      const before = await loadServerRecords(world.account.user);
      const { devices, createdIds } = await playHistory(server, {
        world,
        editsByTable: EDITS,
        history,
      });

      await expectConvergence(devices);
      const after = await loadServerRecords(world.account.user);
      expect(createdIds.filter((id) => !JSON.stringify(after).includes(id))).toEqual([]);
      const isUnchanged = (table) => isDeepStrictEqual(before[table], after[table]);
      expect(Object.keys(EDITS).filter(isUnchanged)).toEqual([]);
    }));
});
