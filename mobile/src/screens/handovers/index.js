import Handover from "./Handover";
import HandoverEditor, { HandoverLink } from "./HandoverEditor";
import SaleNotice from "./SaleNotice";
import SoldItemNotice from "./SoldItemNotice";
import WaitingOffers from "./WaitingOffers";

export default {
  screens: {
    HandoverEditor: { component: HandoverEditor, path: "properties/:id/hand-over" },
    Handover: { component: Handover, path: "handovers/:id" },
  },
  slots: {
    homeNotices: [WaitingOffers],
    propertyCards: [SaleNotice],
    propertyLinks: [HandoverLink],
    itemCards: [SoldItemNotice],
  },
};
