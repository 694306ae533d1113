import { loadVisible } from "@tendbook/domain/access/permissions.js";
import {
  checkOpen,
  loadBuyerRecords,
  previewOf,
} from "@tendbook/domain/features/handovers/handover.js";
import { readSnapshot } from "../../database/reader.js";
import { handoverMail } from "../../views/handoverMail.js";
import { readAs } from "../records/lists.js";

/** What an open offer holds today, for its buyer or an owner. */
export const previewHandover = (parts, user, id) =>
  readAs(parts, user, async ({ db, viewer }) => {
    await loadVisible({ db, viewer }, "handovers", id);
    const handover = await db.get("handovers", id);
    await checkOpen(db, handover);
    return previewOf(await loadBuyerRecords(db, handover, user.language));
  });

const send = ({ mailer, publicUrl }, { email, language }, about) =>
  mailer.send({ to: email, ...handoverMail({ ...about, language, url: `${publicUrl}/app/` }) });

/** A buyer with no account yet most likely reads the seller's language. */
export const mailBuyer = async (parts, { handoverId }) => {
  const { handover, reader } = await readSnapshot(parts.store, async (db) => {
    const offer = await db.get("handovers", handoverId);
    if (offer?.status !== "offered") return {};
    const [buyer] = await db.find("users", { email: offer.buyerEmail });
    return { handover: offer, reader: buyer ?? (await db.get("users", offer.sellerId)) };
  });
  if (!handover) return;
  await send(parts, { ...reader, email: handover.buyerEmail }, { handover, news: "waiting" });
};

export const mailOwner = async (parts, { handoverId, ownerId, status }) => {
  const [handover, owner] = await readSnapshot(parts.store, async (db) => [
    await db.get("handovers", handoverId),
    await db.get("users", ownerId),
  ]);
  if (handover && owner) await send(parts, owner, { handover, news: status });
};
