export * from "./documents.js";
export * from "./itemDetails.js";
export * from "./items.js";
export * from "./mergeItem.js";
export * from "./moveItem.js";
export * from "./replacement.js";
export * from "./warranties.js";
