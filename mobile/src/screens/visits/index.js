import NextServiceOffer from "./NextServiceOffer";
import RemindCustomers from "./RemindCustomers";
import ServicesDue, { ServicesDueLink, ServicesDueSection } from "./ServicesDue";
import VisitEditor from "./VisitEditor";

export default {
  screens: {
    VisitEditor: { component: VisitEditor, path: "edit/visit" },
    ServicesDue: { component: ServicesDue, path: "businesses/:id/due" },
    RemindCustomers: { component: RemindCustomers, path: "businesses/:id/remind" },
  },
  slots: {
    firmSections: [ServicesDueSection],
    jobFollowUps: [NextServiceOffer],
    moreLinks: [ServicesDueLink],
  },
};
