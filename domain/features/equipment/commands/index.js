export * from "./documents.js";
export * from "./items.js";
export * from "./replacement.js";
export * from "./warranties.js";
