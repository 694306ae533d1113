export * from "./reminders.js";
