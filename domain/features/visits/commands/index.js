export * from "./visits.js";
