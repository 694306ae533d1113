import { addressAudience } from "@tendbook/domain/access/audiences.js";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { purge } from "@tendbook/domain/commands/rows.js";
import { offerCopy, updateFiledCopy } from "@tendbook/domain/features/reports/commands/fileCopy.js";
import { clearFiledCosts } from "@tendbook/domain/features/reports/commands/filedRows.js";
import { loadInvoiceSheet, reportIdOf } from "@tendbook/domain/features/reports/reportSheet.js";
import { reportWording } from "@tendbook/domain/features/reports/templates/wording.js";
import {
  completeReportedRequest,
  fileRequestedReport,
  findRequestClaim,
} from "@tendbook/domain/features/serviceRequests/commands/fileRequestedReport.js";
import { derivedId, newId } from "@tendbook/domain/utils/ids.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { readSnapshot } from "../../database/reader.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { storeFile } from "../media/files.js";
import { printPdf } from "../media/printPdf.js";
import { typeset } from "./reportSheets.js";

const editionOf = (sheet) => `${sheet.number ?? "report"}${sheet.voided ? " void" : ""}`;

/**
 * Returns the invoice's sheet that should replace a copy of `edition`, or null if the copy is
 * current. A void invoice replaces only an invoice, never a report.
 */
const findNewerSheet = async (db, job, edition) => {
  if (!job.invoiceId && edition === "report") return null;
  const invoices = await db.find("invoices", { jobId: job.id });
  const last =
    (await db.get("invoices", job.invoiceId)) ??
    sortedBy(invoices, ({ createdAt, number }) => createdAt + number).at(-1);
  const sheet = await loadInvoiceSheet(db, last);
  return editionOf(sheet) === edition ? null : sheet;
};

/** A home keeps history only on items, so work on no equipment is given one to stand on. */
const withEquipment = (sheet, language) => {
  const general = {
    itemId: derivedId("generalWork"),
    name: reportWording(language)("generalWork"),
    category: "other",
    cost: sheet.totals.total,
    tasksDone: [],
    dueNext: [],
  };
  return sheet.equipment.length ? sheet : { ...sheet, equipment: [general] };
};

/** Prints a sheet for an address. The PDF is stored as that address's, not as anyone's at the firm. */
export const printCopy = async (parts, sheet, { email, language }) => {
  const { html, name } = await typeset(parts, sheet, { language });
  const bytes = await printPdf(parts, html);
  const holder = { id: derivedId(addressAudience(email)) };
  const { id: mediaKey, mime, sizeBytes } = await storeFile(parts, holder, { name, bytes });
  const pdf = { mediaKey, name, mime, sizeBytes };
  return { email, sheet: withEquipment(sheet, language), pdf, bytes };
};

/** A copy moves with its holder to a new address, which the firm may not know. */
const findDelivery = async (db, job, email) => {
  const audience = addressAudience(email);
  const deliveries = await db.find("deliveries", { jobId: job.id });
  return (
    deliveries.find(({ scope }) => scope === audience) ??
    deliveries.find(({ formerScopes }) => formerScopes?.includes(audience))
  );
};

/**
 * Returns the job's copy for `email`, or a new one with no `status`. That of a requested job is
 * held at `holderEmail`, an owner's current address, which need not be the one that the firm has.
 */
const loadDelivery = async (db, job, { email, holderEmail }) => {
  const existing = await findDelivery(db, job, email);
  if (existing) return existing;
  const { id: jobId, customerId, businessId } = job;
  const fresh = { id: newId(), scope: addressAudience(holderEmail), jobId, customerId, businessId };
  if (holderEmail === email) return fresh;
  const held = (await findDelivery(db, job, holderEmail)) ?? fresh;
  return { ...held, formerScopes: [...(held.formerScopes ?? []), addressAudience(email)] };
};

