import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { appendBatch, readBatches } from "../../../utils/batchFile.js";
import { mapInSlices } from "../../../utils/timeSlices.js";
import { createFirmChecker } from "./firms.js";
import { createIdMap, createIdMaps } from "./idMap.js";
import { verifyOrigin } from "./origins.js";
import { checkReferences, getOwningField, parseExportedRow, RESTORED_TABLES } from "./rows.js";
import { damaged } from "./zipReader.js";

const isRootRow = (table, row) =>
  table === "businesses" || (table === "properties" && !row.businessId);

/** Returns the id of the workspace that an unvalidated `row` belongs to, if it belongs to one. */
const findWorkspaceId = ({ workspaceIds, ownPropertyIds }, table, row) => {
  const field = getOwningField(table, row);
  if (field) return workspaceIds[ENTITIES[table].references[field]].get(row[field]);
  const isOwn = table === "businesses" || (table === "properties" && ownPropertyIds.has(row.id));
  return isOwn ? row.id : undefined;
};

const addWorkspace = ({ workspaces }, table, { id, soldAt, nextInvoiceNumber }, workspaceId) => {
  if (id !== workspaceId || workspaces.has(id)) throw damaged();
  workspaces.set(id, { table, id, soldAt, nextInvoiceNumber, lastInvoice: 0, lastQuote: 0 });
};

/** Validates and indexes one entry. Returns nothing for a row that belongs to no workspace. */
const addEntry = (index, source, table, { row: exportedRow, isTrashed }) => {
  const workspaceId = findWorkspaceId(index, table, exportedRow);
  if (!workspaceId) return undefined;
  exportedRow.origin &&= verifyOrigin(source, exportedRow);
  const row = parseExportedRow(table, exportedRow, source.files.mapKey);
  if (index.workspaceIds[table].has(row.id)) throw damaged();
  if (isRootRow(table, row)) addWorkspace(index, table, row, workspaceId);
  index.workspaceIds[table].set(row.id, workspaceId);
  if (table === "items" && row.retiredDate) index.retiredItemIds.set(row.id);
  index.firmChecker.addRow(index.workspaces.get(workspaceId), table, row);
  return { workspaceId, row, isTrashed };
};

/** These checks need rows of later tables, so they read the batch files once all are written. */
const checkEntries = async ({ workspaceIds, firmChecker }, table, path) => {
  for await (const entries of readBatches(path)) {
    await mapInSlices(entries, (entry) => {
      checkReferences(workspaceIds, table, entry);
      if (table === "jobs") firmChecker.checkJob(entry.row);
    });
  }
};

/**
 * Writes the rows of the exporter's own properties and firms to the batch file at `getPath(table)`,
 * as entries of `{ workspaceId, row, isTrashed }`. Returns those `workspaces` by id, the workspace
 * of each row as `workspaceIds[table].get(id)`, and the `retiredItemIds`.
 */
export const readWorkspaces = async (source, getPath) => {
  const index = {
    workspaces: new Map(),
    workspaceIds: createIdMaps(RESTORED_TABLES),
    retiredItemIds: createIdMap(),
    ownPropertyIds: new Set(source.ownProperties),
    firmChecker: createFirmChecker(),
  };
  for (const table of RESTORED_TABLES) {
    for await (const batch of source.readEntries(table)) {
      const entries = await mapInSlices(batch, (entry) => addEntry(index, source, table, entry));
      await appendBatch(getPath(table), entries.filter(Boolean));
    }
  }
  const { workspaces, workspaceIds, retiredItemIds } = index;
  if (source.ownProperties.some((id) => workspaces.get(id)?.table !== "properties"))
    throw damaged();
  for (const table of RESTORED_TABLES) await checkEntries(index, table, getPath(table));
  return { workspaces, workspaceIds, retiredItemIds };
};
