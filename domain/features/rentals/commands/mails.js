import { unique } from "../../../utils/lists.js";
import { queueMail } from "../../mail/queueMail.js";
import { findOwners } from "../../members/members.js";

export const findLandlordIds = async (db, scope) =>
  (await findOwners(db, scope)).map(({ userId }) => userId);

/** Queues one `mail` for each recipient, so that a failure affects no other. */
export const queueMails = async (ctx, mail, recipientIds) => {
  for (const recipientId of recipientIds) await queueMail(ctx, { ...mail, recipientId });
};

export const mailInspection = (ctx, { id: inspectionId, scope }, recipientIds) =>
  queueMails(ctx, { kind: "inspection", scope, inspectionId }, recipientIds);

/** Mails a locked inspection to both parties, and to the address that was sent a link to sign it. */
export const mailInspectionCopies = async (ctx, inspection) => {
  const { db } = ctx;
  const { id: inspectionId, scope, keeperIds } = inspection;
  const userIds = unique([...(await findLandlordIds(db, scope)), ...keeperIds]);
  await mailInspection(ctx, inspection, userIds);

  const [link] = await db.find("publicLinks", { inspectionId, revokedAt: null });
  const to = link?.params.email;
  const users = await db.find("users", { id: userIds });
  if (to && !users.some(({ email }) => email === to)) {
    await queueMail(ctx, { kind: "inspection", scope, inspectionId, to });
  }
};
