import { DOCUMENT_TYPES } from "@tendbook/domain/features/equipment/entities/documents.js";
import { newId } from "@tendbook/domain/utils/ids.js";

const buildReportContent = () => ({
  date: "2020-01-01",
  firm: { name: "Harbor Heating" },
  photoKeys: [newId()],
});

const buildInvoicedJobVariants = () => {
  const number = "INV-0001";
  const signature = { signatureKey: newId(), contentDigest: "f".repeat(64) };
  const invoiced = { status: "invoiced", invoiceNumber: number, archived: false };
  return {
    jobs: [{ ...signature, ...invoiced, signedDigest: signature.contentDigest }],
    jobSignatures: [signature],
    invoices: [{ number }],
  };
};

/**
 * The values that a field's own rule cannot give: those that a constraint ties to other fields, and
 * required server fields. A table gets one row for each variant, or one row if it has none, and
 * other rows refer to the first. `ids` maps each table to the id of that row.
 */
export const buildVariants = (ids, photo) => ({
  properties: [
    ids.businesses ? { ownerId: null } : { ownerId: ids.users, rented: false, soldAt: null },
  ],
  contacts: [ids.businesses ? { propertyId: null } : {}],
  memberships: [{ userId: ids.users, scopeType: "unit", role: "tenant", status: "removed" }],
  items: [{ retiredDate: null, deletedAt: null }, { deletedAt: null }, {}],
  documents: [
    ...DOCUMENT_TYPES.map((type) => ({ ...photo, type, jobId: null })),
    { ...photo, type: "receipt" },
    ...["manual", "contract"].map((type) => ({ ...photo, type, jobId: null, itemId: null })),
  ],
  warranties: [
    { lifetime: false, endDate: "2199-01-01" },
    { endDate: null, coversWork: false },
  ],
  tasks: [
    { intervalMonths: null, active: true, paused: false },
    { intervalDays: null },
    { intervalMonths: null, active: true, paused: false, itemId: null },
  ],
  serviceRecords: [{}, { itemId: null, taskId: null, jobId: null }],
  serviceRequests: [{ status: "done" }, { status: "sent", itemId: null, taskId: null }],
  trashedRecords: [{}, { itemId: null }],
  tenancies: [{ endDate: null }, {}],
  inspections: [
    { keeperIds: [ids.users], recordedBy: "landlord", unsignedParty: null },
    {
      keeperIds: [ids.users],
      recordedBy: "tenant",
      unitId: null,
      tenancyId: null,
      unsignedParty: "landlord",
      landlordSig: null,
      landlordSigning: null,
    },
  ],
  problems: [{ status: "resolved" }],
  handovers: [{ status: "withdrawn" }],
  shareLinks: [{ createdBy: ids.users, tokenHash: newId() }],
  serviceReminders: [{ status: "sent" }, { status: "queued" }],
  calendarLinks: [{ tokenHash: newId() }],
  mails: [{ status: "failed", params: {} }],
  businesses: [{ lastInvoice: 0 }],
  ...buildInvoicedJobVariants(),
  reports: [
    { status: "sent", failure: null, attempt: 1 },
    { status: "failed", attempt: 1 },
  ],
  deliveries: [{ sheet: buildReportContent(), customerId: newId(), edition: "1" }],
});
