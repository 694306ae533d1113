import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { paymentAmount } from "@tendbook/domain/features/billing/inputRules.js";
import { amount, date, instant, signedAmount } from "@tendbook/domain/schema/fieldRules.js";

/** Input that the app adds to what the user enters. */
const GENERATED_FIELDS = [
  "again",
  "answers",
  "choices",
  "content",
  "disclosures",
  "isAwaited",
  "listsEquipment",
  "noteDigests",
  "originalInvoice",
  "originalNumber",
  "starterKey",
];

const KINDS_BY_RULE = new Map([
  [amount, "amount"],
  [signedAmount, "amount"],
  [paymentAmount, "amount"],
  [date, "date"],
  [instant, "instant"],
]);

const KINDS_BY_TYPE = {
  array: "list",
  boolean: "boolean",
  enum: "choice",
  number: "number",
  object: "group",
  string: "text",
  // A typed number is a union of a string and a number.
  union: "number",
};

/** Strips what makes a rule optional or transforms its value. */
const unwrapRule = (rule) => {
  const { type, innerType, in: source, out: target } = rule.def;
  if (innerType) return unwrapRule(innerType);
  if (type !== "pipe" || KINDS_BY_RULE.has(rule)) return rule;
  return unwrapRule(source.def.type === "transform" ? target : source);
};

const isIdentifier = ({ format }) => /^(guid|sha256)/.test(format);

const describeField = (name, declaredRule, value) => {
  const rule = unwrapRule(declaredRule);
  const kind = KINDS_BY_RULE.get(rule) ?? KINDS_BY_TYPE[rule.def.type];
  if (value === undefined || !kind || isIdentifier(rule)) return [];
  if (kind === "list")
    return (value ?? []).flatMap((one) => describeField(name, rule.element, one));
  if (kind === "group") return value ? [{ name, kind, fields: describeFields(rule, value) }] : [];
  return [{ name, kind, value }];
};

const describeFields = ({ shape }, values) =>
  Object.keys(shape)
    .filter((name) => !GENERATED_FIELDS.includes(name))
    .flatMap((name) => describeField(name, shape[name], values[name]));

/**
 * Returns what the user entered in an outbox entry, as `{ name, kind, value }`, going by its
 * command's rules. A `kind` is "text", "number", "amount", "date", "instant", "boolean", "choice",
 * or "group", which has `fields` instead of a value.
 */
export const listInputFields = ({ name, input }) =>
  COMMANDS.has(name) ? describeFields(COMMANDS.get(name).input, input) : [];
