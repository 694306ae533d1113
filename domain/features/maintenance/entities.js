export { serviceRecords } from "./entities/serviceRecords.js";
export { tasks } from "./entities/tasks.js";
