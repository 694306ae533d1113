import { z } from "zod";
import { addressAudience } from "../../access/audiences.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, ids, optional, text } from "../../schema/fieldRules.js";
import { copiedName } from "../../schema/fieldTypes.js";
import { unique } from "../../utils/lists.js";
import { EXTRAS } from "./extras.js";

const MAX_ITEMS = 20_000;

const FOR_BUYER = { readers: ["addressee"] };

/** An offer of a home's records to its buyer, who cannot see the property and so is told its name. */
export const handovers = defineEntity({
  parents: { propertyId: "properties", sellerId: "users" },
  readers: { ...NO_READERS, addressee: { filter: ({ status }) => status === "offered" } },
  copies: NO_COPIES,
  exported: true,
  fields: {
    propertyId: { rule: id, input: true, readers: [] },
    propertyName: { rule: text(80), ...FOR_BUYER },
    address: { rule: optional(text(200)), ...FOR_BUYER },
    sellerId: { rule: id, readers: [] },
    sellerName: { rule: copiedName, ...FOR_BUYER },
    buyerEmail: { rule: email, input: true, ...FOR_BUYER },
    itemIds: {
      rule: ids(MAX_ITEMS).refine((chosen) => chosen.length > 0, "nothing_chosen"),
      input: true,
      readers: [],
    },
    // The documents that go only if the seller chooses each, such as the property's own.
    documentIds: { rule: ids(MAX_ITEMS), input: true, default: [], readers: [] },
    extras: {
      rule: z.array(z.enum(EXTRAS)).transform(unique),
      input: true,
      default: [],
      ...FOR_BUYER,
    },
    status: { rule: z.enum(["offered", "accepted", "declined", "withdrawn"]), ...FOR_BUYER },
  },
  findAddressees: (db, { buyerEmail }) => [{ audience: addressAudience(buyerEmail) }],
});
