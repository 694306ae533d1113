import { derivedId } from "../../utils/ids.js";
import { matchEntries } from "./matching.js";

/** What the row knows and the record does not. A field that someone emptied stays empty. */
const blanksOf = (saved, values) =>
  Object.entries(values).filter(
    ([field, value]) =>
      value && field !== "type" && saved[field] === null && !saved.editedAt?.[field],
  );

const partsToAdd = ({ id, record, saved }, { part }) => {
  const ownerId = saved?.id ?? id;
  const held = (saved?.[part.table] ?? []).flatMap((one) => [one.id, part.keyOf(one)]);
  return record[part.table]
    .filter((one) => !held.includes(part.keyOf(one)))
    .map((one) => ({ ...one, id: derivedId(ownerId, part.keyOf(one)), [part.field]: ownerId }))
    .filter((input) => !held.includes(input.id))
    .map((input) => ({ name: part.add, input }));
};

const recordOperations = ({ id, record, saved }, { commands, place, part }, placeId) => {
  const { [part.table]: parts, ...values } = record;
  if (!saved) return [{ name: commands.add, input: { ...values, id, [place.field]: placeId } }];
  const blanks = blanksOf(saved, values);
  const input = { id: saved.id };
  return [
    saved.deletedAt && { name: commands.restore, input },
    blanks.length && { name: commands.edit, input: { ...Object.fromEntries(blanks), ...input } },
  ].filter(Boolean);
};

const decide = ({ saved, isElsewhere, wasPurged }, operations, revive) => {
  if (isElsewhere || !operations.length) return { status: "present", operations: [] };
  if (saved ? !saved.deletedAt : !wasPurged) return { status: saved ? "fills" : "new", operations };
  return revive ? { status: "revived", operations } : { status: "deleted", operations: [] };
};

/**
 * The `status` of each entry in a place, and the commands that import it, as `operations`. An
 * import adds records and fills their blanks. It overwrites nothing, and brings back what the
 * user has deleted since an earlier import only with `revive`.
 */
export const planImport = async (ctx, kind, { placeId, revive }, given) => {
  const entries = await matchEntries(ctx, kind, placeId, given);
  const parts = entries.map((entry) => partsToAdd(entry, kind));
  const purged = await ctx.db.find("tombstones", { id: parts.flat().map(({ input }) => input.id) });
  const spent = new Set(purged.map(({ id }) => id));

  return entries.map((entry, index) => {
    const operations = [
      ...recordOperations(entry, kind, placeId),
      ...parts[index].filter(({ input }) => !spent.has(input.id)),
    ];
    return decide(entry, operations, revive);
  });
};
