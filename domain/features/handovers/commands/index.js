export * from "./keptItems.js";
export * from "./offers.js";
export * from "./sellerCopy.js";
