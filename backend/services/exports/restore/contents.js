import { join } from "node:path";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { id, instant } from "@tendbook/domain/schema/fieldRules.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { z } from "zod";
import { appendBatch, readBatches } from "../../../utils/batchFile.js";
import { FILE_LIST, FORMAT, jsonPath, MANIFEST, VERSION } from "../layout.js";
import { readWorkspaces } from "./exportedWorkspaces.js";
import { readFiles } from "./files.js";
import { checked, createJsonReader } from "./json.js";
import { readPapers } from "./papers.js";
import { RESTORED_TABLES } from "./rows.js";

const manifestRules = z.object({
  exportedAt: instant,
  counts: z.record(z.string(), z.number()),
  ownProperties: z.array(id),
  missingFiles: z.array(id),
  seals: z.record(z.string(), z.string()).catch({}),
});

const readManifest = async (json) => {
  const manifest = await json.readWhole(MANIFEST);
  if (manifest?.format !== FORMAT) throw invalid("not_an_export");
  if (manifest.version > VERSION) throw invalid("export_newer");
  return checked(manifestRules, manifest);
};

/**
 * A trashed record is read as a row of its own table, and is trashed again once it is restored.
 * Returns a function that yields a table's unvalidated rows in batches, as `{ row, isTrashed }`.
 */
const createEntryReader = async (readRows, folder) => {
  const getTrashPath = (table) => join(folder, `${table}.trash`);
  const toEntry = (trashed) => ({
    row: { ...trashed.values, id: trashed.id, ...pickParent(trashed) },
    isTrashed: true,
  });
  for await (const rows of readRows("trashedRecords")) {
    const rowsByTable = groupBy(rows, ({ table }) => table);
    for (const table of [...RESTORED_TABLES, "papers"].filter((name) => rowsByTable.has(name))) {
      await appendBatch(getTrashPath(table), rowsByTable.get(table).map(toEntry));
    }
  }
  return async function* readEntries(table) {
    for await (const rows of readRows(table)) yield rows.map((row) => ({ row }));
    yield* readBatches(getTrashPath(table));
  };
};

/** Made out here, so that it does not keep the manifest and the archive's index in memory. */
const createBatchReader = (folder) => (table) => readBatches(join(folder, table));

/**
 * Reads an export, trusting none of it, into batch files in `folder`. Returns `exportedAt`, the
 * result of `readWorkspaces`, and `read(table)`, which yields in batches a restored table's entries,
 * the unfiled "papers" or the "files".
 */
export const readContents = async (zip, { user, sealer, folder }) => {
  const json = createJsonReader(zip);
  const { counts, exportedAt, ...manifest } = await readManifest(json);
  const getPath = (table) => join(folder, table);
  const readRows = (table) => (counts[table] ? json.readRows(jsonPath(table)) : []);
  const source = { ...manifest, zip, user, sealer, readRows };
  const files = await readFiles(source, getPath(FILE_LIST));
  const readEntries = await createEntryReader(readRows, folder);
  const workspaces = await readWorkspaces({ ...source, files, readEntries }, getPath);
  await readPapers({ ...source, files, readEntries }, getPath("papers"));
  return { ...workspaces, exportedAt, read: createBatchReader(folder) };
};
