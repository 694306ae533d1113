import { derivedId } from "../../../utils/ids.js";
import { buildPrecision, mergePrecision } from "../../../utils/precision.js";
import { getDecision, resolveStatus } from "../statuses.js";
import { keyOf } from "./likeness.js";
import { matchEntries } from "./matching.js";
import { buildTree, listNewPartIds } from "./parts.js";

/** An empty cell erases nothing, and notes that the user added to are no change. */
const differs = ({ record, saved }, field) =>
  record[field] != null &&
  record[field] !== saved[field] &&
  !(field === "notes" && saved.notes?.includes(record.notes));

/** Returns the fields that fill `blanks` and those that are `changed`. An emptied one is no blank. */
const compareFields = (node) => {
  const { type, saved } = node;
  // Only its job may change a record that a job wrote.
  const compared =
    saved.jobId || saved.origin ? [] : [...type.fillableFields, ...type.confirmedFields];
  const fields = compared.filter((field) => differs(node, field));
  const isBlank = (field) =>
    type.fillableFields.includes(field) && saved[field] === null && !saved.editedAt?.[field];
  return { blanks: fields.filter(isBlank), changed: fields.filter((field) => !isBlank(field)) };
};

const describeChange = ({ type, record, saved }, field) => ({
  table: type.table,
  name: saved.name,
  field,
  old: saved[field],
  new: record[field],
  precision: buildPrecision({ old: saved.precision?.[field], new: record.precision?.[field] }),
});

const listEdits = ({ type, id, record, saved }, fields) => {
  if (!fields.length) return [];
  const input = { id, ...Object.fromEntries(fields.map((field) => [field, record[field]])) };
  const isApproximate = fields.some((field) => record.precision?.[field]);
  if (isApproximate) input.precision = mergePrecision(saved, record, fields);
  return type.edit(input);
};

/** A record's lists are its parts, which are added on their own. */
const listAdditions = ({ type, id, record, parent }) => {
  const input = { id, ...parent };
  for (const field in record) if (!Array.isArray(record[field])) input[field] = record[field];
  return type.add(input);
};

/** Returns the nodes of a tree, parents first, less the parts that the user has deleted. */
const listLiveNodes = (node, purgedIds) => [
  node,
  ...node.children
    .filter(({ id, saved }) => !saved?.deletedAt && !purgedIds.has(id))
    .flatMap((child) => listLiveNodes(child, purgedIds)),
];

const listOperations = (nodes, takesChanges) =>
  nodes.flatMap((node) => {
    if (!node.saved) return listAdditions(node);
    const { blanks, changed } = compareFields(node);
    return [
      ...(node.saved.deletedAt ? node.type.restore({ id: node.id }) : []),
      ...listEdits(node, takesChanges ? [...blanks, ...changed] : blanks),
    ];
  });

const listChanges = (nodes) =>
  nodes
    .filter(({ saved }) => saved)
    .flatMap((node) => compareFields(node).changed.map((field) => describeChange(node, field)));

/** Returns the `status` of an entry before the user's decisions, and its `changes` if it has any. */
const describeEntry = ({ saved, isElsewhere, wasPurged }, nodes, revive) => {
  if (isElsewhere) return { status: "present" };
  if (saved ? saved.deletedAt : wasPurged) return { status: revive ? "revived" : "deleted" };
  if (!saved) return { status: "new" };
  const changes = listChanges(nodes);
  const status = listOperations(nodes, false).length ? "fills" : "present";
  return changes.length ? { status, changes } : { status };
};

const WRITING_STATUSES = ["new", "fills", "updated", "revived"];

const findPurgedIds = async (db, ids) =>
  new Set((await db.find("tombstones", { id: ids })).map(({ id }) => id));

const createTreeBuilder = (kind, placeId) => (entry) =>
  buildTree(kind.type, entry, { [kind.place.field]: placeId });

/**
 * Returns a step for each entry in a place: the matched `entry`, its `status` and its `changes`. An
 * import adds records and fills their blanks. It overwrites a value only by the user's decision,
 * and brings back what they have deleted only with `revive`.
 */
export const planImport = async (ctx, kind, options, given) => {
  const entries = await matchEntries(ctx, kind, options.placeId, given);
  const choices = { ...options, skippedRows: new Set(options.skip) };
  const toTree = createTreeBuilder(kind, options.placeId);
  const trees = entries.map((entry) => entry.saved && toTree(entry));
  const purgedIds = await findPurgedIds(ctx.db, trees.filter(Boolean).flatMap(listNewPartIds));

  return entries.map((entry, index) => {
    const { row, id, record } = entry;
    const nodes = trees[index] && listLiveNodes(trees[index], purgedIds);
    const { status, changes } = describeEntry(entry, nodes, options.revive);
    const isCopy = changes && getDecision(row, choices) === "both";
    return {
      entry: isCopy ? { row, record, id: derivedId(id, keyOf(kind.likenesses(record)[0])) } : entry,
      status: resolveStatus({ row, status, changes }, choices),
      changes,
    };
  });
};

/** Resolves to the `{ row, operations }` of each of `steps` that writes anything. */
export const listWrites = async ({ db }, kind, placeId, steps) => {
  const writingSteps = steps.filter(({ status }) => WRITING_STATUSES.includes(status));
  const trees = writingSteps.map(({ entry }) => entry).map(createTreeBuilder(kind, placeId));
  const copyIds = writingSteps.filter(({ changes }) => changes).map(({ entry }) => entry.id);
  const purgedIds = await findPurgedIds(db, [...copyIds, ...trees.flatMap(listNewPartIds)]);
  const writes = [];
  for (const [index, { entry, status }] of writingSteps.entries()) {
    if (purgedIds.has(trees[index].id)) continue;
    const nodes = listLiveNodes(trees[index], purgedIds);
    writes.push({ row: entry.row, operations: listOperations(nodes, status === "updated") });
    await db.yieldIfDue?.();
  }
  return writes;
};
