import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { id, instant, optional, text } from "@tendbook/domain/schema/fieldRules.js";
import { TABLES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { z } from "zod";
import { FILE_LIST, FORMAT, jsonPath, MANIFEST, VERSION } from "../layout.js";
import { householdRules } from "./householdRules.js";
import { checked, createJsonReader } from "./json.js";
import { rentalRules } from "./rentalRules.js";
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

/** No id stands twice in a property, and every parent that a row names is in it too. */
const checkTies = (tables, rows) => {
  const ids = {};
  for (const [table, list] of Object.entries(rows)) {
    ids[table] = new Set(list.map((row) => row.id));
    if (ids[table].size < list.length) throw damaged();
    const parents = { ...TABLES[table].parents, ...tables[table].parents };
    for (const [field, parent] of Object.entries(parents)) {
      if (list.some((row) => row[field] && !ids[parent].has(row[field]))) throw damaged();
    }
  }
};

/** Each of the exporter's own properties, as its checked rows by table. The rest is passed over. */
const readProperties = async (readTable, tables, propertyIds) => {
  const properties = new Map(propertyIds.map((propertyId) => [propertyId, {}]));
  const propertyOf = new Map(propertyIds.map((propertyId) => [propertyId, propertyId]));
  for (const [table, { under, rules }] of Object.entries(tables)) {
    const groups = groupBy(await readTable(table), (row) => propertyOf.get(row[under]));
    for (const [propertyId, rows] of properties) {
      rows[table] = (groups.get(propertyId) ?? []).map((row) => checked(rules, row));
      for (const row of rows[table]) propertyOf.set(row.id, propertyId);
    }
  }
  for (const rows of properties.values()) {
    if (rows.properties.length !== 1) throw damaged();
    checkTies(tables, rows);
    rows.documents = rows.documents.filter(({ mediaKey }) => mediaKey);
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
  const file = id.transform((oldKey) => {
    if (missing.has(oldKey)) return null;
    const key = ownId(oldKey);
    if (!files.has(key) || zip.sizeOf(files.get(key).path) > MAX_FILE_BYTES) throw damaged();
    return key;
  });

  const context = { file, job: optional(id.transform(ownId)), user, exportedAt };
  const tables = { ...householdRules(context), ...rentalRules(context) };
  return { files, properties: await readProperties(readTable, tables, ownProperties) };
};
