import { businessAudience, propertyAudience } from "@tendbook/domain/access/audiences.js";
import { RECORD_TABLES } from "@tendbook/domain/features/equipment/recordTables.js";
import { markSold } from "@tendbook/domain/features/handovers/commands/markSold.js";
import {
  deriveCopyId,
  idForCopy,
} from "@tendbook/domain/features/properties/commands/propertyCopies.js";
import { addFounder } from "@tendbook/domain/features/properties/commands/workspaces.js";
import { findLastQuoteSequence } from "@tendbook/domain/features/quotes/quoteNumbers.js";
import { trashRecord } from "@tendbook/domain/features/trash/commands/trashRecord.js";
import { buildCopies, insertCopies } from "@tendbook/domain/schema/copyRecords.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { toOwnId } from "./contents.js";
import { findLastInvoiceSequence, ID_DERIVATIONS } from "./firms.js";
import { addMissingTenancies } from "./tenancies.js";

const deriveFirmCopyId = ({ user }, sourceId) => derivedId("copy", user.id, sourceId);

/** Like `idForCopy`, for a firm. */
const findFirmCopyId = async ({ db, viewer }, sourceId) => {
  const id = deriveFirmCopyId(viewer, sourceId);
  if (viewer.audiences.includes(businessAudience(id))) return id;
  const isTaken = (await db.get("businesses", id)) ?? (await db.get("tombstones", id));
  return isTaken ? findFirmCopyId({ db, viewer }, id) : id;
};

const finishProperty = async (ctx, copy) => {
  const property = ctx.db.put("properties", { ...copy, ownerId: ctx.viewer.user.id });
  addFounder(ctx, property, { scopeType: "property", role: "owner" });
  await addMissingTenancies(ctx, property);
  if (property.soldAt) await markSold(ctx, property, property.soldAt);
};

const finishFirm = async (ctx, copy, { id: exportedId, records }) => {
  const formerIds = [];
  for (let id = exportedId; id !== copy.id; id = deriveFirmCopyId(ctx.viewer, id))
    formerIds.push(id);
  const lastInvoice = await findLastInvoiceSequence(ctx, records, formerIds);
  const lastQuote = findLastQuoteSequence(records.quotes);
  const firm = ctx.db.put("businesses", { ...copy, lastInvoice, lastQuote });
  addFounder(ctx, firm, { scopeType: "business", role: "admin" });
};

const WORKSPACE_KINDS = {
  properties: { getScope: propertyAudience, findCopyId: idForCopy, finish: finishProperty },
  businesses: {
    getScope: businessAudience,
    findCopyId: findFirmCopyId,
    finish: finishFirm,
    idDerivations: ID_DERIVATIONS,
  },
};

const createCopyIdMapper = (workspace, copyId) => {
  const mapPlainId = (table, id) =>
    table === workspace.table && id === workspace.id ? copyId : deriveCopyId(copyId, table, id);
  const derivedIds = new Map();
  const { idDerivations = {} } = WORKSPACE_KINDS[workspace.table];
  for (const [table, derive] of Object.entries(idDerivations)) {
    for (const row of workspace.records[table]) {
      derivedIds.set(`${table}/${row.id}`, derive(row, mapPlainId));
    }
  }
  return (table, id) => derivedIds.get(`${table}/${id}`) ?? mapPlainId(table, id);
};

/**
 * Adds to an exported workspace where it is or will be in the viewer's account: its `targetId`,
 * its `scope`, and `deriveId(table, id)` for its rows. `isHeld` is true if it is there already.
 */
export const locateWorkspace = async (ctx, workspace) => {
  const { getScope, findCopyId } = WORKSPACE_KINDS[workspace.table];
  const holds = (id) => ctx.viewer.audiences.includes(getScope(id));
  const isOriginal = holds(workspace.id);
  const targetId = isOriginal ? workspace.id : await findCopyId(ctx, workspace.id);
  const deriveId = isOriginal ? (table, id) => id : createCopyIdMapper(workspace, targetId);
  return { ...workspace, targetId, deriveId, scope: getScope(targetId), isHeld: holds(targetId) };
};

/** Builds the copies of `records` under the `restore` policies, as `{ table, row }`. */
export const buildRestoredRows = async (ctx, records, options) => {
  const { user } = ctx.viewer;
  const jobIds = new Set(records.jobs?.map(({ id }) => id));
  const mapExternalId = (id) => {
    if (jobIds.has(id)) return options.deriveId("jobs", id);
    return id === user.id ? id : toOwnId(user, id);
  };
  const copies = await buildCopies(ctx.db, records, {
    ...options,
    recipient: "restore",
    targetIds: {},
    now: ctx.now,
    user,
  });
  for (const { table, row } of copies) {
    for (const [name, { isExternalId }] of Object.entries(ENTITIES[table].fields)) {
      if (isExternalId) row[name] &&= mapExternalId(row[name]);
    }
  }
  return copies;
};

/** Moves those of an item's records that `isTrashed(row)` picks among `copies` to the trash. */
export const trashCopies = async (ctx, copies, isTrashed) => {
  for (const { table, row } of copies) {
    if (!RECORD_TABLES.includes(table) || !isTrashed(row)) continue;
    await trashRecord({ ...ctx, receivedAt: ctx.now }, table, await ctx.db.get(table, row.id));
  }
};

/** Adds a located workspace to the viewer's account, with the viewer as its only member. */
export const restoreWorkspace = async (ctx, workspace, { trashedIds, ...options }) => {
  const { table, targetId, records, scope, deriveId } = workspace;
  const copies = await buildRestoredRows(ctx, records, { ...options, scope, deriveId });
  await insertCopies(ctx, copies);
  const trashedCopyIds = new Set(
    RECORD_TABLES.flatMap((name) => [...trashedIds].map((id) => deriveId(name, id))),
  );
  await trashCopies(ctx, copies, ({ id }) => trashedCopyIds.has(id));
  await WORKSPACE_KINDS[table].finish(ctx, await ctx.db.get(table, targetId), workspace);
};
