import { z } from "zod";
import { date, id, instant, optional } from "../../schema/fieldRules.js";
import { defineFirmEntity } from "../business/entities/defineFirmEntity.js";

const mapTaskIds = (services, mapId) =>
  services
    .map((service) => ({ ...service, taskId: mapId("tasks", service.taskId) }))
    .filter(({ taskId }) => taskId);

/** One mail to a customer about the services that they have due. */
export const serviceReminders = defineFirmEntity({
  // A restore brings no mails along, so nothing would send a queued reminder.
  restore: { filter: ({ status }) => status === "sent" },
  parents: { customerId: "customers" },
  fields: {
    customerId: { rule: id },
    services: { rule: z.array(z.object({ taskId: id, dueDate: date })), mapIds: mapTaskIds },
    status: { rule: z.enum(["queued", "sent", "failed"]) },
    sentAt: { rule: optional(instant) },
  },
});

/** An address that wants no reminders from a firm, whichever customer has it now or later. */
export const reminderOptOuts = defineFirmEntity({
  parents: { businessId: "businesses" },
  fields: { businessId: { rule: id }, emailDigest: { rule: z.hash("sha256") } },
});
