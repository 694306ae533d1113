import { jobSigningLink } from "../business/signingLink.js";
import { quoteLink } from "../quotes/quoteLink.js";
import { calendarLink } from "../reminders/calendar.js";
import { unsubscribeLink } from "../reminders/unsubscribeLink.js";
import { inspectionSigningLink } from "../rentals/inspectionLink.js";
import { serviceRequestLink } from "../serviceRequests/requestLink.js";
import { browserShareLink, shareLink } from "../sharing/shareLinks.js";
import { reminderOptOutLink, serviceReminderLink } from "../visits/reminderLinks.js";

/** Every kind of public link. */
export const LINKS = [
  shareLink,
  browserShareLink,
  calendarLink,
  // Those below take an answer.
  unsubscribeLink,
  quoteLink,
  jobSigningLink,
  inspectionSigningLink,
  serviceReminderLink,
  reminderOptOutLink,
  serviceRequestLink,
];
