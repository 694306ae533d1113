import SessionEnded from "../auth/SessionEnded";
import Home from "./Home";
import HouseholdOverview from "./HouseholdOverview";
import Invitations from "./Invitations";
import Property from "./Property";
import PropertyEditor from "./PropertyEditor";
import Records from "./Records";
import Search from "./Search";

export default {
  tabs: {
    Home: { component: Home, path: "", icon: "home-variant-outline" },
    Records: { component: Records, path: "records", icon: "folder-outline" },
  },
  screens: {
    Property: { component: Property, path: "properties/:id" },
    PropertyEditor: { component: PropertyEditor, path: "edit/property" },
    Search: { component: Search, path: "search" },
  },
  slots: {
    overviews: [{ kinds: ["home", "landlord"], Overview: HouseholdOverview }],
    homeNotices: [SessionEnded, Invitations],
  },
};
