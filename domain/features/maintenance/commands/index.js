export * from "./serviceRecords.js";
export * from "./suggestions.js";
export * from "./tasks.js";
export * from "./undoService.js";
