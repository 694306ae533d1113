import Invitations from "./Invitations";
import People, { CoOwnersLink } from "./People";

export default {
  screens: { People: { component: People, path: "people/:id" } },
  slots: { homeNotices: [Invitations], propertyLinks: [CoOwnersLink] },
};
