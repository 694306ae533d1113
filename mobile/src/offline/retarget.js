import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { notFound } from "@tendbook/domain/errors/refusal.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { getCurrency, listLineage } from "./entries.js";
import { listInputFields } from "./inputFields.js";

/** Deleting, sharing or inviting is never repeated on another record. */
const MOVABLE_CAPABILITIES = ["edit", "logWork", "reportProblems"];

const TYPED_FIELDS = new Set(
  Object.values(ENTITIES).flatMap(({ inputSchema }) => Object.keys(inputSchema.shape)),
);

/** True if the user ticked rows, such as the tasks that some work completes. */
const hasSelection = ({ input }) =>
  Object.entries(input).some(([name, value]) => TYPED_FIELDS.has(name) && Array.isArray(value));

/** False for a bare step, such as starting or invoicing a job. */
const hasContent = (entry) =>
  entry.files.length > 0 ||
  hasSelection(entry) ||
  listInputFields(entry).some(({ name }) => TYPED_FIELDS.has(name));

const isMovable = ({ name }) => MOVABLE_CAPABILITIES.includes(COMMANDS.get(name)?.capability);

/** Returns the `{ table, id }` of the row that `entry` changes, or that it adds a row to. */
const getTarget = ({ name, input }) => {
  if (!COMMANDS.has(name)) return null;
  const { table, input: rule } = COMMANDS.get(name);
  const addsRow = rule.shape.id?.safeParse(undefined).success;
  if (!addsRow) return input.id && { table, id: input.id };
  const { parents, links } = ENTITIES[table];
  const references = [...Object.entries(parents).reverse(), ...Object.entries(links)];
  const [field, parent] = references.find(([candidate]) => input[candidate]) ?? [];
  return field && { table: parent, id: input[field] };
};

/** Returns the `{ table, id, capability }` of the target of `entry`, if another can replace it. */
export const getMovableTarget = (entry) => {
  const target = isMovable(entry) && hasContent(entry) && getTarget(entry);
  return target ? { ...target, capability: COMMANDS.get(entry.name).capability } : null;
};

/** Returns the parked entries that have the target of `first`, or build on one that has. */
const listRelated = (parked, first) => {
  const { id: targetId } = getTarget(first);
  const ids = new Set();
  for (const entry of parked.filter(({ name }) => COMMANDS.has(name))) {
    const isDirect = isMovable(entry) && getTarget(entry)?.id === targetId;
    if (isDirect || entry.requires.some((id) => ids.has(id))) ids.add(entry.id);
  }
  return parked.filter(({ id }) => ids.has(id));
};

/** Returns how many of the `parked` entries take their content along with `entry`. */
export const countCompanions = (parked, entry) =>
  listRelated(parked, entry).filter((other) => other.id !== entry.id && hasContent(other)).length;

const isStepOn = (entry, target) => !hasContent(entry) && getTarget(entry)?.id === target.id;

/** Returns the `parked` bare steps that follow `entry` on its row, such as invoicing its job. */
export const listLaterSteps = (parked, entry) => {
  const target = getTarget(entry);
  return parked.filter((other) => target && other.order > entry.order && isStepOn(other, target));
};

const replaceTarget = (entry, sourceId, target) => {
  const input = Object.fromEntries(
    Object.entries(entry.input).map(([name, value]) => [
      name,
      value === sourceId ? target.id : value,
    ]),
  );
  // A consent was given for the readers of the other record.
  input.disclosures &&= [];
  if (input.id !== target.id) return { ...entry, input };
  // Choosing the record is a new edit of it, which must win over the earlier ones.
  const seen = Object.fromEntries(Object.keys(input).map((name) => [name, target[name]]));
  return { ...entry, input, seen };
};

/** Applies `entry` after `steps`, without a link, such as to a task, that its new target refuses. */
const applyToTarget = async (update, steps, entry) => {
  try {
    return (await update.apply([...steps, entry])).map((result) => result.entry);
  } catch (error) {
    const { links } = ENTITIES[COMMANDS.get(entry.name).table];
    const link = Object.keys(error.fields ?? {}).find((name) => links[name] && entry.input[name]);
    if (!link) throw error;
    return applyToTarget(update, steps, { ...entry, input: { ...entry.input, [link]: null } });
  }
};

const createError = (code) => Object.assign(new Error(`Cannot retarget: ${code}.`), { code });

/** Throws if `entry` would mean something else on the row whose `lineage` is given. */
const checkTarget = (entry, source, lineage) => {
  const { currency, records } = entry.context;
  const hasAmount = listInputFields(entry).some(({ kind, value }) => kind === "amount" && value);
  if (hasAmount && currency && currency !== getCurrency(lineage))
    throw createError("currency_differs");
  const ids = [source.id, ...lineage.map(({ row }) => row.id)];
  const hasSameParents = records.every(({ id }) => ids.includes(id));
  if (entry.input.signatureKey && !hasSameParents) throw createError("signature_bound");
};

/**
 * Redirects `entry`, and the `parked` entries related to it, to the row `targetId`. Throws if that
 * row refuses `entry`; a related entry that it refuses stays parked. A bare step is `moved` only if
 * later content needs it, as a signature needs a started job, and is `obsolete` if its row is gone.
 */
export const retargetEntries = async ({ view, beginUpdate }, parked, { entry, targetId }) => {
  const source = getTarget(entry);
  const target = view.get(source.table, targetId);
  if (!target) throw notFound();
  const update = beginUpdate();
  const moved = [];
  let steps = [];

  const move = async (original) => {
    checkTarget(original, source, listLineage(view.get, source.table, target));
    const candidate = replaceTarget(original, source.id, target);
    try {
      moved.push(...(await applyToTarget(update, [], candidate)));
    } catch (error) {
      if (!steps.length) throw error;
      moved.push(...(await applyToTarget(update, steps, candidate)));
      steps = [];
    }
  };

  for (const original of listRelated(parked, entry)) {
    try {
      if (isStepOn(original, source)) steps.push(replaceTarget(original, source.id, target));
      else await move(original);
    } catch (error) {
      if (original.id === entry.id || !error.code) throw error;
    }
  }
  return { moved, obsolete: view.get(source.table, source.id) ? [] : steps };
};
