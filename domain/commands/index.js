// Every write that Tendbook knows. Outboxes store these names, so a name never changes.
export * from "../features/accounts/commands/index.js";
export * from "../features/billing/commands/index.js";
export * from "../features/business/commands/index.js";
export * from "../features/checklists/commands/index.js";
export * from "../features/claims/commands/index.js";
export * from "../features/contacts/commands/index.js";
export * from "../features/equipment/commands/index.js";
export * from "../features/handovers/commands/index.js";
export * from "../features/mail/commands/index.js";
export * from "../features/maintenance/commands/index.js";
export * from "../features/members/commands/index.js";
export * from "../features/properties/commands/index.js";
export * from "../features/reminders/commands/index.js";
export * from "../features/rentals/commands/index.js";
export * from "../features/reports/commands/index.js";
export * from "../features/sharing/commands/index.js";
export * from "../features/trash/commands/index.js";
