import { z } from "zod";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, optional } from "../../../schema/fieldRules.js";
import { copiedName } from "../../../schema/fieldTypes.js";

const SHARED = { readers: ["tenant"], copies: ["restore"] };

/**
 * A tenant's word that a shared task is done. It belongs to their tenancy and not to the item, so
 * that neither a neighbour nor the next tenant sees it.
 */
export const taskReports = defineEntity({
  parents: { unitId: "units", tenancyId: "tenancies" },
  links: { taskId: "tasks" },
  readers: { ...NO_READERS, tenant: true },
  copies: { ...NO_COPIES, restore: true },
  exported: true,
  fields: {
    unitId: { rule: id, ...SHARED },
    tenancyId: { rule: id, ...SHARED },
    taskId: { rule: optional(id), ...SHARED },
    date: { rule: date, ...SHARED },
    reporterName: { rule: copiedName, ...SHARED },
    status: { rule: z.enum(["pending", "accepted", "declined"]), ...SHARED },
  },
  getTenancyFilter: ({ tenancyId }) => ({ id: tenancyId }),
});
