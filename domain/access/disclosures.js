import { getFactWording } from "../features/sharing/factWording.js";
import { ENTITIES } from "../schema/registry.js";

// An outsider gets a typed text or a history photo only if an owner has consented to that value
// for that recipient. The consent is stored on the row, as
//
//   row.consents[recipient][valueKey] = true | false | "a rewording"
//
// The key holds the value, so a changed value has no consent, whatever changed it.
// A recipient is a destination, followed by an id where each is decided alone: "link:<id>".

export const OUTSIDERS = ["tenant", "maintainer", "link", "handbook", "handover"];

export const getDestination = (recipient) => recipient.split(":")[0];

export const getValueKey = (field, value) => `${field}:${value}`;

/** An owner who includes costs has chosen to pass the records on as they are. */
export const needsConsent = (recipient, { extras } = {}) =>
  OUTSIDERS.includes(getDestination(recipient)) && !extras?.includes("costs");

/** Returns the value of `field` as a list: its photos, its one text, or nothing. */
export const listFieldValues = (row, field) => [row?.[field] ?? []].flat();

/** Returns true, false or a rewording, or undefined if no owner has decided. */
export const getDecision = (row, recipient, field, value) =>
  row.consents?.[recipient]?.[getValueKey(field, value)];

/** A feed serves people of any language, so there a fallback is in that of the text it replaces. */
const detectLanguage = (text) => (/[\u0600-\u06ff]/.test(text) ? "ar" : "en");

const getDisclosedValue = ({ table, row, recipient }, field, language) => {
  const { disclosure, isFact, getFallback } = ENTITIES[table].fields[field];
  const value = row[field];
  if (disclosure === "photos")
    return value.filter((key) => getDecision(row, recipient, field, key));
  const decision = isFact?.(value) || getDecision(row, recipient, field, value);
  if (decision === true) return value;
  return (
    decision || (getFallback?.(row, getFactWording(language ?? detectLanguage(value))) ?? null)
  );
};

const isReworded = (table, row, recipient) =>
  ENTITIES[table].disclosureFields.some(
    (field) => typeof getDecision(row, recipient, field, row[field]) === "string",
  );

const clearVouchingFields = (table, values) => {
  const { fields } = ENTITIES[table];
  const clearedNames = Object.keys(values).filter((name) => fields[name].isClearedByRewording);
  return { ...values, ...Object.fromEntries(clearedNames.map((name) => [name, null])) };
};

/** Returns `values`, which were selected from `row`, without what `recipient` has no consent for. */
export const withholdValues = ({ table, row, values, recipient }, context) => {
  if (!needsConsent(recipient, context)) return values;
  const disclosed = { ...values };
  for (const field of ENTITIES[table].disclosureFields) {
    disclosed[field] &&= getDisclosedValue({ table, row, recipient }, field, context.language);
  }
  return isReworded(table, row, recipient) ? clearVouchingFields(table, disclosed) : disclosed;
};

const listDecisions = ({ consents }) =>
  Object.entries(consents ?? {}).flatMap(([recipient, decisions]) =>
    Object.entries(decisions).map(([valueKey, decision]) => ({ recipient, valueKey, decision })),
  );

const filterDecisions = (row, predicate) => {
  const consents = {};
  for (const { recipient, valueKey, decision } of listDecisions(row).filter(predicate)) {
    (consents[recipient] ??= {})[valueKey] = decision;
  }
  return { ...row, consents };
};

/** Returns `row` without the consents for values that it no longer has. */
export const pruneConsents = (table, row) => {
  const { disclosureFields, authorFields } = ENTITIES[table];
  const currentKeys = [...disclosureFields, ...authorFields].flatMap((field) =>
    listFieldValues(row, field).map((value) => getValueKey(field, value)),
  );
  return filterDecisions(row, ({ valueKey }) => currentKeys.includes(valueKey));
};

/** Returns the grants of `row` as sorted strings. A grant is a decision that shows a current value. */
export const listGrants = (table, row) =>
  listDecisions(pruneConsents(table, row))
    .filter(({ decision }) => decision)
    .map((grant) => JSON.stringify(grant))
    .sort();

/** Returns `row` without the grants that fail `predicate`, which gets them as `listGrants` gives them. */
export const filterGrants = (row, predicate) =>
  filterDecisions(row, (entry) => !entry.decision || predicate(JSON.stringify(entry)));

/** Returns `row` with `decision` about the `value` of its `field`, for `recipient`. */
export const setDecision = (row, { recipient, field, value }, decision) => {
  const decisions = { ...row.consents?.[recipient], [getValueKey(field, value)]: decision };
  return { ...row, consents: { ...row.consents, [recipient]: decisions } };
};

/** Returns `row` with the decisions that `source` has about the same text in `sourceField`. */
export const inheritConsents = (row, field, source, sourceField) =>
  Object.keys(source?.consents ?? {}).reduce((result, recipient) => {
    const value = row[field];
    const decision = getDecision(source, recipient, sourceField, value);
    return decision === undefined
      ? result
      : setDecision(result, { recipient, field, value }, decision);
  }, row);

const getAuthorRecipient = (userId) => `author:${userId}`;

/** Returns the row `after`, marked so that `userId` sees the values that it has and `before` lacks. */
export const markAuthoredValues = ({ table, before, after }, userId) => {
  const recipient = getAuthorRecipient(userId);
  const decisions = {};
  for (const field of ENTITIES[table].authorFields) {
    for (const value of listFieldValues(after, field)) {
      const isNew = !listFieldValues(before, field).includes(value);
      if (isNew || getDecision(before, recipient, field, value)) {
        decisions[getValueKey(field, value)] = true;
      }
    }
  }
  return { ...after, consents: { ...after.consents, [recipient]: decisions } };
};

/** Returns the values of `row` that `userId` entered, by field. */
export const selectAuthoredValues = (table, row, userId) => {
  const values = {};
  for (const field of ENTITIES[table].authorFields) {
    const authored = listFieldValues(row, field).filter((value) =>
      getDecision(row, getAuthorRecipient(userId), field, value),
    );
    if (authored.length) values[field] = Array.isArray(row[field]) ? authored : row[field];
  }
  return values;
};
