import { queueMail } from "../../mail/queueMail.js";

export const findLandlordIds = async (db, scope) => {
  const owners = await db.find("memberships", { scope, role: "owner", status: "active" });
  return owners.map(({ userId }) => userId);
};

/** Queues one `mail` for each recipient, so that a failure affects no other. */
export const queueMails = async (ctx, mail, recipientIds) => {
  for (const recipientId of recipientIds) await queueMail(ctx, { ...mail, recipientId });
};

export const mailInspection = (ctx, { id: inspectionId, scope }, recipientIds) =>
  queueMails(ctx, { kind: "inspection", scope, inspectionId }, recipientIds);
