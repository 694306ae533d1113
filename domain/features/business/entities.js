export { businesses, customers } from "./entities/businesses.js";
export { invoices } from "./entities/invoices.js";
export { jobLines, jobNotes, jobs, jobWork } from "./entities/jobs.js";
export { jobSignatures } from "./entities/signatures.js";
