// Every write that Tendbook knows. Outboxes store these names, so a name never changes.
export * from "./businesses.js";
export * from "./documents.js";
export * from "./items.js";
export * from "./memberships.js";
export * from "./profile.js";
export * from "./properties.js";
export * from "./serviceRecords.js";
export * from "./tasks.js";
export * from "./warranties.js";
