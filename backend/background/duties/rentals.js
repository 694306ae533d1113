import { mailInspection } from "../../services/inspections.js";
import { mailProblem } from "../../services/problems.js";
import { mailTenancyEnd } from "../../services/tenancies.js";

export default {
  listeners: {
    inspectionShared: { mailInspection },
    problemReported: { mailProblem },
    tenantRemoved: { mailTenancyEnd },
  },
};
