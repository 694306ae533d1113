import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, instant, optional, text } from "../../../schema/fieldRules.js";
import { copiedName } from "../../../schema/fieldTypes.js";
import { STEP_KINDS, URGENCIES } from "../problemTimeline.js";

const SHARED = { readers: ["tenant", "maintainer"], copies: ["restore"] };

/** In order of precedence, for a member who holds several. */
export const AUTHOR_ROLES = ["owner", "maintainer", "tenant"];

export const replyRule = text(1000);

/** One entry of a problem's timeline. Whoever sees the problem sees all of it, and it never changes. */
export const problemSteps = defineEntity({
  parents: { tenancyId: "tenancies", problemId: "problems" },
  readers: {
    ...NO_READERS,
    tenant: { filter: ({ tenancyId }) => Boolean(tenancyId) },
    maintainer: true,
  },
  copies: { ...NO_COPIES, restore: true },
  exported: true,
  fields: {
    problemId: { rule: id, ...SHARED },
    tenancyId: { rule: optional(id), readers: ["tenant"], copies: ["restore"] },
    kind: { rule: z.enum(STEP_KINDS), ...SHARED },
    // Both are null for a step that follows from a service request, or from a member leaving.
    authorRole: { rule: optional(z.enum(AUTHOR_ROLES)), ...SHARED },
    authorName: { rule: optional(copiedName), ...SHARED },
    text: { rule: optional(replyRule), input: replyRule, ...SHARED },
    urgency: { rule: optional(z.enum(URGENCIES)), ...SHARED },
    visitorName: { rule: optional(copiedName), ...SHARED },
    scheduledAt: { rule: optional(instant), ...SHARED },
    // The date of the resolution that a "reopened" step undoes.
    resolvedDate: { rule: optional(date), ...SHARED },
  },
  isValid: ({ kind, resolvedDate }) => kind !== "reopened" || Boolean(resolvedDate),
  getTenancyFilter: ({ tenancyId }) => ({ id: tenancyId }),
});
