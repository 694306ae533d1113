import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional, text } from "../../schema/fieldRules.js";
import { MAX_FORMER_NAMES } from "./names.js";
import { TRADES } from "./trades.js";

const RESTORED = { copies: ["restore"] };

/** The details of a provider. Entries name one by text, so a provider needs no row to be listed. */
export const contacts = defineEntity({
  parents: { propertyId: "properties", businessId: "businesses" },
  readers: NO_READERS,
  copies: { ...NO_COPIES, restore: { isReinstated: ({ removedAt }) => !removedAt } },
  exported: true,
  fields: {
    propertyId: { rule: optional(id), ...RESTORED },
    businessId: { rule: optional(id), ...RESTORED },
    name: { rule: text(80), input: true, ...RESTORED },
    // An entry keeps its `provider` as it was typed, and stays with the contact through a rename.
    formerNames: { rule: z.array(text(80)).max(MAX_FORMER_NAMES), default: [], ...RESTORED },
    trade: { rule: optional(z.enum(TRADES)), input: true, ...RESTORED },
    phone: { rule: optional(text(40)), input: true, ...RESTORED },
    email: { rule: optional(email), input: true, ...RESTORED },
    // The business on this server whose report made the contact. It can be asked for service.
    firmId: { rule: optional(id), copies: [] },
    // Set on a deleted contact that entries still name, so that those do not list it again.
    removedAt: { rule: optional(instant), ...RESTORED },
  },
  isValid: ({ propertyId, businessId }) => !propertyId !== !businessId,
});
