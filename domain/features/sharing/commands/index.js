export * from "./links.js";
export * from "./review.js";
