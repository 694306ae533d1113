import {
  compareVisitTimes,
  findConfirmedTimes,
  listVisitTimes,
} from "@tendbook/domain/features/visits/confirmations.js";
import { readSnapshot } from "../../database/reader.js";
import { renderVisitMail } from "../../views/visitMail.js";

/** Returns null if a later change has replaced the mail, or the customer knows all that it says. */
const loadConfirmation = async (db, { id, jobId, senderId, params }, now) => {
  const job = await db.get("jobs", jobId);
  if (job && (job.completedDate || listVisitTimes(job).join() !== params.times.join())) return null;
  // The mail about a deleted job has what it needs of the job in `params`.
  const { customerId, propertyId } = job ?? params;
  const customer = await db.get("customers", customerId);
  if (!customer?.email) return null;
  const otherMails = { jobId, to: customer.email, id: { not: id } };
  const confirmedTimes = params.confirmedTimes ?? (await findConfirmedTimes(db, otherMails));
  const comparison = compareVisitTimes(confirmedTimes, params.times, now);
  if (!comparison) return null;

  const firm = await db.get("businesses", customer.businessId);
  const timeZone = firm.timeZone ?? (await db.get("users", senderId))?.timeZone ?? "UTC";
  return { ...comparison, firm, customer, timeZone, site: await db.get("properties", propertyId) };
};

export const composeConfirmation = async ({ store, clock }, mail) => {
  const confirmation = await readSnapshot(store, (db) => loadConfirmation(db, mail, clock.now()));
  if (!confirmation) return null;
  const message = renderVisitMail({ ...confirmation, language: mail.language ?? "en" });
  return { to: confirmation.customer.email, message };
};
