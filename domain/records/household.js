import { z } from "zod";
import { CATEGORIES, TYPES } from "../features/equipment/catalog/equipment.js";
import { amount, currency, date, id, optional, text, wholeNumber } from "../schema/fieldRules.js";

// What a person may set on each record. A command adds the ids that place it.

export const DOCUMENT_TYPES = ["manual", "receipt", "warranty", "photo"];
export const SERVICE_KINDS = ["maintenance", "repair"];
export const MAX_PHOTOS = 50;

export const notes = optional(text(10_000));

export const property = z.object({
  name: text(80),
  address: optional(text(200)),
  kind: z.enum(["home", "rental"]).optional(),
  rented: z.boolean().optional(),
  currency: currency.optional(),
});

export const item = z.object({
  name: text(80),
  category: z.enum(CATEGORIES).optional(),
  type: optional(z.enum(Object.keys(TYPES))),
  brand: optional(text(80)),
  model: optional(text(40)),
  serial: optional(text(40)),
  room: optional(text(80)),
  installDate: optional(date),
  purchaseDate: optional(date),
  manufactureDate: optional(date),
  price: optional(amount),
  notes,
  unitId: optional(id),
  sharedWithTenant: z.boolean().optional(),
});

export const warranty = z.object({
  provider: optional(text(80)),
  startDate: date,
  endDate: optional(date),
  lifetime: z.boolean().optional(),
  documentId: optional(id),
});

export const document = z.object({
  type: z.enum(DOCUMENT_TYPES),
  name: text(255).optional(),
});

export const task = z.object({
  title: text(80),
  intervalDays: optional(wholeNumber(1, 3650)),
  intervalMonths: optional(wholeNumber(1, 120)),
  leadDays: wholeNumber(0, 60).optional(),
  nextDueDate: optional(date),
  supplies: optional(text(200)),
  active: z.boolean().optional(),
});

export const serviceRecord = z.object({
  date,
  summary: text(500),
  kind: z.enum(SERVICE_KINDS).optional(),
  notes,
  cost: optional(amount),
  provider: optional(text(80)),
});
