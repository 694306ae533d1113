export * from "./tenancies.js";
export * from "./units.js";
