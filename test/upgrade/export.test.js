import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { exportOf, restoreTo, sha256, unzip } from "../support/exports.js";
import { useServer } from "../support/server.js";
import { readFixture } from "./version1.js";

/** The rows of the owner's home, building and firm. */
const EXPECTED_COUNTS = {
  properties: 3,
  units: 2,
  items: 8,
  documents: 3,
  warranties: 1,
  tasks: 2,
  serviceRecords: 6,
  tenancies: 2,
  inspections: 2,
  problems: 2,
  businesses: 1,
  customers: 2,
  jobs: 3,
  jobSignatures: 2,
  invoices: 2,
};

/** A restore ends open tenancies, starts the trash's 30 days anew, and brings no team along. */
const RESET_FIELDS = ["tenancies.endDate", "items.deletedAt", "jobs.technicianId"];

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = useServer("postgres");
let originalEntries;
let restored;

beforeAll(async () => {
  const account = await server.signIn();
  await restoreTo(account, readFixture("export.zip")).expect(200);
  originalEntries = await unzip(readFixture("export.zip"));
  restored = await exportOf(account);
});

/** Returns the values of `row` that a restore keeps. It gives every row and file a new id. */
const selectComparableValues = (table, row) => {
  const isKept = ([field, value]) =>
    value !== null &&
    ENTITIES[table].policies.restore.fieldNames.includes(field) &&
    !RESET_FIELDS.includes(`${table}.${field}`);
  const values = Object.fromEntries(Object.entries(row).filter(isKept));
  return JSON.parse(JSON.stringify(values).replace(UUID, "id"));
};

test.each(Object.entries(EXPECTED_COUNTS))("a version 1 export restores its %s", (table, count) => {
  const originalRows = JSON.parse(originalEntries[`json/${table}.json`]);
  expect(restored.rows(table)).toHaveLength(count);
  for (const row of restored.rows(table)) {
    const original = originalRows.find(({ createdAt }) => createdAt === row.createdAt);
    expect(selectComparableValues(table, row)).toMatchObject(
      selectComparableValues(table, original),
    );
  }
});

test("a version 1 export restores its files unchanged", () => {
  const originalFiles = JSON.parse(originalEntries["json/files.json"]);
  const listDigests = (files, entries) => files.map(({ path }) => sha256(entries[path])).sort();
  expect(originalFiles).toHaveLength(11);
  expect(listDigests(restored.rows("files"), restored.entries)).toEqual(
    listDigests(originalFiles, originalEntries),
  );
});
