import { readSnapshot } from "../../database/reader.js";
import { handoverMail } from "../../views/handoverMail.js";

const renderMessage = ({ publicUrl }, content) => ({
  message: handoverMail({ ...content, url: `${publicUrl}/app/` }),
});

/** A buyer with no account yet most likely reads the seller's language. */
export const composeOffer = async (dependencies, mail) => {
  const [handover, [buyer]] = await readSnapshot(dependencies.store, async (db) => [
    await db.get("handovers", mail.handoverId),
    await db.find("users", { email: mail.to }),
  ]);
  if (handover?.status !== "offered" || handover.buyerEmail !== mail.to) return null;
  const language = buyer?.language ?? mail.language;
  return renderMessage(dependencies, { handover, news: "waiting", language });
};

export const composeOwnerUpdate = async (dependencies, { handoverId, params, language }) => {
  const handover = await readSnapshot(dependencies.store, (db) => db.get("handovers", handoverId));
  return handover && renderMessage(dependencies, { handover, news: params.status, language });
};
