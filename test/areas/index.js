import accounts from "./accounts.js";
import billing from "./billing.js";
import business from "./business.js";
import checklists from "./checklists.js";
import claims from "./claims.js";
import contacts from "./contacts.js";
import dictation from "./dictation.js";
import equipment from "./equipment.js";
import exportsArea from "./exports.js";
import handovers from "./handovers.js";
import imports from "./imports.js";
import labels from "./labels.js";
import links from "./links.js";
import mail from "./mail.js";
import maintenance from "./maintenance.js";
import media from "./media.js";
import members from "./members.js";
import outlook from "./outlook.js";
import papers from "./papers.js";
import phones from "./phones.js";
import problems from "./problems.js";
import properties from "./properties.js";
import quotes from "./quotes.js";
import reminders from "./reminders.js";
import rentals from "./rentals.js";
import reports from "./reports.js";
import search from "./search.js";
import serviceRequests from "./serviceRequests.js";
import setup from "./setup.js";
import sharing from "./sharing.js";
import sync from "./sync.js";
import trash from "./trash.js";
import visits from "./visits.js";

/**
 * What the tests that span the whole product need to know of each area:
 *
 * - `build(world, server)` makes one of each record as `world.account`, and returns them by name.
 * - `endpoints` are `[route, command, (world) => input]`: every route and command, with a valid input
 *   that names as many ids as it can. Either of the first two is null where there is none.
 * - `screens` maps a test login to the paths that it can open in the demo records. In a path,
 *   `{table}` or `{table:Some text}` stands for the id of a row that this login sees, and
 *   `{table:Some text|field}` for another of its fields.
 */
export const AREAS = [
  accounts,
  sync,
  media,
  properties,
  members,
  mail,
  equipment,
  papers,
  trash,
  maintenance,
  search,
  business,
  checklists,
  billing,
  claims,
  contacts,
  links,
  quotes,
  reports,
  dictation,
  rentals,
  problems,
  labels,
  reminders,
  sharing,
  outlook,
  setup,
  imports,
  exportsArea,
  handovers,
  phones,
  visits,
  serviceRequests,
];
