export * from "./items.js";
export * from "./records.js";
