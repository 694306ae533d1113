import { listPermittedScopes, loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand, defineUpdateCommand } from "../../../commands/define.js";
import { insert, mergeFields, overwrite, purge } from "../../../commands/rows.js";
import { invalidField, notFound } from "../../../errors/refusal.js";
import { id, optional } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { unique } from "../../../utils/lists.js";
import { buildAddressBook, DETAIL_FIELDS, loadProviderRecords } from "../addressBook.js";
import { MAX_FORMER_NAMES } from "../names.js";

const TABLE = "contacts";

const NO_DETAILS = Object.fromEntries(DETAIL_FIELDS.map((field) => [field, null]));

/** A contact added at a customer's site is the firm's, and outlasts the site. */
const loadParentFields = async (ctx, { propertyId, businessId }) => {
  if (propertyId && businessId) throw invalidField("businessId", "invalid_value");
  if (businessId) return { scope: (await loadPermitted(ctx, "businesses", businessId)).scope };
  if (!propertyId) throw invalidField("propertyId", "required");
  const { scope, businessId: firmId } = await loadPermitted(ctx, "properties", propertyId);
  return firmId ? { scope, businessId: firmId, propertyId: null } : { scope };
};

export const addContact = defineCreateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.contacts.inputSchema.extend({
    propertyId: optional(id),
    businessId: optional(id),
  }),
  run: async (ctx, input) =>
    insert(ctx, TABLE, { ...input, ...(await loadParentFields(ctx, input)) }),
});

export const editContact = defineUpdateCommand({
  table: TABLE,
  capability: "edit",
  input: ENTITIES.contacts.inputSchema.partial(),
  run: (ctx, row, changes) => {
    if (row.removedAt) throw notFound();
    const contact = mergeFields(ctx, row, changes);
    const formerNames = unique([...row.formerNames, row.name, changes.name])
      .filter((name) => name && name !== contact.name)
      .slice(-MAX_FORMER_NAMES)
      .sort();
    return ctx.db.put(TABLE, { ...contact, formerNames });
  },
});

const isNamedByEntry = async ({ db, viewer }, contact) => {
  const records = await loadProviderRecords(db, listPermittedScopes(viewer, "readAll"));
  return buildAddressBook({ ...records, contacts: [contact] }).some(
    ({ rows, entries }) => rows.length > 0 && entries.length > 0,
  );
};

export const deleteContact = defineUpdateCommand({
  table: TABLE,
  capability: "delete",
  run: async (ctx, row) => {
    if (row.removedAt) return;
    if (!(await isNamedByEntry(ctx, row))) return purge(ctx, TABLE, [row]);
    ctx.db.put(TABLE, overwrite(ctx, row, { ...NO_DETAILS, removedAt: ctx.now }));
  },
});
