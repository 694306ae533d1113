import { percentOf } from "@tendbook/domain/features/business/invoice.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import {
  BLANK_VISIT,
  toVisitChanges,
  toVisitInput,
  toVisitValues,
} from "../../../components/Visits/visitForm";
import {
  idsOf,
  selectCustomerCount,
  selectSiteItems,
  selectSites,
} from "../../../selectors/business";
import { newCustomer } from "../customers/newCustomer";
import { withTaxRate } from "./PricingFields";

// Between a job and its form, which may hold a new customer as well.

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
  ...BLANK_VISIT,
  workWarrantyMonths: "",
  taxRate: "",
  currency: "",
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

export const valuesOfJob = (job) => ({ ...toVisitValues(job), taxRate: percentOf(job.taxRate) });

/** The requests that add a job. The last one's row is the job. */
export const addingRequests = (t, { business, task }, values) => {
  const {
    requests = [],
    customerId,
    propertyId,
  } = values.customerId === NEW_CUSTOMER ? newCustomer(t, business.id, values) : values;
  const { itemIds, problem } = values;
  const id = newId();
  const input = { id, customerId, propertyId, itemIds, problem, ...toVisitInput(values) };
  const planned = itemIds.includes(task?.itemId)
    ? [{ name: "recordWork", input: { id, itemId: task.itemId, taskIds: [task.id] } }]
    : [];
  return [...requests, { name: "addJob", input }, ...planned];
};

export const editingRequest = (job, values, { changes, seen }) => ({
  name: "editJob",
  input: { ...withTaxRate(toVisitChanges(values, changes)), id: job.id },
  seen: { ...withTaxRate(seen), scheduledAt: job.scheduledAt },
});
