export * from "./serviceRecords.js";
export * from "./tasks.js";
