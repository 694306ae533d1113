export * from "./properties.js";
