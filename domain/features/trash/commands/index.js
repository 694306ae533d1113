export * from "./items.js";
