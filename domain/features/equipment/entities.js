export { documents } from "./entities/documents.js";
export { itemDetails } from "./entities/itemDetails.js";
export { items } from "./entities/items.js";
export { warranties } from "./entities/warranties.js";
