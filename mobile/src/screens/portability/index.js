import AccountLinks from "./AccountLinks";
import DeleteAccount from "./DeleteAccount";
import Export from "./Export";
import Handover from "./Handover";
import HandoverEditor, { HandoverLink } from "./HandoverEditor";
import Restore, { RestoreHint } from "./Restore";
import SaleNotice from "./SaleNotice";
import SoldItemNotice from "./SoldItemNotice";
import WaitingOffers from "./WaitingOffers";

export default {
  screens: {
    Export: { component: Export, path: "export" },
    Restore: { component: Restore, path: "restore" },
    DeleteAccount: { component: DeleteAccount, path: "delete-account" },
    HandoverEditor: { component: HandoverEditor, path: "properties/:id/hand-over" },
    Handover: { component: Handover, path: "handovers/:id" },
  },
  slots: {
    settingsCards: [AccountLinks],
    homeNotices: [WaitingOffers, RestoreHint],
    propertyCards: [SaleNotice],
    propertyLinks: [HandoverLink],
    itemCards: [SoldItemNotice],
  },
};
