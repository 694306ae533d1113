import { inspectionLinkComposer } from "../../services/rentals/inspectionLink.js";
import { composeInspection } from "../../services/rentals/inspections.js";
import { composeProblem } from "../../services/rentals/problems.js";
import { repairRequestComposer } from "../../services/rentals/repairRequests.js";
import { composeTenancyEnd, composeTenantLeft } from "../../services/rentals/tenancies.js";

export default {
  mails: {
    inspection: { compose: composeInspection },
    inspectionSigning: inspectionLinkComposer,
    repairRequest: repairRequestComposer,
    problem: { compose: composeProblem },
    tenancyEnd: { compose: composeTenancyEnd },
    tenantLeft: { compose: composeTenantLeft },
  },
};
