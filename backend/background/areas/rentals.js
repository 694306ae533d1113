import { composeInspection } from "../../services/rentals/inspections.js";
import { composeProblem } from "../../services/rentals/problems.js";
import { composeTenancyEnd, composeTenantLeft } from "../../services/rentals/tenancies.js";

export default {
  mails: {
    inspection: { compose: composeInspection },
    problem: { compose: composeProblem },
    tenancyEnd: { compose: composeTenancyEnd },
    tenantLeft: { compose: composeTenantLeft },
  },
};
