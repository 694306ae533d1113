import { selectFields } from "../../schema/selectRecords.js";
import { findAll, findAllSync } from "../../store/queries.js";
import { sortedBy, unique } from "../../utils/lists.js";
import { sumPayments } from "../billing/balance.js";
import { describeCharges, sharesOf } from "../business/invoice.js";
import { isSigned } from "../business/jobStatus.js";
import { getWorkWarrantyMonths } from "../business/jobWarranties.js";
import {
  getSigningDate,
  getSigningMethod,
  getVisitDate,
  selectSignature,
} from "../business/signatures.js";
import { listReportedChecklists } from "../checklists/jobChecklists.js";
import { selectMainWarranty, warrantyStatus } from "../equipment/warranty.js";
import { listTechnicianIds, listVisitsUntil } from "../visits/visits.js";

const FIRM = [
  "name",
  "logoKey",
  "address",
  "country",
  "phone",
  "email",
  "licenseNumber",
  "taxNumber",
  "invoiceTerms",
];

const pick = (row, fields) =>
  row ? Object.fromEntries(fields.map((field) => [field, row[field]])) : null;

/** The rows of each table that a job's report is made of. */
const sourcesOf = ({ id: jobId, scope, businessId, customerId, propertyId, ...job }) => ({
  businesses: { id: businessId },
  customers: { id: customerId },
  properties: { id: propertyId ? [propertyId] : [] },
  memberships: { userId: listTechnicianIds(job), scope },
  items: { id: job.itemIds },
  tasks: { itemId: job.itemIds },
  warranties: { itemId: job.itemIds },
  jobLines: { jobId },
  jobWork: { jobId },
  jobChecklists: { jobId },
  jobSignatures: { jobId },
  invoices: { jobId },
  payments: { jobId },
});

const equipmentOf = (rows, job, { date, total }) => {
  const items = job.itemIds.flatMap((itemId) => rows.items.filter(({ id }) => id === itemId));
  const costs = sharesOf(
    total,
    rows.jobLines,
    items.map(({ id }) => id),
    job.taxRate,
  );

  return items.map((item, index) => {
    const own = (table) => rows[table].filter(({ itemId }) => itemId === item.id);
    const [{ summary = null, taskIds = [], equipmentWarrantyMonths } = {}] = own("jobWork");
    const earlierWarranties = own("warranties").filter(({ jobId }) => jobId !== job.id);
    const warranty = selectMainWarranty(earlierWarranties, date);
    const covered = warranty && warrantyStatus(warranty, date) !== "expired";
    // Until completion moves it on, a task done today still shows the date that it was due.
    const ahead = own("tasks").filter(
      ({ id, active }) =>
        active && !item.retiredDate && (job.completedDate || !taskIds.includes(id)),
    );
    return {
      itemId: item.id,
      ...selectFields("items", item, "delivery"),
      summary,
      checklists: listReportedChecklists(rows.jobChecklists, item.id),
      equipmentWarrantyMonths: equipmentWarrantyMonths || null,
      cost: costs[index],
      tasksDone: taskIds
        .flatMap((taskId) => own("tasks").filter(({ id }) => id === taskId))
        .map((task) => pick(task, ["id", "title"])),
      warranty: covered ? selectFields("warranties", warranty, "delivery") : null,
      dueNext: sortedBy(ahead, ({ nextDueDate, title }) => nextDueDate + title).map((task) =>
        selectFields("tasks", task, "delivery"),
      ),
    };
  });
};

/** The job keeps the name of its own technician, whose account may have been deleted. */
const joinTechnicianNames = (memberships, job, visits) => {
  const names = listTechnicianIds(job, visits).map(
    (id) => memberships.find(({ userId }) => userId === id)?.displayName,
  );
  return [!job.technicianId && job.technicianName, ...names].filter(Boolean).join(", ") || null;
};

/** A job's only visit is dated by its signature alone, since it may not have kept to its booking. */
const describeVisits = ({ businesses: [business], memberships }, job, date) => {
  const visits = job.furtherVisits?.length
    ? listVisitsUntil(job, date, business?.timeZone ?? "UTC")
    : [];
  return {
    technicianName: joinTechnicianNames(memberships, job, visits),
    date,
    earlierVisitDates: unique(visits.map((visit) => visit.date)).filter((other) => other < date),
  };
};

const listVoidedNumbers = (invoices) => {
  const voidedInvoices = invoices.filter((invoice) => invoice.voidedAt);
  return sortedBy(voidedInvoices, ({ createdAt, number }) => createdAt + number).map(
    (invoice) => invoice.number,
  );
};

const describeSignature = (signature) => ({
  key: signature.signatureKey,
  signerName: signature.signerName,
  method: getSigningMethod(signature),
  signedAt: signature.createdAt,
  date: getSigningDate(signature),
  work: signature.work,
});

/** The firm's invoice terms are the ones that the signer was shown, where that is on record. */
const describeFirm = (business, signature) =>
  pick(signature?.work ? { ...business, invoiceTerms: signature.invoiceTerms } : business, FIRM);

/** A customer with no billing address is billed at the job's site. */
export const describeCustomer = (customer, site) => ({
  ...pick(customer, ["name", "email", "phone"]),
  billingAddress: customer?.billingAddress ?? site?.address ?? null,
});

const buildContent = (rows, job, today) => {
  const charges = describeCharges(job, rows.jobLines);
  const lastSignature = selectSignature(rows.jobSignatures, job.contentDigest);
  const signature = isSigned(job) ? lastSignature : null;
  const date = job.completedDate ?? (signature ? getVisitDate(signature) : today);
  return {
    firm: describeFirm(rows.businesses[0], signature),
    customer: describeCustomer(rows.customers[0], rows.properties[0]),
    site: pick(rows.properties[0], ["name", "address"]),
    ...describeVisits(rows, job, date),
    problem: job.problem,
    workWarrantyMonths: getWorkWarrantyMonths(job, rows.businesses[0], lastSignature),
    equipment: equipmentOf(rows, job, { date, total: charges.totals.total }),
    notes: job.notes,
    photoKeys: job.photoKeys,
    ...charges,
    paidAmount: sumPayments(rows.payments),
    replacedNumbers: listVoidedNumbers(rows.invoices),
    signature: signature ? describeSignature(signature) : null,
  };
};

/**
 * All that a job's report shows, as the job stands now. An invoice keeps this as its `content`.
 * Nothing internal is in it. `view` is a device's records, which answer at once.
 */
export const reportContentOf = (view, job, today) =>
  buildContent(findAllSync(view, sourcesOf(job)), job, today);

/** The same from a `db`, whose answers are promises. */
export const loadReportContent = async (db, job, today) =>
  buildContent(await findAll(db, sourcesOf(job)), job, today);
