export * from "./serviceRecords.js";
export * from "./suggestions.js";
export * from "./supplies.js";
export * from "./tasks.js";
export * from "./undoService.js";
