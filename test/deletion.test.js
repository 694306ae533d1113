import { readdir } from "node:fs/promises";
import { connect } from "@tendbook/backend/database/connection.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { deleteAccount } from "./support/deletion.js";
import { useServer } from "./support/server.js";
import { buildWorld } from "./support/world.js";

// An account gets one of every record and is deleted. Every table that PostgreSQL has, and the
// media folder, are then searched for it.

const server = useServer();

/** Every row as `{ table, row, text }`. */
const wholeDatabase = async () => {
  const sql = connect(server.database.url, server.parts.logger);
  const rows = [];
  for (const { tablename: table } of await sql("pg_tables").where({ schemaname: "public" })) {
    for (const row of await sql(table)) rows.push({ table, row, text: JSON.stringify(row) });
  }
  await sql.destroy();
  return rows;
};

const filesOnDisk = async () =>
  (await readdir(server.parts.media.root, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ name }) => name.replace(".thumb", ""));

test("a deleted account leaves no row or file that was its alone", async () => {
  const world = await buildWorld(server);
  const { account, business } = world;
  await account.push("editProfile", { displayName: "Zelda Gone" });
  await server.parts.worker.runChores();

  const audiences = Object.keys((await account.create("/sync")).feeds);
  const before = await wholeDatabase();
  const records = before.filter(({ table }) => table in ENTITIES);
  const own = records.filter(({ row }) => audiences.includes(row.scope));
  const others = records.filter((record) => !own.includes(record));

  await account.create(`/businesses/${business.id}/close`, { name: business.name });
  // This leaves a mail waiting to be tried again.
  server.parts.mailer.refusal = "Mailbox full";
  await account.create(`/memberships/${world.membership.id}/resend`);
  await server.parts.worker.runErrands();
  server.parts.mailer.refusal = null;
  await deleteAccount(server, account);
  const after = await wholeDatabase();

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
  expect(new Set(await filesOnDisk())).toEqual(new Set(files.map(({ storedAs }) => storedAs)));
});
