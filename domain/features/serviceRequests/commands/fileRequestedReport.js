import { isPermitted } from "../../../access/permissions.js";
import { loadViewer } from "../../../access/viewer.js";
import { createRow } from "../../../commands/rows.js";
import { addFirmContact } from "../../contacts/commands/keepContact.js";
import { normalizeSerial } from "../../equipment/serials.js";
import { findOwners } from "../../members/members.js";
import { updateFiledCopy } from "../../reports/commands/fileCopy.js";
import { findVisit } from "../../reports/commands/filedRows.js";
import { completeRequest } from "./completeRequest.js";
import { findJobRequest } from "./followJob.js";

/**
 * Returns the `request` that `job` answers, the `home` that its report files itself in, and the
 * owner who takes it as `viewer`: the one at `email`, else the sender, else any. Returns null
 * without a request, or if the home has been sold or the item is in the trash.
 */
export const findRequestClaim = async (db, job, email) => {
  const request = job.request && (await findJobRequest(db, job.id));
  if (!request) return null;
  const item = await db.get("items", request.itemId);
  const home = await db.get("properties", (item ?? request).propertyId);
  const owners = await findOwners(db, home.scope);
  const owner =
    owners.find(({ inviteEmail }) => inviteEmail === email) ??
    owners.find(({ userId }) => userId === request.createdBy) ??
    owners[0];
  const viewer = await loadViewer(db, await db.get("users", owner.userId));
  return !item?.deletedAt && isPermitted(viewer, "edit", home) ? { request, home, viewer } : null;
};

/** The firm may have merged or swapped its item. A report's only one counts, unless its serial differs. */
const findRequestedPiece = ({ equipment }, request) => {
  const piece = equipment.find(({ itemId }) => itemId === request.firmItemId);
  if (piece || equipment.length > 1) return piece;
  const serials = [equipment[0], request.equipment].map((one) => normalizeSerial(one?.serial));
  return serials.every(Boolean) && serials[0] !== serials[1] ? undefined : equipment[0];
};

/**
 * Files a new `delivery` on the requested item. Other equipment on the report waits for the owner
 * to place it. With no requested item, each piece goes where it would be suggested.
 */
export const fileRequestedReport = async (ctx, delivery, { request, home }) => {
  const piece = request.itemId && findRequestedPiece(delivery.sheet, request);
  const isWhole = !request.itemId || (piece && delivery.sheet.equipment.length === 1);
  const placedDelivery = createRow(ctx, "deliveries", {
    ...delivery,
    status: isWhole ? "claimed" : "waiting",
    claimedBy: ctx.viewer.user.id,
    propertyId: home.id,
    placements: piece ? { [piece.itemId]: request.itemId } : null,
  });
  await addFirmContact(ctx, delivery, home);
  await updateFiledCopy(ctx, placedDelivery, home, { isMailed: false });
};

/** Call once any edition of a delivery is filed, with the `sheet` that it had before. */
export const completeReportedRequest = async (ctx, { id, jobId, sheet }) => {
  const request = await findJobRequest(ctx.db, jobId);
  if (!request) return;
  const delivery = await ctx.db.get("deliveries", id);
  const { itemId: pieceId } = findRequestedPiece(sheet, request) ?? sheet.equipment[0];
  const entry = delivery.placements?.[pieceId] && (await findVisit(ctx, delivery, pieceId));
  if (entry?.scope === request.scope) await completeRequest(ctx, request, entry);
};
