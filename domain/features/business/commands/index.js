export * from "./businesses.js";
export * from "./customers.js";
export * from "./invoices.js";
export * from "./jobLines.js";
export * from "./jobNotes.js";
export * from "./jobs.js";
export * from "./jobSteps.js";
export * from "./jobWork.js";
