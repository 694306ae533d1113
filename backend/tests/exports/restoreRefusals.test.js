import { invalid } from "@tendbook/domain/errors/refusal.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import compression from "compression";
import express from "express";
import { exportOf, restoreTo, zip } from "../../../test/support/exports.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { listen } from "../../utils/listen.js";
import { replyWhenDone } from "../../utils/slowReply.js";

const MANUAL = "files/Alder Street/Furnace/Гарантия.pdf";

describe.each(STORES)("an export that is not what it should be, on %s", (store) => {
  const server = useServer(store);
  let source;
  let neighbour;

  beforeAll(async () => {
    const home = await newFurnishedHome(server);
    source = { ...home, ...(await exportOf(home.owner)) };
    neighbour = await newFurnishedHome(server);
  });

  const withEntry = (name, content) => zip({ ...source.entries, [name]: content });
  const withRows = (table, fields) =>
    withEntry(
      `json/${table}.json`,
      JSON.stringify(source.rows(table).map((row) => ({ ...row, ...fields }))),
    );
  const withManifest = (fields) =>
    withEntry(
      "tendbook.json",
      JSON.stringify({ ...JSON.parse(source.entries["tendbook.json"]), ...fields }),
    );
  const withFlippedBit = async () => {
    const bytes = await zip(source.entries, { store: true });
    bytes[bytes.indexOf("/Helvetica")] ^= 1;
    return bytes;
  };
  /** Each entry of the central directory says that it unpacks to 4 GB. */
  const claimingGigabytes = async () => {
    const bytes = await zip(source.entries);
    for (let at = 0; (at = bytes.indexOf("PK\x01\x02", at + 1)) > 0;) {
      bytes.writeUInt32LE(4e9, at + 24);
    }
    return bytes;
  };

  test.each([
    ["a text file", "not_an_export", () => Buffer.from("name,price")],
    ["another ZIP", "not_an_export", () => zip({ "notes.txt": "Hello" })],
    ["half a download", "not_an_export", () => source.bytes.subarray(0, 2000)],
    ["a later version", "export_newer", () => withManifest({ version: 2 })],
    ["a flipped bit", "export_damaged", withFlippedBit],
    ["broken JSON", "export_damaged", () => withEntry("json/items.json", "[{")],
    ["a list of nulls", "export_damaged", () => withEntry("json/items.json", "[null]")],
    ["30 February", "export_damaged", () => withRows("items", { installDate: "2026-02-30" })],
    ["a NUL in a name", "export_damaged", () => withRows("items", { name: "a\0b" })],
    ["one id twice", "export_damaged", () => withRows("items", { id: source.item.id })],
    ["no end", "export_damaged", () => withRows("warranties", { endDate: null })],
    ["two intervals", "export_damaged", () => withRows("tasks", { intervalMonths: 3 })],
    ["no such home", "export_damaged", () => withManifest({ ownProperties: [newId()] })],
    [
      "another account's file",
      "export_damaged",
      () => withRows("documents", { mediaKey: neighbour.receipt.mediaKey }),
    ],
    [
      "a PDF as a photo",
      "export_damaged",
      () => withRows("serviceRecords", { photoKeys: [source.manual.mediaKey] }),
    ],
    ["HTML as a manual", "file_type", () => withEntry(MANUAL, "<script>alert(1)</script>")],
    ["a file of 26 MB", "export_damaged", () => withEntry(MANUAL, Buffer.alloc(27e6))],
    [
      "101 MB of records",
      "export_records_large:100",
      () => withEntry("json/items.json", Buffer.alloc(101 * 1024 ** 2)),
    ],
    [
      "millions of empty rows",
      "export_damaged",
      () => withEntry("json/items.json", `[${"{},".repeat(3e6)}{}]`),
    ],
    [
      "a manifest of millions of values",
      "export_records_large:100",
      () => withManifest({ missingPdfs: Array(2e6).fill({}) }),
    ],
    ["too much once unpacked", "export_too_large:11", claimingGigabytes],
  ])("%s is refused as %s, and adds nothing", async (_, code, make) => {
    const heir = await server.signIn();
    const { body } = await restoreTo(heir, await make()).expect(400);
    expect(body.code).toBe(code);
    expect(await heir.list("/properties")).toEqual([]);
  });

  test("rows that name another account's records reach none of them", async () => {
    const { owner, home, item, task } = neighbour;
    const before = await owner.create("/sync");
    for (const bytes of [
      await withRows("items", { scope: home.scope, createdBy: owner.user.id }),
      await withRows("serviceRecords", { id: neighbour.entry.id, taskId: task.id }),
      await withRows("warranties", { itemId: item.id }),
    ]) {
      const heir = await server.signIn();
      await restoreTo(heir, bytes);
      const held = JSON.stringify(await heir.create("/sync"));
      expect([home, item, task, owner.user].filter(({ id }) => held.includes(id))).toEqual([]);
    }
    expect(await owner.create("/sync")).toEqual(before);
  });
});

test.each([
  ["result", ({ resolve }) => resolve({ alreadyHere: 1 }), { alreadyHere: 1 }],
  ["refusal", ({ reject }) => reject(invalid("export_damaged")), { code: "export_damaged" }],
])("slow work keeps its connection alive, then sends its %s", async (_, finish, expected) => {
  let ends;
  const work = new Promise((resolve, reject) => (ends = { resolve, reject }));
  const app = express().use(compression(), (req, res) => replyWhenDone(res, work, 1));
  const { port, close } = await listen(app, { port: 0, host: "127.0.0.1" });
  const reply = await fetch(`http://127.0.0.1:${port}`);
  finish(ends);
  const body = await reply.json();
  await close();
  expect([reply.status, reply.headers.get("Content-Encoding")]).toEqual([202, null]);
  expect(body).toMatchObject(expected);
});
