import { z } from "zod";
import { pruneConsents, setDecision } from "../../access/disclosures.js";
import { id, optional, text } from "../../schema/fieldRules.js";
import { parse } from "../../schema/parse.js";
import { ENTITIES } from "../../schema/registry.js";
import { groupBy, unique } from "../../utils/lists.js";
import { isShownByDefault } from "./listDisclosures.js";

const MAX_DECISIONS = 100_000;

const FIELD_NAMES = unique(Object.values(ENTITIES).flatMap((entity) => entity.disclosureFields));

/**
 * An owner's decision about the `field` of the row `id`. It counts only while the field has the
 * `value` that the owner saw. Without a `value` or a `recipient`, it is for every one.
 */
export const decisionRule = z.strictObject({
  id: id.optional(),
  field: z.enum(FIELD_NAMES),
  value: z.string().optional(),
  recipient: z
    .string()
    .regex(/^(tenant|maintainer|(link|handover):[0-9a-f-]{36})$/)
    .optional(),
  shown: z.boolean(),
  rewording: optional(text(10_000)),
});

export const disclosuresRule = z
  .array(decisionRule)
  .max(MAX_DECISIONS, `too_many:${MAX_DECISIONS}`)
  .optional();

/** A rewording takes the field's place in a buyer's records, so it must pass the field's rule. */
const parseRewording = ({ table, field }, rewording) =>
  parse(z.object({ rewording: ENTITIES[table].fields[field].rule }), { rewording }).rewording;

/** Returns a function from a disclosure to what `decisions` say of it, or undefined. */
const createDecider = (decisions) => {
  const groups = groupBy(decisions, (decision) => `${decision.id}/${decision.field}`);
  return (disclosure) => {
    const matches = (decision) =>
      ["value", "recipient"].every((key) => [undefined, disclosure[key]].includes(decision[key]));
    const findDecision = (target) => groups.get(`${target.id}/${target.field}`)?.findLast(matches);
    const { table, row, field } = disclosure;
    const source = ENTITIES[table].fields[field].getSource?.(row);
    const decision = findDecision({ id: row.id, field }) ?? (source && findDecision(source));
    if (!decision?.shown || !decision.rewording) return decision?.shown;
    return parseRewording(disclosure, decision.rewording);
  };
};

/** What is not shown by default stays undecided, so that the app asks an owner about it. */
const decideByDefault = (disclosure) =>
  disclosure.decision ?? (isShownByDefault(disclosure) ? true : undefined);

const saveDecision = async (db, disclosure, decision) => {
  const { table } = disclosure;
  const row = await db.get(table, disclosure.row.id);
  db.put(table, pruneConsents(table, setDecision(row, disclosure, decision)));
};

/**
 * Stores an owner's `decisions` on the rows of `disclosures`. Those that they leave out stay as
 * they are. With no `decisions` at all, each undecided disclosure gets its default.
 */
export const saveDecisions = async (db, disclosures, decisions) => {
  const decide = decisions ? createDecider(decisions) : decideByDefault;
  for (const disclosure of disclosures) {
    const decision = decide(disclosure) ?? disclosure.decision;
    if (decision !== disclosure.decision) await saveDecision(db, disclosure, decision);
    await db.yieldIfDue?.();
  }
};
