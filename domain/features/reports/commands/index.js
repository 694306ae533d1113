export * from "./deliveries.js";
export * from "./sending.js";
