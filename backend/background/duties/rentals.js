import { mailInspection } from "../../services/rentals/inspections.js";
import { mailProblem } from "../../services/rentals/problems.js";
import { mailTenancyEnd } from "../../services/rentals/tenancies.js";

export default {
  listeners: {
    inspectionShared: { mailInspection },
    problemReported: { mailProblem },
    tenantRemoved: { mailTenancyEnd },
  },
};
