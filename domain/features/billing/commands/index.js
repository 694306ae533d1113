export * from "./paymentReminders.js";
export * from "./payments.js";
export * from "./prices.js";
