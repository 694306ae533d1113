import accounts from "./accounts";
import billing from "./billing";
import business from "./business";
import checklists from "./checklists";
import claims from "./claims";
import contacts from "./contacts";
import dictation from "./dictation";
import equipment from "./equipment";
import exportsArea from "./exports";
import handovers from "./handovers";
import home from "./home";
import imports from "./imports";
import labels from "./labels";
import mail from "./mail";
import maintenance from "./maintenance";
import members from "./members";
import outlook from "./outlook";
import papers from "./papers";
import properties from "./properties";
import quotes from "./quotes";
import reminders from "./reminders";
import rentals from "./rentals";
import reports from "./reports";
import search from "./search";
import serviceRequests from "./serviceRequests";
import settings from "./settings";
import setup from "./setup";
import sharing from "./sharing";
import sync from "./sync";
import trash from "./trash";
import visits from "./visits";

/**
 * Each folder is an area of the app, and lists its `tabs` and `screens` by name, with their
 * paths. Its `slots` add to the screens that all areas share, which so need not know of it:
 *
 * | Slot               | Holds components that are                     | Props        |
 * | ------------------ | --------------------------------------------- | ------------ |
 * | background         | always mounted, and draw nothing              | navigation   |
 * | header             | icon buttons in the tabs' header              |              |
 * | homeNotices        | cards at the top of Home                      |              |
 * | homeSections       | sections on Home, after what is urgent        |              |
 * | firmSections       | sections on a firm's Home, beside the week    | business     |
 * | homeToDos          | cards on Home for what can wait               |              |
 * | missingNotices     | notices on the screen of a missing record     |              |
 * | propertyCards      | cards on a property                           | property     |
 * | propertyLinks      | rows on a property                            | property     |
 * | itemFields         | fields in the item editor                     | property     |
 * | itemCards          | cards at the top of an item's Info            | item         |
 * | itemSections       | sections under an item's facts                | item         |
 * | itemLinks          | rows at the end of an item's Info, for owners | item         |
 * | entryCards         | cards on a service record                     | entry        |
 * | taskControls       | controls under a task's buttons               | task         |
 * | problemControls    | controls under a problem's buttons            | problem      |
 * | taskNotices        | notices at the top of Tasks                   |              |
 * | moreLinks          | rows in More                                  | workspace    |
 * | moreSetupLinks     | rows in More that add records in bulk         | workspace    |
 * | settingsCards      | cards in Settings                             |              |
 * | propertyDetail     | the detail pane of a list of properties       | id           |
 * | jobChargeControls  | controls under a job's lines                  | job          |
 * | jobPayments        | a job's payments, and what is still owed      | file         |
 * | jobItemRows        | rows under a piece of a job's equipment       | file, item   |
 * | jobItemControls    | buttons beside an open job's Add equipment    | job, size    |
 * | jobItemSections    | sections after a job's equipment              | file, size   |
 * | jobNoteControls    | controls under a job's notes                  | job          |
 * | jobQuotes          | sections under a job's lines                  | job, quotes  |
 * | quoteLines         | the editor of the lines that a quote takes    | id           |
 * | jobReportNotices   | notices at the top of a job and its report    | job          |
 * | jobFollowUps       | offers under a job's notices and payments     | job          |
 * | reportActions      | buttons under a report                        | job, invoice |
 *
 * Three slots hold descriptions instead:
 * - `overviews`: `{ kinds, Overview }`, Home in those workspaces. It places `notices` and
 *   `workspaceList`.
 * - `recordKinds`: `{ key, find(view, workspace), dateOf(row), textOf(row, view), Row, Detail, screen }`.
 *   With `getTypeLabelKey(row)`, the kind can be filtered by type.
 * - `searchSources`: `{ table, Row, screen }`, for a table of the domain's search `SOURCES`. `idField`
 *   holds the id that `screen` takes, and `excerptFields` are searched but not shown by `Row`. With
 *   no `screen`, `Row` opens itself. With `group` and no `Row`, a row is a part of the row `idField`
 *   of the table `group`, and is shown as that. A row is found only by a user who has the
 *   source's `capability`, if it names one.
 */
const AREAS = [
  home,
  search,
  properties,
  equipment,
  maintenance,
  business,
  billing,
  checklists,
  claims,
  contacts,
  serviceRequests,
  members,
  mail,
  dictation,
  reports,
  rentals,
  labels,
  settings,
  trash,
  reminders,
  sharing,
  outlook,
  setup,
  papers,
  imports,
  handovers,
  exportsArea,
  visits,
  quotes,
  sync,
  accounts,
];

const gather = (part) => Object.assign({}, ...AREAS.map((area) => area[part]));

export const TABS = gather("tabs");

export const SCREENS = gather("screens");

export const SLOTS = Object.fromEntries(
  Object.keys(gather("slots")).map((name) => [
    name,
    AREAS.flatMap(({ slots }) => slots?.[name] ?? []),
  ]),
);
