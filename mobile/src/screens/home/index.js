import SessionEnded from "../../components/Accounts/SessionEnded";
import Home from "./Home";
import HouseholdOverview from "./HouseholdOverview";
import UnfinishedForms from "./UnfinishedForms";

export default {
  tabs: {
    Home: { component: Home, path: "", icon: "home-variant-outline" },
  },
  slots: {
    overviews: [{ kinds: ["home", "landlord"], Overview: HouseholdOverview }],
    homeNotices: [SessionEnded, UnfinishedForms],
  },
};
