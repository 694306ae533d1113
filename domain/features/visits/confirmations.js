import { sortedBy, unique } from "../../utils/lists.js";
import { listVisits } from "./visits.js";

/** This kind of mail has the times that it states as `params.times`. */
export const CONFIRMATION_KIND = "visitConfirmation";

/** Two technicians who come together are one time to the customer. */
export const listVisitTimes = (job) =>
  job.status === "cancelled" ? [] : unique(listVisits(job).map(({ scheduledAt }) => scheduledAt));

export const mayHaveArrived = ({ status, failure, sendingSince }) =>
  status === "sent" || failure === "mail_unconfirmed" || Boolean(sendingSince);

/** Returns the visit times in the last confirmation that matches `where` and may have arrived. */
export const findConfirmedTimes = async (db, where) => {
  const mails = await db.find("mails", { ...where, kind: CONFIRMATION_KIND });
  const getTime = ({ sentAt, sendingSince, createdAt }) => sentAt ?? sendingSince ?? createdAt;
  return sortedBy(mails.filter(mayHaveArrived), getTime).at(-1)?.params.times ?? [];
};

/**
 * Returns what to tell a customer who knows of `confirmedTimes`, as `{ change, times, droppedTimes }`,
 * or null if nothing differs after `now`. `change` is "booked", "changed" or "cancelled".
 */
export const compareVisitTimes = (confirmedTimes, currentTimes, now) => {
  const knownTimes = confirmedTimes.filter((time) => time > now);
  const times = currentTimes.filter((time) => time > now);
  const droppedTimes = knownTimes.filter((time) => !times.includes(time));
  if (knownTimes.join() === times.join()) return null;
  const change = !times.length ? "cancelled" : droppedTimes.length ? "changed" : "booked";
  return { change, times, droppedTimes };
};
