import Invitations from "./Invitations";
import People, { PeopleLink } from "./People";

export default {
  screens: { People: { component: People, path: "people/:id" } },
  slots: { homeNotices: [Invitations], propertyLinks: [PeopleLink] },
};
