import More from "./More";
import Settings from "./Settings";

export default {
  tabs: { More: { component: More, path: "more", icon: "dots-horizontal-circle-outline" } },
  screens: { Settings: { component: Settings, path: "settings" } },
};
