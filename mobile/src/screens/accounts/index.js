import AccountLinks from "./AccountLinks";
import BackupNotice from "./BackupNotice";
import ChangeEmail from "./ChangeEmail";
import DeleteAccount from "./DeleteAccount";

export default {
  screens: {
    ChangeEmail: { component: ChangeEmail, path: "change-email" },
    DeleteAccount: { component: DeleteAccount, path: "delete-account" },
  },
  slots: { homeNotices: [BackupNotice], settingsCards: [AccountLinks] },
};
