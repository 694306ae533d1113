export { businesses, customers, linePrices } from "./entities/businesses.js";
export { invoices } from "./entities/invoices.js";
export { jobLines, jobNotes, jobs, jobSignatures, jobWork } from "./entities/jobs.js";
