export { inspections } from "./entities/inspections.js";
export { problems } from "./entities/problems.js";
export { tenancies } from "./entities/tenancies.js";
export { units } from "./entities/units.js";
