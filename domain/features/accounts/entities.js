import { z } from "zod";
import { addressAudience, userAudience } from "../../access/audiences.js";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { email, id, instant, optional, text, timeZone } from "../../schema/fieldRules.js";
import { LANGUAGES } from "./signIn.js";

export const users = defineEntity({
  readers: NO_READERS,
  copies: NO_COPIES,
  exported: true,
  fields: {
    email: { rule: email },
    displayName: { rule: optional(text(80)), input: text(80) },
    language: { rule: z.enum(LANGUAGES), input: true },
    timeZone: { rule: timeZone, input: true },
    // The time of the backup that the server was restored from, until the user dismisses the notice.
    restoredBackupAt: { rule: optional(instant), input: z.null() },
    // The rented home in which the user's latest tenancy began. A former tenant's devices hold no
    // other trace of that tenancy.
    tenancyHomeId: { rule: optional(id) },
  },
  serverFields: ["nextRoundAt", "roundClaimedUntil", "digestDate", "unsubscribeToken"],
  listOwnAudiences: (user) => [userAudience(user.id), addressAudience(user.email)],
});
