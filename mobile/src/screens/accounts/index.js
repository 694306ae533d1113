import AccountLinks from "./AccountLinks";
import DeleteAccount from "./DeleteAccount";

export default {
  screens: { DeleteAccount: { component: DeleteAccount, path: "delete-account" } },
  slots: { settingsCards: [AccountLinks] },
};
