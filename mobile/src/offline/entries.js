// An outbox entry is an operation (`id, name, input, seen, editedAt`) with:
//
// - `version`, `order`, `files` and `waitsFor`.
// - `epoch` (see `epochs.js`), and `isReplay` if the server has acknowledged it before.
// - `draftToken`: that of the form draft which it saves, if any.
// - `subject`: the `id`, `scope` and `label` of the row that it is about.
// - `context`: the `currency` of its amounts, and the `records` that it names or belongs to, as
//   `{ table, id, label }`. They are copied, since an entry is refused when they are gone.
// - `requires`: the ids of the entries that add the rows which it names.
// - Once refused, the `failure` code that parks it, and the `failedFileKey` if a file is at fault.
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { FORMAT_VERSION } from "./formatVersion.js";

const MAX_CONTEXT_RECORDS = 20;
const LABEL_FIELDS = ["name", "title", "summary", "label", "description", "text", "problem"];

/** Maps a field such as `itemId` to the table whose row it names. */
const REFERENCED_TABLES = Object.assign(
  {},
  ...Object.values(ENTITIES).map(({ references }) => references),
);

export const getRowLabel = (row) => LABEL_FIELDS.map((field) => row[field]).find(Boolean);

export const createEntry = ({ name, input, seen, waitsFor, draftToken, files = [] }, editedAt) => ({
  id: newId(),
  version: FORMAT_VERSION,
  name,
  input,
  seen,
  waitsFor,
  draftToken,
  editedAt,
  files: files.map(({ content, uri, ...file }) => file),
});

/** Returns the part of an entry that the server gets. */
export const toOperation = ({ id, name, input, seen, editedAt }) => ({
  id,
  name,
  input,
  seen,
  editedAt,
});

/** Returns `{ table, row }` for `row`, if it exists, and then for its ancestors. */
export const listLineage = (getRow, table, row) => {
  if (!row) return [];
  const ancestors = Object.entries(ENTITIES[table].parents)
    .reverse()
    .flatMap(([field, parent]) => listLineage(getRow, parent, getRow(parent, row[field])));
  return [{ table, row }, ...ancestors];
};

export const getCurrency = (lineage) => lineage.map(({ row }) => row.currency).find(Boolean);

/** Returns `{ table, id }` for each row that the `input` of `command` names. */
const listReferences = (command, input) =>
  Object.entries(input).flatMap(([field, value]) => {
    const table = field === "id" ? command.table : REFERENCED_TABLES[field.replace(/Ids$/, "Id")];
    return table && value ? [value].flat().map((id) => ({ table, id })) : [];
  });

const listContextRecords = (references, getRow) => {
  const lineage = references
    .slice(0, MAX_CONTEXT_RECORDS)
    .flatMap(({ table, id }) => listLineage(getRow, table, getRow(table, id)));
  const records = new Map(
    lineage.map(({ table, row }) => [row.id, { table, id: row.id, label: getRowLabel(row) }]),
  );
  return [...records.values()];
};

/** Completes `entry` from the outcome of running it on this device. */
export const describeEntry = (entry, { command, input, row }, { getRow, creators }) => {
  const subject = row ?? getRow(command.table, input.id);
  const references = listReferences(command, input).filter(
    ({ id }) => creators.get(id) !== entry.id,
  );
  const currency = getCurrency(listLineage(getRow, command.table, subject));
  return {
    ...entry,
    input,
    subject: subject ? { id: subject.id, scope: subject.scope, label: getRowLabel(subject) } : {},
    context: { currency, records: listContextRecords(references, getRow) },
    requires: unique(references.flatMap(({ id }) => creators.get(id) ?? [])),
  };
};

/** Returns `entry` as it was before it was parked. */
export const withoutFailure = ({ failure, failedFileKey, ...entry }) => entry;
