import { archivedWithJob } from "./business.js";

export default {
  // How the last sending of a job's report stands.
  reports: {
    fields: ["jobId", "invoiceId", "email", "status", "failure", "reason", "sentAt"],
    parents: { jobId: "jobs" },
    archived: archivedWithJob,
  },
  // A report's copy belongs to the address that it went to, so it has no parent at the firm.
  // Once claimed it is in a home's own records, and the row only remembers where.
  deliveries: {
    fields: ["jobId", "status", "sheet", "pdf", "propertyId", "placements"],
    files: ({ sheet, pdf }) => sheet && [pdf.mediaKey, ...sheet.photoKeys],
    holdsPdfs: true,
  },
};
