// Every write that Tendbook knows. Outboxes store these names, so a name never changes.
export * from "./business/index.js";
export * from "./closures.js";
export * from "./documents.js";
export * from "./handovers.js";
export * from "./items.js";
export * from "./memberships.js";
export * from "./profile.js";
export * from "./properties.js";
export * from "./reminders.js";
export * from "./rentals/index.js";
export * from "./replacement.js";
export * from "./reports/index.js";
export * from "./serviceRecords.js";
export * from "./sharing.js";
export * from "./soldItems.js";
export * from "./tasks.js";
export * from "./warranties.js";
