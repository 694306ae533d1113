import { MoreOutlookLinks, PropertyOutlookLinks, ReplaceLink } from "./entryPoints";
import Handbook from "./Handbook";
import Inventory from "./Inventory";
import LifespanRow from "./LifespanRow";
import Outlook from "./Outlook";

export default {
  screens: {
    Outlook: { component: Outlook, path: "properties/:id/outlook" },
    Handbook: { component: Handbook, path: "properties/:id/handbook" },
    Inventory: { component: Inventory, path: "properties/:id/inventory" },
  },
  slots: {
    itemLinks: [LifespanRow, ReplaceLink],
    propertyLinks: [PropertyOutlookLinks],
    moreLinks: [MoreOutlookLinks],
  },
};
