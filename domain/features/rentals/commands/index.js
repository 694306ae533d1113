export * from "./unitCopies.js";
export * from "./inspections.js";
export * from "./problems.js";
export * from "./rooms.js";
export * from "./tenancies.js";
export * from "./units.js";
export * from "./problemPhotos.js";
