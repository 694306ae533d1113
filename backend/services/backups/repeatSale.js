import { setDecision } from "@tendbook/domain/access/disclosures.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import {
  acceptHandover,
  offerHandover,
} from "@tendbook/domain/features/handovers/commands/offers.js";
import { loadOfferDisclosures } from "@tendbook/domain/features/handovers/handover.js";
import { findLandlordIds } from "@tendbook/domain/features/rentals/commands/mails.js";
import { replayConsents } from "./replaySharing.js";

/** The journal has only the hashes of consents, so each is tried, and kept if it has that one. */
const restoreConsents = async (ctx, offer) => {
  const { db, entries } = ctx;
  const hashesById = new Map(
    entries.filter(({ kind }) => kind === "consents").map((entry) => [entry.id, entry.grantHashes]),
  );
  for (const disclosure of await loadOfferDisclosures(db, offer)) {
    const { table, row } = disclosure;
    db.put(table, setDecision(await db.get(table, row.id), disclosure, true));
    await replayConsents(ctx, { table, id: row.id, grantHashes: hashesById.get(row.id) ?? [] });
  }
};

/** Makes an offer that the backup lacks, for those of its items and documents that it has. */
const repeatOffer = async (ctx, home, { id, sale }, buyer) => {
  const filterStoredIds = async (table, ids) =>
    (await ctx.db.find(table, { id: ids, scope: home.scope })).map((row) => row.id);
  const offer = await offerHandover.run(ctx, {
    id,
    propertyId: home.id,
    buyerEmail: buyer.email,
    itemIds: await filterStoredIds("items", sale.itemIds),
    documentIds: await filterStoredIds("documents", sale.documentIds),
    extras: sale.extras,
    disclosures: [],
  });
  await restoreConsents(ctx, offer);
  return offer;
};

/** Gives `home` to the buyer who accepted it after the backup, if there is one. */
export const repeatSale = async (ctx, home, seller) => {
  const { db, entries } = ctx;
  const entry = entries.find(({ scope, sale }) => sale && scope === home.scope);
  const buyer = entry && (await db.get("users", entry.sale.buyerId));
  const isOwner = (await findLandlordIds(db, home.scope)).includes(seller.id);
  if (!buyer || !isOwner || home.soldAt) return;

  const offer =
    (await db.get("handovers", entry.id)) ??
    (await repeatOffer({ ...ctx, viewer: await loadViewer(db, seller) }, home, entry, buyer));
  // The backup may have the offer under a former co-owner or a mistyped address.
  db.put("handovers", {
    ...offer,
    status: "offered",
    sellerId: seller.id,
    buyerEmail: buyer.email,
  });
  await acceptHandover.run({ ...ctx, viewer: await loadViewer(db, buyer) }, { id: offer.id });
};
