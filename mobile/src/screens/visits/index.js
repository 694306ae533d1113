import NextServiceOffer from "./NextServiceOffer";
import ServicesDue, { ServicesDueLink, ServicesDueSection } from "./ServicesDue";
import VisitEditor from "./VisitEditor";

export default {
  screens: {
    VisitEditor: { component: VisitEditor, path: "edit/visit" },
    ServicesDue: { component: ServicesDue, path: "businesses/:id/due" },
  },
  slots: {
    firmSections: [ServicesDueSection],
    jobReportNotices: [NextServiceOffer],
    moreLinks: [ServicesDueLink],
  },
};
