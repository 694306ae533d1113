import { digestOfText } from "../../utils/digest.js";
import { unique } from "../../utils/lists.js";

// A signature and a sent report each keep a snapshot of the work that the customer was shown.
// Comparing it with the report as it stands gives what has changed since.

export const NOTE_DIGEST_LENGTH = 16;

export const NO_CHANGES = { added: [], removed: [] };

export const splitParagraphs = (text) => (text ?? "").split("\n").filter(Boolean);

const digestParagraph = (text) => digestOfText(text).slice(0, NOTE_DIGEST_LENGTH);

/**
 * Returns the snapshot of a report's `content`. Notes are kept as digests, so that one which is
 * later made internal is in no document.
 */
export const createWorkSnapshot = ({ problem, notes, photoKeys, equipment }) => ({
  problem,
  equipment: equipment.map(({ itemId, name, summary, tasksDone }) => ({
    itemId,
    name,
    summary,
    taskTitles: tasksDone.map(({ title }) => title),
  })),
  noteDigests: unique(splitParagraphs(notes)).map(digestParagraph),
  photoKeys,
});

/** A statement is one thing that a report says. `kind`, `itemId` and `value` identify it. */
const listStatements = ({ problem, equipment, noteDigests, photoKeys }) =>
  [
    { kind: "problem", value: problem, text: problem },
    ...equipment.flatMap(({ itemId, name, summary, taskTitles }) => [
      { kind: "equipment", itemId, value: itemId, text: name },
      ...[summary, ...taskTitles].map((text) => ({
        kind: "work",
        itemId,
        name,
        value: text,
        text,
      })),
    ]),
    ...noteDigests.map((value) => ({ kind: "note", value })),
    ...photoKeys.map((value) => ({ kind: "photo", value })),
  ].filter(({ value }) => value);

const getStatementKey = ({ kind, itemId, value }) => [kind, itemId, value].join("/");

const subtractStatements = (statements, others) => {
  const otherKeys = new Set(others.map(getStatementKey));
  return statements.filter((statement) => !otherKeys.has(getStatementKey(statement)));
};

/**
 * Returns the statements that were `added` to and `removed` from a report's `content` since
 * `snapshot` was taken. An edit is one of each. Photos and removed notes have no `text`.
 */
export const compareWork = (snapshot, content) => {
  if (!snapshot) return NO_CHANGES;
  const before = listStatements(snapshot);
  const after = listStatements(createWorkSnapshot(content));
  const paragraphs = splitParagraphs(content.notes);
  const textsByDigest = new Map(paragraphs.map((text) => [digestParagraph(text), text]));
  const addNoteText = (statement) => ({ text: textsByDigest.get(statement.value), ...statement });
  return {
    added: subtractStatements(after, before).map(addNoteText),
    removed: subtractStatements(before, after),
  };
};

export const hasChanges = ({ added, removed }) => added.length + removed.length > 0;
