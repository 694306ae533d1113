import { digestOfText } from "../../utils/digest.js";
import { unique } from "../../utils/lists.js";
import { listChecklistPhotoKeys, listReportedPoints } from "../checklists/jobChecklists.js";

// A signature and a sent report each keep a snapshot of the work that the customer was shown.
// Comparing it with the report as it stands gives what has changed since.

export const NOTE_DIGEST_LENGTH = 16;

export const NO_CHANGES = { added: [], removed: [] };

export const splitParagraphs = (text) => (text ?? "").split("\n").filter(Boolean);

const digestParagraph = (text) => digestOfText(text).slice(0, NOTE_DIGEST_LENGTH);

const ANSWER_FIELDS = ["label", "unit", "value", "result", "note"];

const pickAnswer = (point) => Object.fromEntries(ANSWER_FIELDS.map((name) => [name, point[name]]));

/** The `value` of the statement that an answered point of a checklist makes. */
export const getAnswerKey = (point) => JSON.stringify(ANSWER_FIELDS.map((name) => point[name]));

/** The photos of a report's `content`: the job's own, and those of its checklists. */
export const listWorkPhotoKeys = ({ photoKeys, equipment }) =>
  unique([...photoKeys, ...listChecklistPhotoKeys(equipment)]);

/**
 * Returns the snapshot of a report's `content`. Notes are kept as digests, so that one which is
 * later made internal is in no document.
 */
export const createWorkSnapshot = (content) => ({
  problem: content.problem,
  equipment: content.equipment.map((piece) => ({
    itemId: piece.itemId,
    name: piece.name,
    summary: piece.summary,
    taskTitles: piece.tasksDone.map(({ title }) => title),
    answers: listReportedPoints(piece).map(pickAnswer),
    equipmentWarrantyMonths: piece.equipmentWarrantyMonths ?? null,
  })),
  noteDigests: unique(splitParagraphs(content.notes)).map(digestParagraph),
  photoKeys: listWorkPhotoKeys(content),
  workWarrantyMonths: content.workWarrantyMonths ?? null,
});

/** The warranties that a snapshot or a report's content gives. Each `value` is in months. */
export const listWarrantyStatements = ({ workWarrantyMonths, equipment }) =>
  [
    { kind: "warranty", value: workWarrantyMonths },
    ...equipment.map(({ itemId, name, equipmentWarrantyMonths }) => ({
      kind: "warranty",
      itemId,
      name,
      value: equipmentWarrantyMonths,
    })),
  ].filter(({ value }) => value);

/** An older snapshot has no `answers`. */
const listItemStatements = ({ itemId, name, summary, taskTitles, answers = [] }) => [
  { kind: "equipment", itemId, value: itemId, text: name },
  ...[summary, ...taskTitles].map((text) => ({ kind: "work", itemId, name, value: text, text })),
  ...answers.map((answer) => ({
    kind: "answer",
    itemId,
    name,
    value: getAnswerKey(answer),
    answer,
  })),
];

/** A statement is one thing that a report says. `kind`, `itemId` and `value` identify it. */
const listStatements = (snapshot) =>
  [
    { kind: "problem", value: snapshot.problem, text: snapshot.problem },
    ...snapshot.equipment.flatMap(listItemStatements),
    ...listWarrantyStatements(snapshot),
    ...snapshot.noteDigests.map((value) => ({ kind: "note", value })),
    ...snapshot.photoKeys.map((value) => ({ kind: "photo", value })),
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
