import business from "./business.js";
import portability from "./handovers.js";
import housekeeping from "./housekeeping.js";
import reminders from "./reminders.js";
import rentals from "./rentals.js";
import reports from "./reports.js";

/**
 * An area's `listeners` map each event to named functions, run as `listener(parts, payload)` and
 * tried again later if they throw. Its `chores` run as `chore(parts)` every minute, in every
 * server process.
 */
const AREAS = [housekeeping, business, reports, rentals, reminders, portability];

const gather = (pick) => Object.assign({}, ...AREAS.map(pick));

export const listenersOf = (event) => gather(({ listeners }) => listeners?.[event]);

export const CHORES = gather(({ chores }) => chores);
