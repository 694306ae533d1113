import { mailInspection } from "../../services/inspections.js";

export default { listeners: { inspectionShared: { mailInspection } } };
