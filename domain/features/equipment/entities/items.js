import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { COPIES, FULL_COPIES, READERS } from "../../../schema/destinations.js";
import { amount, currency, date, id, instant, optional, text } from "../../../schema/fieldRules.js";
import { createPrecisionRule, notesRule, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { CATEGORIES, TYPES } from "../catalog/equipment.js";

const OUTSIDE_TRASH = { filter: ({ deletedAt }) => !deletedAt };

const isSharedWithTenant = (item) => item.sharedWithTenant && !item.deletedAt && !item.retiredDate;

const MEMBERS = ["tenant", "maintainer"];

/** What other equipment of the same model has too. */
const MODEL_FACT = { readers: READERS, copies: [...FULL_COPIES, "unitCopy", "delivery"] };

/** What only this one piece of equipment has. */
const SERIAL_FACT = { readers: READERS, copies: [...FULL_COPIES, "delivery"] };

const COST = { extra: "costs", readers: ["handbook"], copies: FULL_COPIES };

export const items = defineEntity({
  parents: { propertyId: "properties" },
  links: { unitId: "units", createdBy: "users" },
  readers: {
    tenant: { filter: isSharedWithTenant },
    maintainer: OUTSIDE_TRASH,
    link: OUTSIDE_TRASH,
    handbook: OUTSIDE_TRASH,
    addressee: false,
  },
  copies: {
    // The trash gets its 30 days anew: an old export's would be emptied within the minute.
    restore: { override: ({ deletedAt }, { now }) => ({ deletedAt: deletedAt && now }) },
    handover: OUTSIDE_TRASH,
    move: true,
    unitCopy: true,
    replacement: true,
    delivery: true,
  },
  exported: true,
  fields: {
    propertyId: { rule: id, readers: MEMBERS, copies: [...FULL_COPIES, "replacement"] },
    unitId: {
      rule: optional(id),
      input: true,
      readers: READERS,
      copies: ["restore", "handover", "replacement"],
    },
    category: {
      rule: z.enum(CATEGORIES),
      input: true,
      default: "other",
      readers: READERS,
      copies: COPIES,
    },
    type: {
      rule: optional(z.enum(Object.keys(TYPES))),
      input: true,
      readers: READERS,
      copies: COPIES,
    },
    name: {
      rule: text(80),
      input: true,
      disclosure: "text",
      getFallback: ({ type, category }, t) => t(type ? `types.${type}` : `unnamed.${category}`),
      readers: READERS,
      copies: COPIES,
    },
    brand: { rule: optional(text(80)), input: true, ...MODEL_FACT },
    model: { rule: optional(text(40)), input: true, ...MODEL_FACT },
    serial: { rule: optional(text(40)), input: true, ...SERIAL_FACT },
    room: {
      rule: optional(text(80)),
      input: true,
      disclosure: "text",
      readers: READERS,
      copies: COPIES,
    },
    purchaseDate: { rule: optional(date), input: true, readers: READERS, copies: FULL_COPIES },
    installDate: { rule: optional(date), input: true, ...SERIAL_FACT },
    manufactureDate: { rule: optional(date), input: true, readers: READERS, copies: FULL_COPIES },
    price: { rule: optional(amount), input: true, ...COST },
    currency: { rule: optional(currency), ...COST },
    precision: {
      rule: createPrecisionRule([
        "purchaseDate",
        "installDate",
        "manufactureDate",
        "retiredDate",
        "price",
      ]),
      input: true,
      ...SERIAL_FACT,
    },
    notes: {
      rule: notesRule,
      input: true,
      extra: "notes",
      disclosure: "text",
      readers: [],
      copies: FULL_COPIES,
    },
    // In another owner's or another building's records, sharing is decided anew.
    sharedWithTenant: {
      rule: z.boolean(),
      input: true,
      default: false,
      readers: ["tenant"],
      copies: ["restore", "unitCopy", "replacement"],
    },
    coverKey: { ...OPTIONAL_FILE, input: true, readers: ["handbook"], copies: FULL_COPIES },
    createdBy: { rule: optional(id), readers: [], copies: [] },
    retiredDate: {
      rule: optional(date),
      readers: ["maintainer", "link", "handbook"],
      copies: FULL_COPIES,
    },
    deletedAt: { rule: optional(instant), readers: [], copies: ["restore"] },
  },
  isValid: (item) => !item.price || Boolean(item.currency),
  // An item with no unit serves the whole building.
  getTenancyFilter: ({ unitId, propertyId }) => (unitId ? { unitId } : { propertyId }),
  getExportPath: ({ name }) => [name],
});
