import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { amount, currency, date, id, optional, text } from "../../../schema/fieldRules.js";
import { copiedName, notesRule, PHOTOS } from "../../../schema/fieldTypes.js";
import { URGENCIES } from "../problemTimeline.js";
import { sendingsRule } from "./sendings.js";

const SHARED = { readers: ["tenant", "maintainer"], copies: ["restore"] };
const REPAIR_DETAIL = { shownToAuthor: true, readers: [], copies: ["restore"] };

const IN_HANDBOOK = { extra: "costs", readers: [...SHARED.readers, "handbook"] };

const earlierRepair = z.object({
  date,
  summary: optional(text(500)),
  cost: optional(amount),
  currency: optional(currency),
  provider: optional(text(80)),
  notes: notesRule,
});

const RESTORE = {
  // Only its tenant can withdraw a tenant's report, so a landlord's export does not bring it back.
  isReinstated: ({ tenancyId }) => (tenancyId ? undefined : true),
  override: ({ resolvedDate }, { user }) => ({
    reportedBy: user.id,
    status: resolvedDate ? "resolved" : "open",
  }),
};

/** A tenant's report belongs to their tenancy. A landlord's own has none, so no tenant sees it. */
export const problems = defineEntity({
  parents: { propertyId: "properties", unitId: "units", tenancyId: "tenancies" },
  links: {
    itemId: "items",
    inspectionId: "inspections",
    serviceRecordId: "serviceRecords",
    assigneeId: "users",
  },
  readers: {
    ...NO_READERS,
    tenant: { filter: ({ tenancyId }) => Boolean(tenancyId) },
    maintainer: true,
    handbook: { filter: (problem, { extras }) => Boolean(extras?.includes("costs")) },
  },
  copies: { ...NO_COPIES, restore: RESTORE },
  exported: true,
  fields: {
    propertyId: { rule: id, ...SHARED },
    // Null for a renter's request to a landlord who has no account.
    unitId: { rule: optional(id), ...SHARED },
    sendings: { rule: sendingsRule, default: [], readers: [], copies: ["restore"] },
    tenancyId: { rule: optional(id), readers: ["tenant"], copies: ["restore"] },
    itemId: { rule: optional(id), ...SHARED },
    inspectionId: { rule: optional(id), readers: [], copies: ["restore"] },
    room: { rule: optional(text(80)), ...SHARED },
    description: { rule: text(2000), input: true, ...SHARED },
    photoKeys: { ...PHOTOS, input: true, ...SHARED },
    urgency: { rule: z.enum(URGENCIES), input: true, default: "normal", ...SHARED },
    // The member who is to see to it. A tenant reads their name in the timeline.
    assigneeId: { rule: optional(id), readers: ["maintainer"], copies: [] },
    reportedBy: { rule: id, readers: ["tenant"], copies: [] },
    reporterName: { rule: copiedName, ...SHARED },
    status: { rule: z.enum(["open", "resolved"]), readers: SHARED.readers, copies: [] },
    resolvedDate: { rule: optional(date), ...SHARED, ...IN_HANDBOOK },
    resolution: {
      rule: optional(text(500)),
      disclosure: "text",
      getFallback: (problem, t) => t("serviceKinds.repair"),
      getSource: ({ serviceRecordId }) => ({ id: serviceRecordId, field: "summary" }),
      shownToAuthor: true,
      ...SHARED,
      ...IN_HANDBOOK,
    },
    serviceRecordId: { rule: optional(id), readers: [], copies: ["restore"] },
    // A repair to no item has no service record, so its details are kept here.
    cost: { rule: optional(amount), ...REPAIR_DETAIL, extra: "costs", readers: ["handbook"] },
    currency: {
      rule: optional(currency),
      extra: "costs",
      readers: ["maintainer", "handbook"],
      copies: ["restore"],
    },
    provider: { rule: optional(text(80)), ...REPAIR_DETAIL },
    notes: { rule: notesRule, ...REPAIR_DETAIL },
    // The repairs to no item after which the problem was reopened.
    earlierRepairs: {
      rule: z.array(earlierRepair),
      default: [],
      extra: "costs",
      readers: ["handbook"],
      copies: ["restore"],
    },
  },
  isValid: (problem) => !problem.cost || Boolean(problem.currency),
  getTenancyFilter: ({ tenancyId }) => ({ id: tenancyId }),
  getExportPath: ({ createdAt, description }) => [`${createdAt.slice(0, 10)} ${description}`],
});
