import UndeliveredMails from "./UndeliveredMails";

export default { slots: { homeNotices: [UndeliveredMails] } };
