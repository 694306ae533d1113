import { listTables } from "@tendbook/domain/schema/registry.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { dumpDatabase } from "../support/dumpDatabase.js";
import { download, sha256 } from "../support/exports.js";
import { MANIFEST, useUpgradedServer } from "./version1.js";

const { ids, paths } = MANIFEST;

/** These hold no records of their own, and an upgrade may rewrite them. */
const REBUILT_TABLES = ["feedEntries", "feedHeads", "receipts", "errands"];

/** The values that a migration is meant to change, as "table.field" or "table.field of id". */
const MIGRATED_VALUES = [
  "reports.timeZone",
  "signInCodes.codeHash",
  "signInCodes.triesLeft",
  `memberships.status of ${ids.coOwnerInvitation}`,
];

/** Returns the values of `row` that must survive. A migration may fill in a null. */
const selectKeptValues = (table, row) => {
  const isMigrated = (field) =>
    [`${table}.${field}`, `${table}.${field} of ${row.id}`].some((key) =>
      MIGRATED_VALUES.includes(key),
    );
  return Object.fromEntries(
    Object.entries(row).filter(([field, value]) => value !== null && !isMigrated(field)),
  );
};

describe("a version 1 database", () => {
  const server = useUpgradedServer();

  test("keeps every stored value that is not listed in MIGRATED_VALUES", async () => {
    const upgradedRows = await dumpDatabase(server);
    for (const [table, rows] of Object.entries(server.originalRows)) {
      if (REBUILT_TABLES.includes(table)) continue;
      for (const row of rows) {
        const upgradedRow = upgradedRows[table]?.find(({ id }) => id === row.id);
        expect({ [table]: upgradedRow }).toMatchObject({ [table]: selectKeptValues(table, row) });
      }
    }
  });

  test("syncs every row of the owner's scopes to a new device", async () => {
    const { feeds } = await server.getAccount("owner").create("/sync");
    for (const table of listTables()) {
      const rows = server.originalRows[table]?.filter(({ scope }) => scope in feeds) ?? [];
      for (const { id, scope } of rows) {
        expect(feeds[scope].rows[table]).toContainEqual(expect.objectContaining({ id }));
      }
    }
    const scopeTypes = Object.keys(feeds).map((audience) => audience.split(":")[0]);
    expect(scopeTypes.sort()).toEqual(["business", "property", "property", "user"]);
  });

  test("queues the file of every document for text extraction", async () => {
    const jobs = await server.rows("errands", { event: "textPending" });
    const mediaKeys = server.originalRows.documents.map(({ mediaKey }) => mediaKey);
    expect(jobs.length).toBeGreaterThan(0);
    expect(new Set(jobs.map(({ payload }) => payload.mediaKey))).toEqual(new Set(mediaKeys));
  });

  test("serves every file that the owner uploaded, unchanged", async () => {
    const owner = server.getAccount("owner");
    const files = server.originalRows.media.filter((file) => file.uploaderId === owner.user.id);
    expect(files.length).toBeGreaterThan(5);
    for (const { id, storedAs } of files) {
      const expected = server.originalFiles[`media/${storedAs.slice(0, 2)}/${storedAs}`];
      expect(sha256(await download(owner, `/media/${id}`))).toBe(sha256(expected));
    }
  });

  test.each([
    ["link", 200],
    ["calendar", 200],
    ["revokedLink", 404],
  ])("answers its %s with %i", async (name, status) => {
    expect((await server.anonymous.get(paths[name])).status).toBe(status);
  });

  test("prints its invoice", async () => {
    await download(server.getAccount("owner"), `/invoices/${ids.invoice}/pdf`);
    expect(server.parts.printer.pages.at(-1)).toMatch(/INV-0001[^]*Igniter[^]*33\.00/);
  });

  test("prints its signed check-in for the tenant", async () => {
    await download(server.getAccount("tenant"), `/inspections/${ids.checkIn}/pdf`);
    expect(server.parts.printer.pages.at(-1)).toMatch(/Maple Court[^]*Kitchen/);
  });

  test("ends the invitation that a removed co-owner sent", async () => {
    const invitations = await server.rows("memberships", { id: ids.coOwnerInvitation });
    expect(invitations).toMatchObject([{ status: "removed" }]);
  });

  test("keeps the invitation that a current owner sent", async () => {
    const invitations = await server.rows("memberships", { id: ids.ownerInvitation });
    const invitedBy = MANIFEST.sessions.owner.user.id;
    expect(invitations).toMatchObject([{ status: "invited", invitedBy }]);
  });
});

describe("a version 1 background job", () => {
  const server = useUpgradedServer();

  test("sends its invitation", async () => {
    server.parts.clock.advance(60 * MINUTE);
    await server.parts.worker.runBackgroundJobs();
    expect(server.parts.mailer.to("next-tenant@example.test")).toHaveLength(1);
  });
});
