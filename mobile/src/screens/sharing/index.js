import { ItemShareLinks, MyLinksLink, PropertyShareLinks } from "./entryPoints";
import Links from "./Links";
import Share from "./Share";
import Stickers from "./Stickers";

export default {
  screens: {
    Share: { component: Share, path: "share" },
    ShareLinks: { component: Links, path: "links" },
    Stickers: { component: Stickers, path: "stickers" },
  },
  slots: {
    itemLinks: [ItemShareLinks],
    propertyLinks: [PropertyShareLinks],
    moreLinks: [MyLinksLink],
  },
};