/** Returns the `home` that took the delivery and its claimant as `viewer`, while they may edit it. */
const findClaim = async (db, delivery) => {
  const home = await db.get("properties", delivery.propertyId);
  const claimant = await db.get("users", delivery.claimedBy);
  const viewer = home && claimant && (await loadViewer(db, claimant));
  return viewer && isPermitted(viewer, "edit", home) ? { home, viewer } : null;
};

/** Inside `writeRecords`: updates the customer's copy where they filed it, or leaves it waiting. */
export const deliverCopy = async (unitOfWork, jobId, { email, sheet, pdf, isMailed = false }) => {
  const { db, emit } = unitOfWork;
  const job = await db.get("jobs", jobId);
  // The address may have been corrected, or the invoice voided, while this was being printed.
  if ((await db.get("customers", job?.customerId))?.email !== email) return;
  const edition = editionOf(sheet);
  if (await findNewerSheet(db, job, edition)) emit("copyOutdated", { jobId });
  if (job.status === "cancelled") emit("jobCancelled", { jobId });

  const requestClaim = await findRequestClaim(db, job, email);
  const holderEmail = requestClaim?.viewer.user.email ?? email;
  const delivery = {
    ...(await loadDelivery(db, job, { email, holderEmail })),
    edition,
    sheet,
    pdf,
  };
  const claim = (await findClaim(db, delivery)) ?? (!delivery.status && requestClaim);
  if (claim) {
    const ctx = { ...unitOfWork, viewer: claim.viewer, receivedAt: unitOfWork.now };
    if (claim.request) await fileRequestedReport(ctx, delivery, claim);
    else await updateFiledCopy(ctx, delivery, claim.home, { isMailed });
    return completeReportedRequest(ctx, delivery);
  }
  // One that waits already keeps its `filingIds`: a device may have claimed it offline.
  const pieceIds = delivery.status === "waiting" ? [] : sheet.equipment.map(({ itemId }) => itemId);
  const unclaimed = { ...delivery, claimedBy: null, propertyId: null, placements: null };
  offerCopy(unitOfWork, unclaimed, pieceIds);
};

const findOutdatedCopy = async (db, jobId) => {
  const report = await db.get("reports", reportIdOf(jobId));
  if (!report) return null;
  const job = await db.get("jobs", jobId);
  const { email } = await db.get("customers", job.customerId);
  const delivery = email && (await findDelivery(db, job, email));
  const sheet = delivery && (await findNewerSheet(db, job, delivery.edition));
  return sheet ? { ...report, email, sheet } : null;
};

/** A copy that was sent follows its invoice, whether or not the firm mails the new one. */
export const refreshCopy = async (parts, { jobId }) => {
  const outdated = await readSnapshot(parts.store, (db) => findOutdatedCopy(db, jobId));
  if (!outdated) return;
  const copy = await printCopy(parts, outdated.sheet, outdated);
  await writeRecords(parts, [outdated.scope], (ledger) => deliverCopy(ledger, jobId, copy));
};

/** Takes the cost off a cancelled job's report. A reprint would show edits that were never sent. */
export const clearCopyCost = (parts, { jobId }) =>
  writeRecords(parts, [], async ({ db }) => {
    const job = await db.get("jobs", jobId);
    if (job?.status !== "cancelled") return;
    const { email } = await db.get("customers", job.customerId);
    const delivery = await findDelivery(db, job, email);
    if (delivery?.edition !== "report") return;

    const { sheet } = delivery;
    if (sheet) db.put("deliveries", { ...delivery, sheet: { ...sheet, voided: true } });
    const claim = await findClaim(db, delivery);
    if (claim) await clearFiledCosts({ db, viewer: claim.viewer }, delivery);
  });

/** Takes back what still waits at an address that is no longer the customer's. */
export const withdrawCopies = (parts, { customerId }) =>
  writeRecords(parts, [], async (ledger) => {
    const customer = await ledger.db.get("customers", customerId);
    const waiting = await ledger.db.find("deliveries", { customerId, status: "waiting" });
    const isAstray = ({ scope }) => customer && scope !== addressAudience(customer.email);
    await purge(ledger, "deliveries", waiting.filter(isAstray));
  });
