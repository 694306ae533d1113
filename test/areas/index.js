import business from "./business.js";
import household from "./household.js";
import imports from "./imports.js";
import portability from "./portability.js";
import reminders from "./reminders.js";
import rentals from "./rentals.js";
import reports from "./reports.js";
import scan from "./scan.js";
import sharing from "./sharing.js";

/**
 * What the tests that span the whole product need to know of each area:
 *
 * - `build(world, server)` makes one of each record as `world.account`, and returns them by name.
 * - `doors` are `[route, command, (world) => input]`: every route and command, with a valid input
 *   that names as many ids as it can. Either of the first two is null where there is none.
 * - `screens` maps a test login to the paths that it can open in the demo records. In a path,
 *   `{table}` or `{table:Some text}` stands for the id of a row that this login sees, and
 *   `{table:Some text|field}` for another of its fields.
 */
export const AREAS = [
  household,
  business,
  reports,
  rentals,
  scan,
  reminders,
  sharing,
  imports,
  portability,
];
