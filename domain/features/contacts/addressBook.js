import { businessAudience } from "../../access/audiences.js";
import { entryOf, groupBy, sortedBy } from "../../utils/lists.js";
import { newestFirst } from "../equipment/itemRecords.js";
import { getNameKey, listNameKeys } from "./names.js";

export const DETAIL_FIELDS = ["trade", "phone", "email", "firmId"];

const isFirmScope = (scope) => scope.startsWith(businessAudience(""));

/** In a firm's own records, the provider of a job's entry is that firm itself. */
const namesContact = ({ provider, jobId, scope }) =>
  Boolean(provider) && !(jobId && isFirmScope(scope));

/** A repair to no item is kept on its problem, which here counts as an entry. */
const problemToEntry = (problem) => ({
  ...problem,
  isProblem: true,
  kind: "repair",
  date: problem.resolvedDate ?? problem.createdAt.slice(0, 10),
  summary: problem.resolution ?? problem.description,
});

/** Returns the query, by table, for the rows of `scope` that name a provider. */
export const buildProviderQueries = (scope) => {
  const where = { scope, provider: { not: null } };
  return { serviceRecords: where, problems: where };
};

/** Loads the rows of `scopes` that may name a contact, without the entries of a firm's own jobs. */
export const loadProviderRecords = async (db, scopes) => {
  const { serviceRecords: where, problems } = buildProviderQueries(scopes);
  const homeScopes = scopes.filter((scope) => !isFirmScope(scope));
  const firmScopes = scopes.filter(isFirmScope);
  return {
    serviceRecords: [
      ...(await db.find("serviceRecords", { ...where, scope: homeScopes })),
      ...(await db.find("serviceRecords", { ...where, scope: firmScopes, jobId: null })),
    ],
    problems: await db.find("problems", problems),
  };
};

const isListed = ({ rows, entries }) =>
  rows.some(({ removedAt }) => !removedAt) ||
  entries.some(({ createdAt }) => rows.every(({ removedAt }) => createdAt > removedAt));

const toContact = ({ rows, entries: unsortedEntries }) => {
  const entries = newestFirst(unsortedEntries);
  const currentRows = rows.filter(({ removedAt }) => !removedAt);
  const getValue = (field) => currentRows.findLast((row) => row[field])?.[field] ?? null;
  return {
    id: (currentRows[0] ?? entries.at(-1)).id,
    name: getValue("name") ?? entries.at(-1).provider,
    ...Object.fromEntries(DETAIL_FIELDS.map((field) => [field, getValue(field)])),
    rows: currentRows,
    entries,
  };
};

/**
 * Returns one `{ id, name, trade, phone, email, rows, entries }` for each name among the rows of
 * `contacts` and the providers of the other tables. Its `id` is that of a row, or else of an entry.
 * Several buildings or devices may each have made a row; the newest that has a detail gives it.
 */
export const buildAddressBook = ({ contacts, serviceRecords, problems = [] }) => {
  const rows = sortedBy(contacts, ({ createdAt, id }) => createdAt + id);
  const groups = new Map();
  const getGroup = (key) => entryOf(groups, key, () => ({ rows: [], entries: [] }));
  const currentKeys = new Map();
  for (const row of rows) {
    const [key, ...formerKeys] = listNameKeys(row);
    getGroup(key).rows.push(row);
    for (const formerKey of formerKeys) currentKeys.set(formerKey, key);
  }
  // A name that a contact has now is no longer another's former name.
  for (const { name, removedAt } of rows) if (!removedAt) currentKeys.delete(getNameKey(name));

  const allEntries = serviceRecords.concat(problems.map(problemToEntry)).filter(namesContact);
  for (const [provider, entries] of groupBy(allEntries, (entry) => entry.provider)) {
    const key = getNameKey(provider);
    const group = getGroup(currentKeys.get(key) ?? key);
    group.entries = group.entries.concat(entries);
  }
  return [...groups.values()].filter(isListed).map(toContact);
};
