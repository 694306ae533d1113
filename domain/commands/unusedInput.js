import { buildFullView, visibleTo } from "../access/visibility.js";
import { invalid } from "../errors/refusal.js";
import { sortedBy } from "../utils/lists.js";

/** PostgreSQL reorders the keys of a stored object. */
const sortKeys = (key, value) =>
  value && typeof value === "object" && !Array.isArray(value)
    ? Object.fromEntries(sortedBy(Object.entries(value), ([name]) => name))
    : value;

const isEqual = (a, b) => JSON.stringify(a, sortKeys) === JSON.stringify(b, sortKeys);

/**
 * Refuses an `input` with a field that `command` does not take, so that nothing is dropped
 * silently. A client may send a whole record: a field passes with the value that the viewer sees
 * already, and a new record's derived fields are worked out anew.
 */
export const checkUnusedInput = async ({ base, viewer }, { command, input, id, row }) => {
  const { table } = command;
  const unusedFields = Object.keys(input ?? {}).filter((name) => !(name in command.input.shape));
  if (!unusedFields.length) return;
  const before = await visibleTo(base, viewer, table, await base.get(table, id ?? row?.id));
  const isKnown = (name) => name in buildFullView(table, {});
  const isAccepted = (name) => isKnown(name) && (!before || isEqual(before[name], input[name]));
  const errors = unusedFields
    .filter((name) => input[name] !== undefined && !isAccepted(name))
    .map((name) => [name, isKnown(name) ? "field_read_only" : "field_unknown"]);
  if (errors.length) throw invalid("invalid_input", Object.fromEntries(errors));
};
