import { inspectionLinkComposer } from "../../services/rentals/inspectionLink.js";
import { composeInspection } from "../../services/rentals/inspections.js";
import { repairRequestComposer } from "../../services/rentals/repairRequests.js";
import { createProblemComposer } from "../../services/rentals/problems.js";
import { composeTenancyEnd, composeTenantLeft } from "../../services/rentals/tenancies.js";

export default {
  mails: {
    inspection: { compose: composeInspection },
    inspectionSigning: inspectionLinkComposer,
    repairRequest: repairRequestComposer,
    problem: { compose: createProblemComposer("problemReported") },
    problemResolved: { compose: createProblemComposer("problemResolved") },
    problemStep: { compose: createProblemComposer("problemStep") },
    tenancyEnd: { compose: composeTenancyEnd },
    tenantLeft: { compose: composeTenantLeft },
  },
};
