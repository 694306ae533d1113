import { mailInspection } from "../../services/inspections.js";
import { mailProblem } from "../../services/problems.js";

export default {
  listeners: { inspectionShared: { mailInspection }, problemReported: { mailProblem } },
};
