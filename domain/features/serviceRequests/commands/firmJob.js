// The firm's side of a request. It runs only on the server, through the firm's own commands.
import { loadViewer } from "../../../access/viewer.js";
import { wasQueued } from "../../../commands/define.js";
import { notFound, refused } from "../../../errors/refusal.js";
import { derivedId } from "../../../utils/ids.js";
import { addCustomer } from "../../business/commands/customers.js";
import { addJob, addJobPhoto } from "../../business/commands/jobs.js";
import { recordWork } from "../../business/commands/jobWork.js";
import { saveJob } from "../../business/commands/saveJob.js";
import { afterStep } from "../../business/jobStatus.js";
import { addItem } from "../../equipment/commands/items.js";
import { queueMail } from "../../mail/queueMail.js";
import { addProperty } from "../../properties/commands/properties.js";
import { toCompactKey } from "../../search/search.js";
import { listTechnicianIds } from "../../visits/visits.js";
import { pickSnapshot } from "../snapshot.js";
import {
  deriveSiteId,
  findCustomer,
  findFirmDeliveries,
  findFirmItem,
  findSites,
} from "./matchFirmRecords.js";

const MAX_NAME_LENGTH = 80;

const toName = (text) => [...text].slice(0, MAX_NAME_LENGTH).join("");

/** Returns `ctx` as one of the firm's admins, and the `adminIds` of them all. */
const actAsFirm = async (ctx, { scope }) => {
  const admins = await ctx.db.find("memberships", { scope, role: "admin", status: "active" });
  const adminIds = admins.map(({ userId }) => userId).sort();
  const viewer = await loadViewer(ctx.db, await ctx.db.get("users", adminIds[0]));
  return { firmContext: { ...ctx, viewer, seen: {} }, adminIds };
};

const insertCustomer = (ctx, { id, businessId, senderName, senderEmail, senderPhone }) =>
  addCustomer.run(ctx, {
    id: derivedId("requestingCustomer", id),
    businessId,
    name: toName(senderName),
    email: senderEmail,
    phone: senderPhone,
  });

/** The home's own name is private, so the site goes by its address. */
const insertSite = async (ctx, { home, customer, request: { id: requestId, address } }) => {
  const siteId = deriveSiteId(customer, home);
  const id = (await ctx.db.get("tombstones", siteId)) ? derivedId(siteId, requestId) : siteId;
  const name = toName(address ?? customer.name);
  return addProperty.run(ctx, { id, customerId: customer.id, name, address });
};

const insertItem = (ctx, site, request) => {
  const { age, warranties, history, ...facts } = request.equipment;
  const id = derivedId("requestedItem", request.id);
  return addItem.run(ctx, { ...facts, id, propertyId: site.id, disclosures: [] });
};

/** Returns the firm's `customer`, `siteId` and `item` for a request, adding those that it lacks. */
const placeRequest = async (ctx, firmContext, { request, home, deliveries }) => {
  const { businessId, equipment } = request;
  const customer =
    (await findCustomer(ctx, { home, deliveries, businessId })) ??
    (await insertCustomer(firmContext, request));
  const sites = await findSites(ctx.db, { home, deliveries, customer, request });
  const knownItem = equipment && (await findFirmItem(ctx.db, { deliveries, sites, request }));
  if (knownItem) return { customer, siteId: knownItem.propertyId, item: knownItem };
  const site = sites[0] ?? (await insertSite(firmContext, { home, customer, request }));
  const item = equipment && (await insertItem(firmContext, site, request));
  return { customer, siteId: site.id, item };
};

/** Ticks the firm's own tasks that the request names, so that it does not remind of them too. */
const tickNamedTasks = async (ctx, job, item) => {
  const tasks = await ctx.db.find("tasks", { itemId: item.id, active: true });
  const isNamed = ({ title }) => toCompactKey(job.problem).startsWith(toCompactKey(title));
  const taskIds = tasks.filter(isNamed).map(({ id }) => id);
  if (taskIds.length) await recordWork.run(ctx, { id: job.id, itemId: item.id, taskIds });
};

const insertJob = async (ctx, request, { customer, siteId, item }) => {
  const job = await addJob.run(ctx, {
    id: derivedId("requestedJob", request.id),
    customerId: customer.id,
    propertyId: siteId,
    itemIds: item ? [item.id] : [],
    problem: request.description,
    photoKeys: request.photoKeys,
  });
  ctx.db.put("jobs", { ...job, request: pickSnapshot(request) });
  if (item) await tickNamedTasks(ctx, job, item);
  return job;
};

/** Gives the firm a requested job, and returns the values that `request` takes from that. */
export const sendToFirm = async (ctx, request, home) => {
  const deliveries = await findFirmDeliveries(ctx, request.businessId);
  if (!deliveries.length) throw notFound();
  const firm = await ctx.db.get("businesses", request.businessId);
  if (!firm?.acceptsRequests) {
    // A device cannot know this beforehand, and its user can pass a declined request on.
    if (wasQueued(ctx)) return { status: "declined", isFirmUnavailable: true };
    throw refused("firm_unavailable");
  }

  const { firmContext, adminIds } = await actAsFirm(ctx, firm);
  const place = await placeRequest(ctx, firmContext, { request, home, deliveries });
  const { id: jobId, scope } = await insertJob(firmContext, request, place);
  ctx.emit("serviceRequested", { jobId, userIds: adminIds });
  for (const recipientId of adminIds) {
    await queueMail(firmContext, { kind: "requestedJob", scope, jobId, recipientId });
  }
  return { jobId, firmItemId: place.item?.id, recipientName: firm.name };
};

/** Cancels the job of a withdrawn request, and tells the admins and its technicians. */
export const cancelRequestedJob = async (ctx, { jobId }) => {
  const job = await ctx.db.get("jobs", jobId);
  if (!job) return;
  const { firmContext, adminIds } = await actAsFirm(ctx, job);
  const request = { ...job.request, withdrawnAt: ctx.receivedAt };
  await saveJob(firmContext, { ...afterStep("cancel", job), request });
  ctx.emit("requestWithdrawn", { jobId, userIds: [...adminIds, ...listTechnicianIds(job)] });
};

export const addRequestedJobPhoto = async (ctx, { jobId }, mediaKey) => {
  const job = await ctx.db.get("jobs", jobId);
  if (job) await addJobPhoto.run((await actAsFirm(ctx, job)).firmContext, { id: jobId, mediaKey });
};
