export * from "./serviceReminders.js";
export * from "./visits.js";
