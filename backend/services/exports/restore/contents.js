import { buffer } from "node:stream/consumers";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { id, instant, text } from "@tendbook/domain/schema/fieldRules.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { entryOf, groupBy } from "@tendbook/domain/utils/lists.js";
import { z } from "zod";
import { mapInSlices } from "../../../utils/timeSlices.js";
import { FILE_LIST, FORMAT, jsonPath, MANIFEST, VERSION } from "../layout.js";
import { BLANK_SIGNATURE, checkFirmRecords } from "./firms.js";
import { checked, createJsonReader } from "./json.js";
import { createOriginVerifier } from "./origins.js";
import { readPapers } from "./papers.js";
import { checkReferences, getOwningField, parseExportedRow, RESTORED_TABLES } from "./rows.js";
import { damaged } from "./zipReader.js";

const manifestRules = z.object({
  exportedAt: instant,
  counts: z.record(z.string(), z.number()),
  ownProperties: z.array(id),
  missingFiles: z.array(id),
  seals: z.record(z.string(), z.string()).catch({}),
});

const fileRules = z.object({ id, path: z.string(), name: text(255).catch("file") });

/** Makes an id from an export the user's own, so that it cannot name anyone else's file or job. */
export const toOwnId = (user, exportedId) => derivedId("restored", user.id, exportedId);

const readManifest = async (readJson) => {
  const manifest = await readJson(MANIFEST);
  if (manifest?.format !== FORMAT) throw invalid("not_an_export");
  if (manifest.version > VERSION) throw invalid("export_newer");
  return checked(manifestRules, manifest);
};

/** Returns a function that resolves to a table's unvalidated rows, and reads each table once. */
const createTableReader = (readJson, counts) => {
  const tables = new Map();
  return (table) =>
    entryOf(tables, table, async () => {
      const rows = counts[table] ? await readJson(jsonPath(table)) : [];
      if (!Array.isArray(rows) || !rows.every((row) => row?.id)) throw damaged();
      return rows;
    });
};

/** Returns the `files` by their new keys, as `{ name, stream }`, and the `mapKey` that gives those. */
const readFiles = async (zip, user, { readTable, missingFiles }) => {
  const files = new Map();
  const missingKeys = new Set(missingFiles);
  for (const row of await readTable(FILE_LIST)) {
    const { id: key, name, path } = checked(fileRules, row);
    if (missingKeys.has(key)) continue;
    const stream = () => {
      if (zip.sizeOf(path) > MAX_FILE_BYTES) throw damaged();
      return zip.stream(path);
    };
    files.set(toOwnId(user, key), { name, stream });
  }
  for (const { signatureKey } of await readTable("jobSignatures")) {
    if (missingKeys.delete(signatureKey)) files.set(toOwnId(user, signatureKey), BLANK_SIGNATURE);
  }
  const mapKey = (exportedKey) => {
    if (missingKeys.has(exportedKey)) return null;
    const key = toOwnId(user, exportedKey);
    if (!files.has(key)) throw damaged();
    return key;
  };
  return { files, mapKey };
};

/** A trashed record is read as a row of its own table, and is trashed again once it is restored. */
const readRowsWithTrash = async (readTable, table) => {
  const trashedRows = (await readTable("trashedRecords"))
    .filter((trashed) => trashed.table === table)
    .map((trashed) => ({ ...trashed.values, id: trashed.id, ...pickParent(trashed) }));
  return [...(await readTable(table)), ...trashedRows];
};

/** Returns each of `roots` with its `records`. A row that belongs to none of them is skipped. */
const readWorkspaces = async (readTable, roots, { mapKey, verifyOrigin }) => {
  const workspacesByRowId = new Map(roots.map((root) => [root.id, { ...root, records: {} }]));
  const workspaces = [...workspacesByRowId.values()];
  for (const table of RESTORED_TABLES) {
    const rows = await readRowsWithTrash(readTable, table);
    for (const row of rows) row.origin &&= await verifyOrigin(row);
    const groups = groupBy(rows, (row) => workspacesByRowId.get(row[getOwningField(table, row)]));
    for (const workspace of workspaces) {
      const ownRows = await mapInSlices(groups.get(workspace) ?? [], (row) =>
        parseExportedRow(table, row, mapKey),
      );
      for (const row of ownRows) workspacesByRowId.set(row.id, workspace);
      workspace.records[table] = ownRows;
    }
  }
  return workspaces;
};

const checkWorkspace = ({ table, id: rootId, records }) => {
  const roots = [...records.businesses, ...records.properties.filter((row) => !row.businessId)];
  if (roots.length !== 1 || records[table][0]?.id !== rootId) throw damaged();
  checkReferences(records);
  checkFirmRecords(records);
};

/**
 * Reads an export, trusting none of it. Returns its `workspaces`, which are the exporter's own
 * properties and firms as `{ table, id, records }`, its unfiled `papers`, its `files`, and the
 * `trashedIds` among its rows.
 */
export const readContents = async (zip, user, sealer) => {
  const readJson = createJsonReader(zip);
  const { counts, ownProperties, missingFiles, exportedAt, seals } = await readManifest(readJson);
  const readTable = createTableReader(readJson, counts);
  const { files, mapKey } = await readFiles(zip, user, { readTable, missingFiles });
  const roots = [
    ...ownProperties.map((propertyId) => ({ table: "properties", id: propertyId })),
    ...(await readTable("businesses")).map((row) => ({ table: "businesses", id: row.id })),
  ];
  const readFile = (key) => {
    const file = files.get(toOwnId(user, key));
    return file && buffer(file.stream());
  };
  const verifyOrigin = createOriginVerifier(sealer, { seals, readFile });
  const workspaces = await readWorkspaces(readTable, roots, { mapKey, verifyOrigin });
  workspaces.forEach(checkWorkspace);
  const trashedIds = new Set((await readTable("trashedRecords")).map((row) => row.id));
  const papers = await readPapers((table) => readRowsWithTrash(readTable, table), user, {
    mapKey,
    trashedIds,
  });
  return { workspaces, papers, files, trashedIds, exportedAt };
};
