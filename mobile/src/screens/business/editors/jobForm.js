import { percentOf } from "@tendbook/domain/features/business/invoice.js";
import { date } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { fromLocalDate, MINUTE } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import {
  idsOf,
  selectCustomerCount,
  selectSiteItems,
  selectSites,
} from "../../../selectors/business";
import { newCustomer } from "../customers/newCustomer";
import { withTaxRate } from "./PricingFields";

// Between a job and its form, which splits the time in two and may hold a new customer as well.

export const NEW_CUSTOMER = "new";

export const BLANK_JOB = {
  customerId: "",
  name: "",
  address: "",
  phone: "",
  email: "",
  propertyId: "",
  itemIds: [],
  problem: "",
  date: "",
  time: "09:00",
  technicianId: "",
  workWarrantyMonths: "",
  taxRate: "",
  currency: "",
};

/** Returns `time` ("HH:mm"), or the next half hour if `day` is today and `time` has passed. */
export const suggestTime = (day, time, now) => {
  if (day !== fromLocalDate(now) || time >= lightFormat(now, "HH:mm")) return time;
  const nextHalfHour = new Date(now.getTime() + (30 - (now.getMinutes() % 30)) * MINUTE);
  return fromLocalDate(nextHalfHour) === day ? lightFormat(nextHalfHour, "HH:mm") : "23:59";
};

const booking = z.object({ date, time: z.iso.time({ precision: -1 }) });

const scheduledAtOf = (values) => {
  if (!values.date) return null;
  const { date: day, time } = parse(booking, values);
  return new Date(`${day}T${time}:00`).toISOString();
};

/** Where there is only one piece of equipment, the job is about that. */
export const likelyItemIds = (view, propertyId) => {
  const items = selectSiteItems(view, propertyId);
  return items.length === 1 ? idsOf(items) : [];
};

export const firstSiteId = (view, customerId) => selectSites(view, customerId)[0]?.id ?? "";

/** A new job's firm and first values, from whichever task, item, site or customer it is for. */
export const startOfJob = (view, params, workspaceId) => {
  const task = view.get("tasks", params.taskId);
  const item = view.get("items", (task ?? params).itemId);
  const site = view.get("properties", (item ?? params).propertyId);
  const customer = view.get("customers", (site ?? params).customerId);
  const business = view.get("businesses", customer?.businessId ?? workspaceId);
  if (!customer) {
    const isFirst = business && selectCustomerCount(view, business.scope) === 0;
    return { business, values: { customerId: isFirst ? NEW_CUSTOMER : "" } };
  }
  const propertyId = site?.id ?? firstSiteId(view, customer.id);
  const itemIds = item ? [item.id] : likelyItemIds(view, propertyId);
  return {
    business,
    task,
    values: { customerId: customer.id, propertyId, itemIds, problem: task?.title },
  };
};

export const valuesOfJob = (job) => {
  const moment = job.scheduledAt && new Date(job.scheduledAt);
  return {
    ...job,
    taxRate: percentOf(job.taxRate),
    ...(moment && { date: fromLocalDate(moment), time: lightFormat(moment, "HH:mm") }),
  };
};

/** The requests that add a job. The last one's row is the job. */
export const addingRequests = (t, { business, task }, values) => {
  const {
    requests = [],
    customerId,
    propertyId,
  } = values.customerId === NEW_CUSTOMER ? newCustomer(t, business.id, values) : values;
  const { itemIds, problem, technicianId } = values;
  const id = newId();
  const scheduledAt = scheduledAtOf(values);
  const input = { id, customerId, propertyId, itemIds, problem, scheduledAt, technicianId };
  const planned = itemIds.includes(task?.itemId)
    ? [{ name: "recordWork", input: { id, itemId: task.itemId, taskIds: [task.id] } }]
    : [];
  return [...requests, { name: "addJob", input }, ...planned];
};

export const editingRequest = (job, values, { changes, seen }) => {
  const moved = ("date" in changes || "time" in changes) && { scheduledAt: scheduledAtOf(values) };
  return {
    name: "editJob",
    input: { ...withTaxRate(changes), ...moved, id: job.id },
    seen: { ...withTaxRate(seen), scheduledAt: job.scheduledAt },
  };
};
