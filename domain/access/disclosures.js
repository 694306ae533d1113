import { getFactWording } from "../features/sharing/factWording.js";
import { ENTITIES } from "../schema/registry.js";
import { digestOfText } from "../utils/digest.js";

// An outsider gets a typed text or a history photo only if an owner has consented to that value
// for that recipient. The consent is stored on the row, as
//
//   row.consents[recipient][valueKey] = true | false | "a rewording"
//
// The key is a digest of the value, so a changed value has no consent, whatever changed it.
// A recipient is a destination, followed by an id where each is decided alone: "link:<id>".

export const OUTSIDERS = ["tenant", "maintainer", "link", "handbook", "handover"];

export const getDestination = (recipient) => recipient.split(":")[0];

export const getValueKey = (field, value) => digestOfText(`${field}:${value}`).slice(0, 32);

/** An owner who includes costs has chosen to pass the records on as they are. */
export const needsConsent = (recipient, { extras } = {}) =>
  OUTSIDERS.includes(getDestination(recipient)) && !extras?.includes("costs");

/** Returns the value of `field` as a list: its photos, its one text, or nothing. */
export const listFieldValues = (row, field) => [row?.[field] ?? []].flat();

/** Returns true, false or a rewording, or undefined if no owner has decided. */
export const getDecision = (row, recipient, field, value) =>
  row.consents?.[recipient]?.[getValueKey(field, value)];

const getDisclosedValue = ({ table, row, recipient }, field, language) => {
  const { disclosure, isFact, getFallback } = ENTITIES[table].fields[field];
  const value = row[field];
  if (disclosure === "photos")
    return value.filter((key) => getDecision(row, recipient, field, key));
  const decision = isFact?.(value) || getDecision(row, recipient, field, value);
  if (decision === true) return value;
  return decision || (getFallback?.(row, getFactWording(language)) ?? null);
};

/** Returns `values`, which were selected from `row`, without what `recipient` has no consent for. */
export const withholdValues = ({ table, row, values, recipient }, context) => {
  if (!needsConsent(recipient, context)) return values;
  const disclosed = { ...values };
  for (const field of ENTITIES[table].disclosureFields) {
    disclosed[field] &&= getDisclosedValue(
      { table, row, recipient },
      field,
      context.language ?? "en",
    );
  }
  return disclosed;
};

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
