import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import {
  defineCommand,
  defineCreateCommand,
  defineUpdateCommand,
} from "../../../commands/define.js";
import { insert } from "../../../commands/rows.js";
import { invalidField, notFound, refused } from "../../../errors/refusal.js";
import { id } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { passOnContacts } from "../../contacts/commands/keepContact.js";
import { queueMail } from "../../mail/queueMail.js";
import { copyProperty, idForCopy } from "../../properties/commands/propertyCopies.js";
import { disclosuresRule, saveDecisions } from "../../sharing/decisions.js";
import { getHandoverShare } from "../../sharing/recipients.js";
import { canBeSold, checkOpen, loadOfferDisclosures, loadOfferedRecords } from "../handover.js";
import { markSold } from "./markSold.js";

const tellOwners = async (ctx, handover) => {
  const { id: handoverId, scope, status } = handover;
  const mail = { kind: "handoverUpdate", scope, handoverId, params: { status } };
  const owners = await ctx.db.find("memberships", { scope, role: "owner", status: "active" });
  for (const { userId } of owners) await queueMail(ctx, { ...mail, recipientId: userId });
  return handover;
};

const announceOffer = async (ctx, handover) => {
  const { id: handoverId, scope, buyerEmail } = handover;
  ctx.emit("handoverOffered", { handoverId });
  await queueMail(ctx, { kind: "handoverOffer", scope, handoverId, to: buyerEmail });
  return tellOwners(ctx, handover);
};

const checkBuyer = ({ viewer }, buyerEmail) => {
  if (buyerEmail === viewer.user.email) throw invalidField("buyerEmail", "own_address");
};

export const offerHandover = defineCreateCommand({
  table: "handovers",
  capability: "administer",
  input: ENTITIES.handovers.inputSchema.extend({ disclosures: disclosuresRule }),
  run: async (ctx, { disclosures: decisions, ...input }) => {
    const { db, viewer } = ctx;
    const property = await loadPermitted(ctx, "properties", input.propertyId);
    const { scope } = property;
    if (!canBeSold(property)) throw refused("not_for_sale");
    checkBuyer(ctx, input.buyerEmail);
    const items = await db.find("items", { id: input.itemIds, scope });
    if (items.length < input.itemIds.length) throw notFound();
    const { documentIds = [] } = input;
    const documents = await db.find("documents", { id: documentIds, scope });
    if (documents.length < documentIds.length) throw notFound();
    const waiting = await db.find("handovers", { scope, status: "offered" });
    if (waiting.length) throw refused("handover_waiting");

    const handover = insert(ctx, "handovers", {
      ...input,
      scope,
      propertyName: property.name,
      address: property.address,
      sellerId: viewer.user.id,
      sellerName: viewer.user.displayName ?? viewer.user.email,
      status: "offered",
    });
    await saveDecisions(db, await loadOfferDisclosures(db, handover), decisions);
    return announceOffer(ctx, handover);
  },
});

/** Readdresses an open offer. The previous address can no longer see or accept it. */
export const correctHandover = defineUpdateCommand({
  table: "handovers",
  capability: "administer",
  input: ENTITIES.handovers.inputSchema.pick({ buyerEmail: true }),
  run: (ctx, handover, { buyerEmail }) => {
    if (handover.status !== "offered") throw refused("handover_closed");
    checkBuyer(ctx, buyerEmail);
    return announceOffer(ctx, ctx.db.put("handovers", { ...handover, buyerEmail }));
  },
});

const close = (ctx, handover, status) => ctx.db.put("handovers", { ...handover, status });

const findAsBuyer = async ({ db, viewer }, handoverId) => {
  const handover = await db.get("handovers", handoverId);
  return handover?.buyerEmail === viewer.user.email ? handover : null;
};

/** The buyer declines an offer, or an owner withdraws it. */
export const endHandover = defineUpdateCommand({
  table: "handovers",
  capability: "administer",
  load: async (ctx, table, handoverId) =>
    (await findAsBuyer(ctx, handoverId)) ?? loadPermitted(ctx, table, handoverId),
  run: async (ctx, handover) => {
    if (handover.status === "accepted") throw refused("handover_closed");
    if (handover.status !== "offered") return handover;
    if (!(await findAsBuyer(ctx, handover.id))) return close(ctx, handover, "withdrawn");
    return tellOwners(ctx, close(ctx, handover, "declined"));
  },
});

/** Gives the buyer a property of their own, which it returns, and freezes the sellers'. */
export const acceptHandover = defineCommand({
  table: "properties",
  capability: "manageOwnAccount",
  input: z.object({ id }),
  copiesFiles: true,
  run: async (ctx, input) => {
    const handover = await findAsBuyer(ctx, input.id);
    if (!handover) throw notFound();
    const copyId = await idForCopy(ctx, handover.id);
    const acceptedBefore = await ctx.db.get("properties", copyId);
    if (acceptedBefore) return acceptedBefore;

    await checkOpen(ctx.db, handover);
    const bought = await copyProperty(ctx, await loadOfferedRecords(ctx.db, handover), {
      ...getHandoverShare(handover),
      propertyId: copyId,
      language: ctx.viewer.user.language,
    });
    const property = await ctx.db.get("properties", handover.propertyId);
    await passOnContacts(ctx, property);
    await markSold(ctx, property, ctx.receivedAt);
    await tellOwners(ctx, close(ctx, handover, "accepted"));
    return bought;
  },
});
