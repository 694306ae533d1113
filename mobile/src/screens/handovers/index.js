import Handover from "./Handover";
import HandoverEditor, { HandoverLink } from "./HandoverEditor";
import SaleNotice from "./SaleNotice";
import SoldItemNotice from "./SoldItemNotice";
import SoldPlaceNotice from "./SoldPlaceNotice";
import WaitingOffers from "./WaitingOffers";

export default {
  screens: {
    HandoverEditor: { component: HandoverEditor, path: "properties/:id/hand-over" },
    Handover: { component: Handover, path: "handovers/:id" },
  },
  slots: {
    homeNotices: [WaitingOffers, SoldPlaceNotice],
    propertyCards: [SaleNotice],
    propertyLinks: [HandoverLink],
    itemCards: [SoldItemNotice],
  },
};
