import { MoreOutlookLinks, PropertyOutlookLinks, ReplaceLink } from "./entryPoints";
import Handbook from "./Handbook";
import LifespanRow from "./LifespanRow";
import Outlook from "./Outlook";
import Replace from "./Replace";

export default {
  screens: {
    Outlook: { component: Outlook, path: "properties/:id/outlook" },
    Handbook: { component: Handbook, path: "properties/:id/handbook" },
    Replace: { component: Replace, path: "items/:id/replace" },
  },
  slots: {
    itemLinks: [LifespanRow, ReplaceLink],
    propertyLinks: [PropertyOutlookLinks],
    moreLinks: [MoreOutlookLinks],
  },
};
