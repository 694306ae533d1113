export * from "./businesses.js";
