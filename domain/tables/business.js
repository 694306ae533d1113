/** The `archived` rule of every row that belongs to a job. */
export const archivedWithJob = async (db, { jobId }) => (await db.get("jobs", jobId))?.archived;

const ofJob = { parents: { jobId: "jobs" }, archived: archivedWithJob };

export default {
  businesses: {
    fields: [
      "name",
      "currency",
      "taxRate",
      "logoKey",
      "address",
      "phone",
      "email",
      "licenseNumber",
      "taxNumber",
      "invoiceTerms",
    ],
    files: (business) => [business.logoKey],
  },
  customers: {
    fields: ["businessId", "name", "email", "phone", "notes"],
    parents: { businessId: "businesses" },
  },
  jobs: {
    fields: [
      "businessId",
      "customerId",
      "propertyId",
      "itemIds",
      "problem",
      "status",
      "scheduledAt",
      "technicianId",
      "notes",
      "photoKeys",
      "taxRate",
      "currency",
      "total",
      "contentDigest",
      "signatureKey",
      "signerName",
      "signedAt",
      "signedDigest",
      "startedAt",
      "completedDate",
      "invoiceId",
      "invoiceNumber",
      "closedAt",
      "archived",
    ],
    parents: { businessId: "businesses", customerId: "customers" },
    links: { propertyId: "properties", technicianId: "users" },
    files: (job) => job.photoKeys,
    archived: (db, job) => job.archived,
  },
  jobLines: {
    ...ofJob,
    fields: ["jobId", "itemId", "position", "kind", "description", "quantity", "unitPrice"],
    links: { itemId: "items" },
  },
  jobNotes: {
    ...ofJob,
    fields: ["jobId", "text", "internal", "createdBy"],
  },
  jobWork: {
    ...ofJob,
    fields: ["jobId", "itemId", "summary", "taskIds"],
    parents: { jobId: "jobs", itemId: "items" },
  },
  jobSignatures: {
    ...ofJob,
    fields: ["jobId", "signatureKey", "signerName", "contentDigest", "terms"],
    files: (signature) => [signature.signatureKey],
  },
  invoices: {
    ...ofJob,
    fields: ["businessId", "customerId", "jobId", "number", "issueDate", "voidedAt", "content"],
    parents: { businessId: "businesses", customerId: "customers", jobId: "jobs" },
    files: ({ content }) => [content.firm.logoKey, content.signature.key, ...content.photoKeys],
  },
  linePrices: {
    fields: ["businessId", "kind", "description", "unitPrice", "currency", "uses"],
    parents: { businessId: "businesses" },
  },
};
