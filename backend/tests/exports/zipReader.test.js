import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { zip } from "../../../test/support/exports.js";
import { MANIFEST } from "../../services/exports/layout.js";
import { indexExport, unpackEntry } from "../../services/exports/restore/zipReader.js";
import { withTemporaryFolder } from "../../utils/temporaryFolder.js";

const CONTENT = randomBytes(500_000);

describe.each([
  ["deflated", {}],
  ["stored", { store: true }],
])("a %s entry", (_, options) => {
  /** Calls `work(path, entry)` for an entry that holds `content`. */
  const withEntry = (content, work) =>
    withTemporaryFolder(async (folder) => {
      const path = join(folder, "export.zip");
      await writeFile(path, await zip({ [MANIFEST]: content }, options));
      await work(path, (await indexExport(path)).findEntry(MANIFEST));
    });

  test("unpacks while the streams beside it are abandoned", () =>
    withEntry(CONTENT, async (path, entry) => {
      const abandonStream = async () => {
        const chunks = unpackEntry(path, entry);
        await chunks.next();
        await chunks.return();
      };
      const unpacking = buffer(unpackEntry(path, entry));
      await Promise.all(Array.from({ length: 10 }, abandonStream));
      expect((await unpacking).equals(CONTENT)).toBe(true);
    }));

  test("that is empty unpacks", () =>
    withEntry("", async (path, entry) => {
      expect(await buffer(unpackEntry(path, entry))).toHaveLength(0);
    }));

  test("yields no more than the size that it claims", () =>
    withEntry(CONTENT, async (path, entry) => {
      const firstChunk = unpackEntry(path, { ...entry, size: 10 }).next();
      await expect(firstChunk).rejects.toMatchObject({ code: "export_damaged" });
    }));
});
