import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { id, instant, text } from "@tendbook/domain/schema/fieldRules.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { z } from "zod";
import { FILE_LIST, FORMAT, jsonPath, MANIFEST, VERSION } from "../layout.js";
import { checked, createJsonReader } from "./json.js";
import { checkReferences, getOwningField, parseExportedRow, RESTORED_TABLES } from "./rows.js";
import { damaged } from "./zipReader.js";

const manifestRules = z.object({
  exportedAt: instant,
  counts: z.record(z.string(), z.number()),
  ownProperties: z.array(id),
  missingFiles: z.array(id),
});

const fileRules = z.object({ id, path: z.string(), name: text(255).catch("file") });

const readManifest = async (readJson) => {
  const manifest = await readJson(MANIFEST);
  if (manifest?.format !== FORMAT) throw invalid("not_an_export");
  if (manifest.version > VERSION) throw invalid("export_newer");
  return checked(manifestRules, manifest);
};

/** Returns each of the exporter's own properties, as its rows by table. The rest is skipped. */
const readProperties = async (readTable, propertyIds, mappers) => {
  const properties = new Map(propertyIds.map((propertyId) => [propertyId, {}]));
  const propertyIdsByRow = new Map(propertyIds.map((propertyId) => [propertyId, propertyId]));
  for (const table of RESTORED_TABLES) {
    const field = getOwningField(table);
    const groups = groupBy(await readTable(table), (row) =>
      propertyIdsByRow.get(row[field] ?? row.id),
    );
    for (const [propertyId, records] of properties) {
      records[table] = (groups.get(propertyId) ?? []).map((row) =>
        parseExportedRow(table, row, mappers),
      );
      for (const row of records[table]) propertyIdsByRow.set(row.id, propertyId);
    }
  }
  for (const records of properties.values()) {
    if (records.properties.length !== 1) throw damaged();
    checkReferences(records);
  }
  return [...properties.values()];
};

/**
 * Reads an export, trusting none of it. Returns its `properties`, and its `files` by key. Keys and
 * job ids have become the user's own, so no row can name anyone else's file or job.
 */
export const readContents = async (zip, user) => {
  const ownId = (oldId) => derivedId("restored", user.id, oldId);
  const readJson = createJsonReader(zip);
  const { counts, ownProperties, missingFiles, exportedAt } = await readManifest(readJson);
  const readTable = async (table) => {
    const rows = counts[table] ? await readJson(jsonPath(table)) : [];
    if (!Array.isArray(rows) || !rows.every((row) => row?.id)) throw damaged();
    return rows;
  };

  const listed = (await readTable(FILE_LIST)).map((one) => checked(fileRules, one));
  const files = new Map(listed.map((one) => [ownId(one.id), one]));
  const missing = new Set(missingFiles);
  const mapKey = (oldKey) => {
    if (missing.has(oldKey)) return null;
    const key = ownId(oldKey);
    if (!files.has(key) || zip.sizeOf(files.get(key).path) > MAX_FILE_BYTES) throw damaged();
    return key;
  };

  const mappers = { mapKey, mapExternalId: ownId };
  return { files, properties: await readProperties(readTable, ownProperties, mappers), exportedAt };
};
