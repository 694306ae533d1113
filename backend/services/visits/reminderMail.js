import { mayHaveArrived } from "@tendbook/domain/features/visits/confirmations.js";
import { readSnapshot } from "../../database/reader.js";
import { renderReminderMail } from "../../views/serviceReminder.js";
import { issueLinkUrl } from "../links/linkTokens.js";
import { loadLink } from "../links/openLink.js";
import { reminderOptOutLink, serviceReminderLink } from "./reminderLinks.js";

/** Returns the subject of the mail's link, or null if the mail is no longer needed or wanted. */
const loadSubject = async (db, { reminderId, linkId }, now) => {
  if (!(await db.get("serviceReminders", reminderId))) return null;
  const link = await db.get("publicLinks", linkId);
  const opened = await loadLink({ db, now }, serviceReminderLink, { link });
  return opened && !opened.obstacle && !opened.subject.isUnsubscribed ? opened.subject : null;
};

const composeReminder = async (dependencies, { params, language }) => {
  const { store, clock } = dependencies;
  const subject = await readSnapshot(store, (db) => loadSubject(db, params, clock.now()));
  if (!subject) return null;
  const { email } = subject;
  const issueUrl = (link, linkId) => issueLinkUrl(dependencies, link, linkId, { email });
  const url = await issueUrl(serviceReminderLink, params.linkId);
  const unsubscribeUrl = await issueUrl(reminderOptOutLink, params.optOutLinkId);
  if (!url || !unsubscribeUrl) return null;
  return { to: email, message: renderReminderMail(subject, { url, unsubscribeUrl, language }) };
};

/** Devices do not hold the mail unless it fails, so its reminder carries its state. */
const settleReminder = async ({ db, now }, mail) => {
  const reminder = await db.get("serviceReminders", mail.params.reminderId);
  if (!reminder) return;
  const state = mayHaveArrived(mail) ? { status: "sent", sentAt: now } : { status: "failed" };
  if (mail.status === "cancelled") db.remove("serviceReminders", reminder.id);
  else db.put("serviceReminders", { ...reminder, ...state });
};

export const reminderComposer = { compose: composeReminder, onSettled: settleReminder };
