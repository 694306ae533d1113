import { businessAudience, propertyAudience } from "@tendbook/domain/access/audiences.js";
import { markSold } from "@tendbook/domain/features/handovers/commands/markSold.js";
import {
  deriveCopyId,
  idForCopy,
} from "@tendbook/domain/features/properties/commands/propertyCopies.js";
import { addFounder } from "@tendbook/domain/features/properties/commands/workspaces.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { findLastInvoiceSequence, ID_DERIVATIONS } from "./firms.js";

const deriveFirmCopyId = ({ user }, sourceId) => derivedId("copy", user.id, sourceId);

/** Like `idForCopy`, for a firm. */
const findFirmCopyId = async ({ db, viewer }, sourceId) => {
  const id = deriveFirmCopyId(viewer, sourceId);
  if (viewer.audiences.includes(businessAudience(id))) return id;
  const isTaken = (await db.get("businesses", id)) ?? (await db.get("tombstones", id));
  return isTaken ? findFirmCopyId({ db, viewer }, id) : id;
};

const finishProperty = async (ctx, property) => {
  addFounder(ctx, property, { scopeType: "property", role: "owner" });
  if (property.soldAt) await markSold(ctx, property, property.soldAt);
};

const findFirmCounters = async (ctx, workspace) => {
  const formerIds = [];
  for (let id = workspace.id; id !== workspace.targetId; id = deriveFirmCopyId(ctx.viewer, id)) {
    formerIds.push(id);
  }
  const lastInvoice = await findLastInvoiceSequence(ctx, workspace, formerIds);
  return { lastInvoice, lastQuote: workspace.lastQuote };
};

const WORKSPACE_KINDS = {
  properties: {
    getScope: propertyAudience,
    findCopyId: idForCopy,
    findRootValues: ({ viewer }) => ({ ownerId: viewer.user.id }),
    finish: finishProperty,
  },
  businesses: {
    getScope: businessAudience,
    findCopyId: findFirmCopyId,
    findRootValues: findFirmCounters,
    finish: (ctx, firm) => addFounder(ctx, firm, { scopeType: "business", role: "admin" }),
  },
};

/**
 * Adds to an exported workspace where it is or will be in the viewer's account: its `targetId` and
 * its `scope`. `isHeld` is true if it is there already.
 */
export const locateWorkspace = async (ctx, workspace) => {
  const { getScope, findCopyId } = WORKSPACE_KINDS[workspace.table];
  const holds = (id) => ctx.viewer.audiences.includes(getScope(id));
  const targetId = holds(workspace.id) ? workspace.id : await findCopyId(ctx, workspace.id);
  return { ...workspace, targetId, scope: getScope(targetId), isHeld: holds(targetId) };
};

/** Returns the id that an exported row has in a located workspace, going by its id alone. */
export const derivePlainId = (workspace, table, id) => {
  if (workspace.targetId === workspace.id) return id;
  const isRoot = table === workspace.table && id === workspace.id;
  return isRoot ? workspace.targetId : deriveCopyId(workspace.targetId, table, id);
};

/** Like `derivePlainId`, but also right for the rows of a firm's copy whose ids derive from others. */
export const deriveRowId = (workspace, table, row) => {
  const mapPlainId = (name, id) => derivePlainId(workspace, name, id);
  const isFirmCopy = workspace.table === "businesses" && workspace.targetId !== workspace.id;
  return (isFirmCopy && ID_DERIVATIONS[table]?.(row, mapPlainId)) || mapPlainId(table, row.id);
};

/** Resolves to the values that the row of a new workspace gets besides those of its export. */
export const findRootValues = (ctx, workspace) =>
  WORKSPACE_KINDS[workspace.table].findRootValues(ctx, workspace);

/** Makes the viewer the only member of a new workspace, once all of its rows are saved. */
export const finishWorkspace = async (ctx, { table, targetId }) =>
  WORKSPACE_KINDS[table].finish(ctx, await ctx.db.get(table, targetId));
