export { inspections } from "./entities/inspections.js";
export { problems } from "./entities/problems.js";
export { problemSteps } from "./entities/problemSteps.js";
export { taskReports } from "./entities/taskReports.js";
export { tenancies } from "./entities/tenancies.js";
export { units } from "./entities/units.js";
