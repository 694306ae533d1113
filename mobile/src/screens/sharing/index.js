import { ItemShareLinks, MyLinksLink, PropertyShareLinks, SharedTextLink } from "./entryPoints";
import LinkedItems from "./LinkedItems";
import Links from "./Links";
import ReviewNotice from "./ReviewNotice";
import Share from "./Share";
import SharedText from "./SharedText";
import ShareLink from "./ShareLink";
import ShareUrlOpener from "./ShareUrlOpener";
import Stickers from "./Stickers";

export default {
  screens: {
    Share: { component: Share, path: "share" },
    ShareLinks: { component: Links, path: "links" },
    ShareLink: { component: ShareLink, path: "links/:id" },
    LinkedItems: { component: LinkedItems, path: "open/:tokenHash" },
    SharedText: { component: SharedText, path: "shared-text" },
    Stickers: { component: Stickers, path: "stickers" },
  },
  slots: {
    background: [ShareUrlOpener],
    itemLinks: [ItemShareLinks],
    propertyLinks: [PropertyShareLinks],
    moreLinks: [MyLinksLink, SharedTextLink],
    homeNotices: [ReviewNotice],
  },
};
