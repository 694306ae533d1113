import { createMailListener } from "../../services/mail/deliverMail.js";
import accounts from "./accounts.js";
import billing from "./billing.js";
import business from "./business.js";
import portability from "./handovers.js";
import housekeeping from "./housekeeping.js";
import quotes from "./quotes.js";
import papers from "./papers.js";
import reminders from "./reminders.js";
import rentals from "./rentals.js";
import reports from "./reports.js";
import serviceRequests from "./serviceRequests.js";
import visits from "./visits.js";

/**
 * An area's `listeners` map each event to named functions, run as
 * `listener(dependencies, payload, { attempts, isLastAttempt })` and tried again later if they
 * throw. Its `periodicJobs` run as `job(dependencies)` every minute, in every server process. A long
 * one of either kind ends when `dependencies.shutdownSignal` aborts. Its `mails` map each kind of
 * mail to a composer: see `createMailListener`.
 */
const AREAS = [
  housekeeping,
  accounts,
  billing,
  business,
  quotes,
  reports,
  rentals,
  reminders,
  papers,
  portability,
  serviceRequests,
  visits,
];

const gather = (pick) => Object.assign({}, ...AREAS.map(pick));

const deliverMail = createMailListener(gather(({ mails }) => mails));

export const listenersOf = (event) =>
  event === "mailQueued" ? { deliverMail } : gather(({ listeners }) => listeners?.[event]);

export const PERIODIC_JOBS = gather(({ periodicJobs }) => periodicJobs);
