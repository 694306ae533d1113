export * from "./checklists.js";
export * from "./jobChecklists.js";
