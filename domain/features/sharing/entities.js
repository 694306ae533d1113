import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { id, instant, optional } from "../../schema/fieldRules.js";
import { findLinkAdmins } from "./linkAccess.js";

const FOR_ADMINS = { readers: ["addressee"] };

/** A link is in its maker's scope. Whoever administers one of its items is an addressee. */
export const shareLinks = defineEntity({
  readers: { ...NO_READERS, addressee: true },
  copies: NO_COPIES,
  exported: true,
  fields: {
    kind: { rule: z.enum(["link", "sticker"]), ...FOR_ADMINS },
    itemIds: { rule: z.array(id), ...FOR_ADMINS },
    membershipIds: { rule: z.array(id), ...FOR_ADMINS },
    createdBy: { rule: id, ...FOR_ADMINS },
    expiresAt: { rule: optional(instant), ...FOR_ADMINS },
    revokedAt: { rule: optional(instant), ...FOR_ADMINS },
    // Lets a device recognise a scanned sticker offline. The hash opens no page.
    tokenHash: { rule: z.string(), ...FOR_ADMINS },
  },
  findAddressees: findLinkAdmins,
});
