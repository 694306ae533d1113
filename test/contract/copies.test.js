import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import { COPIES } from "@tendbook/domain/schema/destinations.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { findAll } from "@tendbook/domain/store/queries.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useServer } from "../support/server.js";
import { COPIERS } from "./copiers.js";
import { listDeclaredFields, listDeclaredRows, pickFields } from "./declarations.js";
import { createFilledHome, listRows } from "./filledRecords.js";

/** The fields to which a copy gives values of its own. Its area's tests check those values. */
const ASSIGNED_FIELDS = {
  restore: {
    properties: ["ownerId"],
    items: ["deletedAt"],
    tenancies: ["endDate"],
    memberships: ["scopeType", "role", "status"],
    inspections: ["contentDigest"],
    jobs: ["technicianId", "furtherVisits"],
    problems: ["reportedBy", "status"],
    serviceRequests: ["submission"],
  },
  handover: { properties: ["ownerId"] },
  move: {},
  unitCopy: { items: ["propertyId", "unitId", "createdBy"], tasks: ["firstDueDate"] },
  replacement: { items: ["installDate", "createdBy"], tasks: ["firstDueDate", "nextDueDate"] },
  delivery: {
    items: ["propertyId", "createdBy"],
    warranties: ["itemId"],
    tasks: ["itemId", "firstDueDate", "move"],
  },
};

/** All that a restore leaves out of a home, in alphabetical order. */
const NOT_RESTORED = [
  "contacts.firmId",
  "handovers",
  "inspections.keeperIds",
  "inspections.supersededSignature",
  "items.createdBy",
  "mails",
  "memberships.invitationId",
  "memberships.invitedBy",
  "memberships.invitedByName",
  "memberships.readOnly",
  "memberships.userId",
  "problems.assigneeId",
  "publicLinks",
  "serviceRecords.createdBy",
  "serviceRequests.businessId",
  "serviceRequests.createdBy",
  "serviceRequests.jobId",
  "tasks.assigneeId",
  "trashedRecords",
];

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = useServer();

const loadRecords = (where) =>
  server.parts.store.read((tx) =>
    findAll(tx, Object.fromEntries(listTables().map((table) => [table, where]))),
  );

/** Returns a function that replaces each id in a value by its table, if that row is in `scope`. */
const createIdReplacer = async (scope) => {
  const tables = new Map(
    listRows(await loadRecords({ scope })).map(({ table, row }) => [row.id, table]),
  );
  const describeId = (id) => `an id of ${tables.get(id) ?? "a file or another scope"}`;
  return (value) => JSON.parse(JSON.stringify(value).replace(UUID, describeId));
};

/** True for a new row that copies none: a founder's membership, or what a report says of its job or firm. */
const isOriginal = (destination, table, row) =>
  ["owner", "admin"].includes(row.role) ||
  (destination === "delivery" && (row.jobId || table === "contacts"));

/** Makes one copy, and returns its `actual` rows and the `expected` ones, by table. */
const makeCopy = async (options) => {
  const { destination, extras } = options;
  const { records, copy } = await COPIERS[destination](server, await server.signIn(), options);
  const replaceSourceIds = await createIdReplacer(records.items[0].scope);
  const earlierIds = new Set(listRows(await loadRecords({})).map(({ row }) => row.id));
  const { scope } = await copy();
  const replaceCopyIds = await createIdReplacer(scope);

  const actual = {};
  const expected = {};
  for (const [table, rows] of Object.entries(await loadRecords({ scope }))) {
    const { fields } = ENTITIES[table];
    const declaredNames = listDeclaredFields(table, destination, extras);
    const isAssigned = (name) =>
      ASSIGNED_FIELDS[destination][table]?.includes(name) ||
      (name === "createdAt" && !declaredNames.includes(name));
    const names = Object.keys(fields).filter((name) => !isAssigned(name));
    const defaults = Object.fromEntries(names.map((name) => [name, fields[name].default ?? null]));

    actual[table] = rows
      .filter((row) => !earlierIds.has(row.id) && !isOriginal(destination, table, row))
      .map((row) => replaceCopyIds(pickFields(row, names)));
    expected[table] = listDeclaredRows(records, table, destination, extras).map((row) =>
      replaceSourceIds(pickFields({ ...defaults, ...pickFields(row, declaredNames) }, names)),
    );
  }
  return { actual, expected };
};

/** A copy has new ids, so its rows are put in the order of their other values. */
const sortRows = (rows) =>
  sortedBy(rows, (row) =>
    JSON.stringify(Object.values(row).filter((value) => typeof value !== "object")),
  );

test("every kind of copy has a copier in copiers.js", () => {
  expect(Object.keys(COPIERS)).toEqual(COPIES);
});

test("a restore has every table and field of a home, apart from NOT_RESTORED", async () => {
  const records = await createFilledHome(server, await server.signIn());
  const tables = Object.keys(records).filter(
    (table) => records[table][0].scope === records.items[0].scope,
  );
  const omissions = tables.flatMap((table) => {
    if (!ENTITIES[table].policies.restore) return table;
    const names = [
      ...listDeclaredFields(table, "restore"),
      ...(ASSIGNED_FIELDS.restore[table] ?? []),
    ];
    return Object.keys(ENTITIES[table].fields)
      .filter((name) => !names.includes(name))
      .map((name) => `${table}.${name}`);
  });
  expect(omissions.sort()).toEqual(NOT_RESTORED);
});

test.each([
  ...COPIES.filter((destination) => destination !== "handover").map((destination) => ({
    destination,
  })),
  { destination: "restore", source: "firm" },
  { destination: "handover", extras: [] },
  { destination: "handover", extras: EXTRAS },
])("%j copies exactly the declared fields, apart from ASSIGNED_FIELDS", async (options) => {
  const { actual, expected } = await makeCopy(options);
  expect(actual.items).not.toEqual([]);
  for (const table of listTables()) {
    expect({ [table]: sortRows(actual[table]) }).toEqual({ [table]: sortRows(expected[table]) });
  }
});
