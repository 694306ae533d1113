import { z } from "zod";
import { parseDeclaration } from "./declaration.js";
import { DESTINATIONS, FULL_COPIES, READERS } from "./destinations.js";
import { instant, optional, text } from "./fieldRules.js";
import { composedText } from "./fieldTypes.js";

const CREATED_AT = { rule: instant, readers: READERS, copies: FULL_COPIES };

const decision = z.union([z.boolean(), text(10_000)]);

/** A copy that stays with the same tenants and maintainers keeps what they may read. */
const CONSENTS = {
  rule: optional(z.record(text(80), z.record(composedText, decision))),
  readers: [],
  copies: ["restore", "unitCopy", "replacement"],
};

const addBuiltInFields = (fields) => {
  const needsConsents = Object.values(fields).some(({ disclosure }) => disclosure);
  return {
    ...fields,
    ...(needsConsents && { consents: CONSENTS }),
    createdAt: CREATED_AT,
  };
};

const listFields = (fields, predicate) =>
  Object.keys(fields).filter((name) => predicate(fields[name]));

const getInputRule = (field) => {
  const rule = field.input === true ? field.rule : field.input;
  return field.default === undefined ? rule : rule.optional();
};

const buildInputSchema = (fields) => {
  const names = listFields(fields, ({ input }) => input);
  return z.object(Object.fromEntries(names.map((name) => [name, getInputRule(fields[name])])));
};

const buildBlankRow = (fields) =>
  Object.fromEntries(["id", "scope", ...Object.keys(fields)].map((name) => [name, null]));

const buildPolicy = (destination, declaredPolicy, fields) => {
  if (!declaredPolicy) return null;
  const isIncluded = ({ readers = [], copies = [] }) =>
    [...readers, ...copies].includes(destination);
  return { filter: () => true, ...declaredPolicy, fieldNames: listFields(fields, isIncluded) };
};

/**
 * Declares a kind of record. `declaration.js` describes the options. The result also has:
 *
 * - `blankRow`: `id`, `scope` and each field, all null. Rows and views start as a copy of it, since
 *   V8 fills in an object's existing keys many times faster than it adds new ones.
 * - `inputSchema`: the rules of the fields that users set.
 * - `policies`: for each destination, null or `{ filter, override, fieldNames }`.
 * - `references`: its `parents` and `links` together.
 * - `fileFields`, `disclosureFields`, `authorFields`: the names of the fields with `mapFiles`,
 *   `disclosure` and `shownToAuthor`.
 */
export const defineEntity = (options) => {
  const { readers, copies, ...declaration } = parseDeclaration(options);
  const fields = addBuiltInFields(declaration.fields);
  const declaredPolicies = { ...readers, ...copies };
  return {
    ...declaration,
    fields,
    blankRow: buildBlankRow(fields),
    inputSchema: buildInputSchema(fields),
    policies: Object.fromEntries(
      DESTINATIONS.map((name) => [name, buildPolicy(name, declaredPolicies[name], fields)]),
    ),
    references: { ...declaration.parents, ...declaration.links },
    fileFields: listFields(fields, ({ mapFiles }) => mapFiles),
    disclosureFields: listFields(fields, ({ disclosure }) => disclosure),
    authorFields: listFields(fields, ({ shownToAuthor }) => shownToAuthor),
  };
};
