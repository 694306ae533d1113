import { readdir } from "node:fs/promises";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { deleteAccount } from "../support/deletion.js";
import { dumpDatabase } from "../support/dumpDatabase.js";
import { useServer } from "../support/server.js";
import { buildWorld } from "../support/world.js";
import {
  createFilledFirm,
  createFilledHome,
  createFilledItems,
  listRows,
} from "./filledRecords.js";
import { isGeneratedText, listStrings } from "./generateValues.js";

// An account gets one of every record and is deleted. Every table that PostgreSQL has, and the
// media folder, are then searched for it.

const server = useServer();

/** Every row as `{ table, row, text }`. */
const readAllRows = async () =>
  listRows(await dumpDatabase(server)).map(({ table, row }) => ({
    table,
    row,
    text: JSON.stringify(row),
  }));

const listStoredFiles = async () =>
  (await readdir(server.parts.media.root, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.parentPath.includes("journal"))
    .map(({ name }) => name.replace(".thumb", ""));

test("a deleted account leaves no row or file that was its alone", async () => {
  const world = await buildWorld(server);
  const { account, business } = world;
  await account.push("editProfile", { displayName: "Zelda Gone" });
  await server.parts.worker.runPeriodicJobs();

  const audiences = Object.keys((await account.create("/sync")).feeds);
  const before = await readAllRows();
  const records = before.filter(({ table }) => table in ENTITIES);
  const own = records.filter(({ row }) => audiences.includes(row.scope));
  const others = records.filter((record) => !own.includes(record));

  await account.create(`/businesses/${business.id}/close`, { name: business.name });
  // This leaves a mail waiting to be tried again.
  server.parts.mailer.refusal = "Mailbox full";
  await account.create(`/memberships/${world.membership.id}/resend`);
  await server.parts.worker.runBackgroundJobs();
  server.parts.mailer.refusal = null;
  await deleteAccount(server, account);
  const after = await readAllRows();

  const marks = [account.user.email, "Zelda Gone", ...own.map(({ row }) => row.id)];
  const othersIds = others.map(({ row }) => row.id);
  const firmIds = own.filter(({ row }) => row.scope === business.scope).map(({ row }) => row.id);
  const isOtherUsersFeedEntry = ({ audience, json, rowId }) =>
    !audiences.includes(audience) && (json === null || othersIds.includes(rowId));
  // Bare ids stay where other people's devices need them: to drop a row, or not to bring it back.
  const isForOthers = ({ table, row }) =>
    othersIds.includes(row.id) ||
    (table === "feedEntries" && isOtherUsersFeedEntry(row)) ||
    (table === "tombstones" && firmIds.includes(row.id));
  const left = after.filter(
    (one) => !isForOthers(one) && marks.some((mark) => one.text.includes(mark)),
  );
  expect(own.length).toBeGreaterThan(40);
  expect(left.map(({ table, text }) => `${table} ${text}`)).toEqual([]);
  expect(after.map(({ row }) => row.id)).toEqual(expect.arrayContaining(othersIds));

  const files = after.filter(({ table }) => table === "media").map(({ row }) => row);
  expect(files.filter(({ id }) => !others.some(({ text }) => text.includes(id)))).toEqual([]);
  expect(new Set(await listStoredFiles())).toEqual(new Set(files.map(({ storedAs }) => storedAs)));
});

describe("with every field filled", () => {
  let owner;
  let earlierTexts;
  let earlierFiles;

  beforeEach(async () => {
    owner = await server.signIn();
    earlierTexts = new Set((await readAllRows()).map(({ text }) => text));
    earlierFiles = await listStoredFiles();
  });

  /** Returns the rows that this test wrote and that hold a generated text or a file of `records`. */
  const findLeftovers = async (records) => {
    const marks = listRows(records).flatMap(({ table, row }) => [
      ...listStrings(row).filter(isGeneratedText),
      ...listFiles(table, row),
    ]);
    await server.parts.worker.runBackgroundJobs();
    return (await readAllRows())
      .filter(({ text }) => !earlierTexts.has(text) && marks.some((mark) => text.includes(mark)))
      .map(({ table, text }) => `${table} ${text}`);
  };

  test("a deleted account leaves no value or file of its home", async () => {
    const records = await createFilledHome(server, owner);
    await deleteAccount(server, owner);
    expect(await findLeftovers(records)).toEqual([]);
    expect(await listStoredFiles()).toEqual(earlierFiles);
  });

  test("a closed firm leaves no value or file", async () => {
    const records = await createFilledFirm(server, owner);
    const [{ id, name }] = records.businesses;
    await owner.create(`/businesses/${id}/close`, { name });
    expect(await findLeftovers(records)).toEqual([]);
    expect(await listStoredFiles()).toEqual(earlierFiles);
  });

  test("purged items leave no value or file", async () => {
    const home = await owner.create("/properties", { name: "Home" });
    const records = await createFilledItems(server, owner, home);
    expect(await findLeftovers(records)).not.toEqual([]);
    for (const { id } of records.items) {
      await owner.delete(`/items/${id}`);
      await owner.create(`/items/${id}/purge`);
    }
    expect(await findLeftovers(records)).toEqual([]);
    expect(await listStoredFiles()).toEqual(earlierFiles);
  });
});
