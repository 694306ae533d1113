import { z } from "zod";
import { loadPermitted } from "../../../access/permissions.js";
import { defineCreateCommand } from "../../../commands/define.js";
import { insert, purge } from "../../../commands/rows.js";
import { invalidField, refused } from "../../../errors/refusal.js";
import { amount, currency, date, id, wholeNumber } from "../../../schema/fieldRules.js";
import { ENTITIES } from "../../../schema/registry.js";
import { plusMonths } from "../../../utils/dates.js";
import { addItem, editItem } from "../../equipment/commands/items.js";
import { loadParentFields, PARENT_INPUT } from "../../equipment/commands/loadParent.js";
import { addWarranty } from "../../equipment/commands/warranties.js";
import { hasSameParent, pickParent } from "../../equipment/recordParent.js";
import { logService } from "../../maintenance/commands/serviceRecords.js";
import { PDF } from "../../media/files.js";
import { findRecordCurrency } from "../../properties/commands/workspaces.js";
import { withDisclosures } from "../../sharing/commands/withDisclosures.js";
import { deriveFiledId } from "../filedIds.js";

const MAX_WARRANTY_MONTHS = 600;

const NEW_ITEM_FIELDS = {
  name: true,
  type: true,
  brand: true,
  model: true,
  serial: true,
  installDate: true,
};

/** The decisions about all rows are applied once, by the `withDisclosures` around the filing. */
const UNDECIDED = { disclosures: [] };

const filingInput = ENTITIES.documents.inputSchema.extend({
  ...PARENT_INPUT,
  paperId: id,
  currency: currency.optional(),
  newItem: ENTITIES.items.inputSchema.pick(NEW_ITEM_FIELDS).strict().optional(),
  purchaseDate: date.optional(),
  price: amount.optional(),
  warrantyMonths: wholeNumber(1, MAX_WARRANTY_MONTHS).optional(),
  coversWork: z.boolean().optional(),
  work: ENTITIES.serviceRecords.inputSchema.pick({ summary: true, kind: true }).strict().optional(),
});

const resolveParent = async (ctx, input) => {
  const { paperId, itemId, propertyId, newItem } = input;
  if (!newItem) return loadParentFields(ctx, input);
  if (itemId) throw invalidField("itemId", "invalid_value");
  if (!propertyId) throw invalidField("propertyId", "required");
  const values = { ...newItem, id: deriveFiledId(paperId, "items"), propertyId };
  const item = await addItem.run(ctx, { ...values, ...UNDECIDED });
  return loadParentFields(ctx, { itemId: item.id });
};

const insertDocument = async (ctx, { files: [first, ...others] }, input) => {
  const { id: documentId, type, name = first.name, date: documentDate, seller } = input;
  const values = { id: documentId, type, name, date: documentDate, seller, amount: input.amount };
  const document = { ...values, ...(await resolveParent(ctx, input)), currency: input.currency };
  return insert(ctx, "documents", {
    ...document,
    currency: document.amount ? await findRecordCurrency(ctx.db, document) : null,
    mediaKey: first.key,
    mime: first.mime,
    sizeBytes: first.sizeBytes,
    pageKeys: others.map(({ key }) => key),
  });
};

const loadItem = async (ctx, { itemId }) => {
  if (!itemId) throw invalidField("itemId", "required");
  return ctx.db.get("items", itemId);
};

const recordPurchase = async (ctx, document, input) => {
  const item = await loadItem(ctx, document);
  const { purchaseDate, price } = input;
  const priceCurrency =
    price && (await findRecordCurrency(ctx.db, { itemId: item.id, currency: input.currency }));
  const changes = { id: item.id, purchaseDate, price, currency: priceCurrency };
  await editItem.run(ctx, { ...changes, ...UNDECIDED });
};

/** A contractor warrants their own work. Who warrants a product, a receipt does not say. */
const recordWarranty = async (ctx, document, input) => {
  const { paperId, warrantyMonths, work, newItem, coversWork = Boolean(work) && !newItem } = input;
  const item = await loadItem(ctx, document);
  const startDate = document.date ?? item.purchaseDate ?? item.installDate;
  if (!startDate) throw invalidField("date", "required");
  const endDate = plusMonths(startDate, warrantyMonths);
  if (!date.safeParse(endDate).success) throw invalidField("date", "invalid_date");
  await addWarranty.run(ctx, {
    id: deriveFiledId(paperId, "warranties"),
    itemId: item.id,
    documentId: document.id,
    coversWork,
    provider: work || coversWork ? document.seller : null,
    coverage: work?.summary,
    startDate,
    endDate,
    ...UNDECIDED,
  });
};

/** The paper becomes the entry's `billKey`. A buyer gets `photoKeys` even without the receipts. */
const recordWork = async (ctx, document, { paperId, work }) => {
  if (!document.date) throw invalidField("date", "required");
  const entry = await logService.run(ctx, {
    ...work,
    ...pickParent(document),
    id: deriveFiledId(paperId, "serviceRecords"),
    date: document.date,
    provider: document.seller,
    doneBy: null,
    cost: document.amount,
    currency: document.currency,
    billKey: document.mime === PDF ? document.mediaKey : null,
    photoKeys: [],
    ...UNDECIDED,
  });
  if (!entry.billKey)
    ctx.emit("photographedBillFiled", { documentId: document.id, entryId: entry.id });
};

const createFiling = defineCreateCommand({
  table: "documents",
  capability: "edit",
  input: filingInput,
  run: async (ctx, input) => {
    const paper = await loadPermitted(ctx, "papers", input.paperId, "manageOwnAccount");
    const document = await insertDocument(ctx, paper, input);
    if (input.purchaseDate || input.price) await recordPurchase(ctx, document, input);
    if (input.warrantyMonths) await recordWarranty(ctx, document, input);
    if (input.work) await recordWork(ctx, document, input);
    await purge(ctx, "papers", [paper]);
    return document;
  },
});

/** True if `row` has every value that `values` gives. */
const hasValues = (row, values = {}) =>
  Object.entries(values).every(([name, value]) => !value || row?.[name] === value);

/** False if `input` gives a parent, a value or an addition that an earlier filing did not save. */
const isFilingSaved = async (db, document, input) => {
  const { paperId, type, name, seller, newItem, purchaseDate, price, warrantyMonths, work } = input;
  const getFiledRow = (table) => db.get(table, deriveFiledId(paperId, table));
  const parent = newItem ? { itemId: deriveFiledId(paperId, "items") } : input;
  const money = { amount: input.amount, currency: input.amount && input.currency };
  const warranty = await getFiledRow("warranties");
  const hasWarrantyTerm = () =>
    Boolean(warranty) && warranty.endDate === plusMonths(warranty.startDate, warrantyMonths);
  return (
    hasSameParent(document, parent) &&
    hasValues(document, { type, name, seller, date: input.date, ...money }) &&
    hasValues(await db.get("items", document.itemId), { ...newItem, purchaseDate, price }) &&
    hasValues(await getFiledRow("serviceRecords"), work) &&
    (!warrantyMonths || hasWarrantyTerm())
  );
};

/**
 * Turns a paper into a document, with what the user confirmed: all of it, or nothing. Two devices
 * give one paper the same document id, so a repeat that differs is refused rather than dropped.
 */
export const filePaper = withDisclosures({
  ...createFiling,
  run: async (ctx, input) => {
    const isRepeat = Boolean(await ctx.db.get("documents", input.id));
    const document = await createFiling.run(ctx, input);
    if (isRepeat && !(await isFilingSaved(ctx.db, document, input))) throw refused("paper_filed");
    return document;
  },
});
