import { dateIn } from "@tendbook/domain/utils/dates.js";

/** Resolves to the day on which a sent `mail` went, in its sender's time zone. */
export const loadSentDate = async (db, { senderId, sentAt }) =>
  dateIn(sentAt, (await db.get("users", senderId))?.timeZone ?? "UTC");
