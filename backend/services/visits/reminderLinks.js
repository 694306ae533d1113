import {
  findCustomerServices,
  getOptOutKey,
  OPT_OUT_KIND,
  REMINDER_KIND,
} from "@tendbook/domain/features/visits/serviceReminders.js";
import { buildServiceJobRequests } from "@tendbook/domain/features/visits/servicesDue.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { applyOperation } from "../../sync/operations.js";
import {
  renderOptOutPage,
  renderRequestPage,
  renderRequestResult,
} from "../../views/serviceReminder.js";
import { defineLink } from "../links/defineLink.js";
import { saveOptOut } from "./optOuts.js";

const loadRecipient = async ({ db, link }) => {
  const customer = await db.get("customers", link.customerId);
  if (!customer.email) return null;
  const optOuts = await db.find("reminderOptOuts", getOptOutKey(customer));
  const firm = await db.get("businesses", customer.businessId);
  return { firm, customer, email: customer.email, isUnsubscribed: optOuts.length > 0 };
};

/** Of the mail's services, only those that are still due and unbooked can be requested. */
const loadReminder = async ({ db, link }) => {
  const { until, taskIds } = link.params;
  const recipient = await loadRecipient({ db, link });
  const dueServices = await findCustomerServices(db, link.customerId, until);
  const services = dueServices.filter(({ task }) => taskIds.includes(task.id));
  return recipient && { ...recipient, services, isRequested: Boolean(link.usedAt) };
};

/** Adds one requested job for each site, as an admin, since the reminder's sender may have left. */
const requestServices = async (ctx, { customer: { id: customerId, scope }, services }) => {
  const admins = await ctx.db.find("memberships", { scope, role: "admin", status: "active" });
  const adminIds = admins.map(({ userId }) => userId);
  const admin = await ctx.db.get("users", adminIds[0]);
  for (const [propertyId, siteServices] of groupBy(services, ({ site }) => site.id)) {
    const job = { id: derivedId("job", ctx.link.id, propertyId), customerId, propertyId };
    const tasks = siteServices.map(({ task }) => task);
    for (const request of buildServiceJobRequests(job, tasks)) {
      await applyOperation(ctx, admin, request);
    }
    ctx.emit("reminderAnswered", { jobId: job.id, adminIds });
  }
};

export const serviceReminderLink = defineLink({
  kind: REMINDER_KIND,
  path: "/public/service/:token",
  load: loadReminder,
  getObstacle: ({ services }) => (services.length ? null : "no_service_due"),
  renderPage: renderRequestPage,
  isSingleUse: true,
  submit: requestServices,
  renderResult: renderRequestResult,
});

export const reminderOptOutLink = defineLink({
  kind: OPT_OUT_KIND,
  path: "/public/stop-reminders/:token",
  load: loadRecipient,
  renderPage: renderOptOutPage,
  submit: (ctx, { customer }) => saveOptOut(ctx, getOptOutKey(customer)),
  renderResult: renderOptOutPage,
});
