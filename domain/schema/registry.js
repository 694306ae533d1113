import accounts from "../tables/accounts.js";
import business from "../tables/business.js";
import handovers from "../tables/handovers.js";
import household from "../tables/household.js";
import reminders from "../tables/reminders.js";
import rentals from "../tables/rentals.js";
import reports from "../tables/reports.js";
import sharing from "../tables/sharing.js";
import { groupBy } from "../utils/lists.js";

/**
 * The tables of users' records. Every row has an `id`, a `createdAt` and a `scope`: the audience
 * that owns it. A table declares:
 *
 * - `fields`: what else its owners see. Nothing unlisted ever leaves the server.
 * - `parents`: field → table. The row is purged with its parent, and shown or hidden with it.
 * - `links`: field → table. The field is emptied when the row that it names is purged.
 * - `files(row)`: the media keys that it holds. It may be given a guest's narrower view.
 * - `holdsPdfs`: its files may be PDFs as well as pictures.
 * - `archived(db, row)`: true for a row that devices fetch on demand instead of holding.
 */
export const TABLES = {
  ...accounts,
  ...household,
  ...business,
  ...rentals,
  ...reports,
  ...reminders,
  ...sharing,
  ...handovers,
};

export const ownerFields = Object.fromEntries(
  Object.entries(TABLES).map(([name, { fields }]) => [
    name,
    ["id", "scope", "createdAt", ...fields],
  ]),
);

/** For each table, a row of nulls. Copying it is faster than adding each field to an object. */
export const BLANK_ROWS = Object.fromEntries(
  Object.entries(ownerFields).map(([table, fields]) => [
    table,
    Object.fromEntries(fields.map((field) => [field, null])),
  ]),
);

const groupReferrersByTarget = (relation) =>
  groupBy(
    Object.entries(TABLES).flatMap(([table, declared]) =>
      Object.keys(declared[relation] ?? {}).map((field) => ({ table, field })),
    ),
    ({ table, field }) => TABLES[table][relation][field],
  );

const REFERRERS = {
  parents: groupReferrersByTarget("parents"),
  links: groupReferrersByTarget("links"),
};

/** Every `{ table, field }` whose `relation` ("parents" or "links") points at `target`. */
export const referrersOf = (target, relation) => REFERRERS[relation].get(target) ?? [];

export const filesOf = (table, row) => (row && TABLES[table]?.files?.(row)?.filter(Boolean)) || [];

/** The media keys that a change puts on its row. */
export const filesAdded = ({ table, before, after }) => {
  const held = filesOf(table, before);
  return filesOf(table, after).filter((key) => !held.includes(key));
};
