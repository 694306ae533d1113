import { notesRule } from "../../../schema/fieldTypes.js";
import { entryOf, groupBy, unique } from "../../../utils/lists.js";
import { checked, isSameText } from "../cells.js";

/**
 * A merge keeps the first value of each field. True if `text` differs from the first one that was
 * given for `key`, so that its cell must go into the notes.
 */
export const conflictsWithFirst = (firstTexts, key, text) => {
  const firstText = entryOf(firstTexts, JSON.stringify(key), () => text);
  return !isSameText(firstText, text);
};

/** Returns the first of `records`, with each blank among `fields` filled from the others. */
const fillBlanks = (records, fields) => {
  const filled = { ...records[0] };
  for (const field of fields) {
    const source = records.find((record) => record[field] != null);
    if (source) filled[field] = source[field];
    const precision = source?.precision?.[field];
    if (precision) filled.precision = { ...filled.precision, [field]: precision };
  }
  return filled;
};

/** Returns one record with the values and parts of all `records`, and equal parts merged in turn. */
const mergeRecords = (records, { parts, fillableFields }) => {
  const merged = fillBlanks(records, fillableFields);
  for (const part of parts.filter(({ table }) => records.some((record) => record[table]))) {
    const all = records.flatMap((record) => record[part.table] ?? []);
    const groups = groupBy(all, (record) => part.getMergeKey(record) || record);
    merged[part.table] = [...groups.values()].map((group) => mergeRecords(group, part));
  }
  return merged;
};

/** Joins the distinct notes of `records`. A line that all of them have stands once. */
const mergeNotes = (records) => {
  const texts = unique(records.flatMap(({ notes }) => notes ?? []));
  const [first = [], ...others] = texts.map((text) => text.split("\n"));
  const sharedLines = first.filter((line) => others.every((lines) => lines.includes(line)));
  return [...first, ...others.flat().filter((line) => !sharedLines.includes(line))].join("\n");
};

const mergeEntries = (entries, type) => {
  const records = entries.map(({ record }) => record);
  const { value: notes, error } = checked(notesRule, mergeNotes(records));
  // Notes too long for one record are kept whole by keeping the rows apart.
  return error ? entries : { ...entries[0], record: { ...mergeRecords(records, type), notes } };
};

/**
 * A customer who stands on several rows is one customer with several sites. The first row stands
 * for them all, so only a later one among `skippedRows` is left out here.
 */
export const mergeRepeats = (entries, { getRepeatKey, type }, skippedRows) => {
  if (!getRepeatKey) return entries;
  const getKey = (entry) => (!entry.exportedId && getRepeatKey(entry)) || entry;
  return [...groupBy(entries, getKey).values()].flatMap(([first, ...others]) => {
    const repeats = others.filter(({ row }) => !skippedRows.has(row));
    return repeats.length ? mergeEntries([first, ...repeats], type) : first;
  });
};
