import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import {
  checkLink,
  createRow,
  mergeFields,
  withoutPhoto,
  withPhoto,
} from "../../../commands/rows.js";
import { invalidField } from "../../../errors/refusal.js";
import { id, ids } from "../../../schema/fieldRules.js";
import { MAX_PHOTOS } from "../../../schema/fieldTypes.js";
import { ENTITIES } from "../../../schema/registry.js";
import { defineTrashCommand } from "../../trash/commands/trashRecord.js";
import { isClaimOpen } from "../status.js";

const TABLE = "claims";

/** A step that the claim has not reached has no date, and the one that it is at defaults to today. */
const resolveDates = (claim, today) => {
  const { status, sentDate, closedDate } = claim;
  if (!isClaimOpen(claim)) return { sentDate, closedDate: closedDate ?? today };
  return { sentDate: status === "sent" ? (sentDate ?? today) : null, closedDate: null };
};

const saveClaim = async (ctx, row) => {
  const link = { table: "warranties", field: "warrantyId", row, sharing: "itemId" };
  const warrantyId = await checkLink(ctx, link);
  const { sentDate, closedDate } = resolveDates(row, ctx.getToday());
  if (sentDate && closedDate && closedDate < sentDate) {
    throw invalidField("closedDate", "closed_before_sent");
  }
  return ctx.db.put(TABLE, { ...row, warrantyId, sentDate, closedDate });
};

export const addClaim = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.claims.inputSchema.extend({ itemId: id, photoKeys: ids(MAX_PHOTOS).default([]) }),
  run: async (ctx, input) => {
    const { scope } = await loadPermitted(ctx, "items", input.itemId);
    return saveClaim(ctx, createRow(ctx, TABLE, { ...input, scope }));
  },
});

export const editClaim = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.claims.inputSchema.partial(),
  run: (ctx, row, changes) => saveClaim(ctx, mergeFields(ctx, row, changes)),
});

export const deleteClaim = defineTrashCommand(TABLE);

const definePhotoCommand = (changePhotos) =>
  defineUpdateCommand({
    table: TABLE,
    capability: "edit",
    input: z.object({ mediaKey: id }),
    run: (ctx, row, { mediaKey }) => ctx.db.put(TABLE, changePhotos(row, mediaKey)),
  });

export const addClaimPhoto = definePhotoCommand(withPhoto);

export const removeClaimPhoto = definePhotoCommand(withoutPhoto);
