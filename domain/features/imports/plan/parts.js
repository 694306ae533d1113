import { derivedId } from "../../../utils/ids.js";
import { groupBy } from "../../../utils/lists.js";
import { createCounter } from "./ids.js";

/** Resolves to `rows` with their saved parts, at any depth, of the types that `records` have. */
export const loadParts = async (db, type, rows, records) => {
  const loaded = rows.map((row) => ({ ...row }));
  if (!rows.length) return loaded;
  for (const part of type.parts.filter(({ table }) => records.some((record) => record[table]))) {
    const { table, parentField } = part;
    const children = await db.find(table, { [parentField]: rows.map(({ id }) => id) });
    const partRecords = records.flatMap((record) => record[table] ?? []);
    const withParts = await loadParts(db, part, children, partRecords);
    const childrenByParent = groupBy(withParts, (child) => child[parentField]);
    for (const row of loaded) row[table] = childrenByParent.get(row.id) ?? [];
  }
  return loaded;
};

/** Sets `saved` on each of `nodes` that has the id or a match key of one of `savedRows`. */
const matchParts = (nodes, savedRows, { matchKeys, canMatch = () => true }) => {
  const free = new Map(savedRows.map((row) => [row.id, row]));
  const claim = (node, row) => {
    if (row && canMatch(node.record, row) && free.delete(row.id)) node.saved = row;
  };
  for (const node of nodes) claim(node, free.get(node.id));
  for (const getKey of matchKeys) {
    const rowsByKey = groupBy(free.values(), getKey);
    for (const node of nodes.filter(({ saved, record }) => !saved && getKey(record))) {
      const isMatch = (row) => free.has(row.id) && canMatch(node.record, row);
      claim(node, rowsByKey.get(getKey(node.record))?.find(isMatch));
    }
  }
};

/**
 * Returns a record and its parts as a tree of `{ type, id, record, saved, parent, children }`.
 * `parent` is the input that names what the record belongs to.
 */
export const buildTree = (type, { id, record, saved }, parent) => {
  const ownId = saved?.id ?? id;
  const children = type.parts
    .filter(({ table }) => record[table]?.length)
    .flatMap((part) => {
      const countKey = createCounter();
      const nodes = record[part.table].map((child) => {
        const key = part.getIdKey(child);
        const count = countKey(key);
        return { id: derivedId(ownId, count > 1 ? `${key}/${count}` : key), record: child };
      });
      if (saved) matchParts(nodes, saved[part.table], part);
      return nodes.map((node) => buildTree(part, node, { [part.parentField]: ownId }));
    });
  return { type, id: ownId, record, saved, parent, children };
};

export const listNewPartIds = ({ children }) =>
  children.flatMap((child) => [...(child.saved ? [] : [child.id]), ...listNewPartIds(child)]);
