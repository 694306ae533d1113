import More from "./More";
import Outbox from "./Outbox";
import People, { CoOwnersLink } from "./People";
import Settings from "./Settings";
import Trash from "./Trash";

export default {
  tabs: { More: { component: More, path: "more", icon: "dots-horizontal-circle-outline" } },
  screens: {
    People: { component: People, path: "people/:id" },
    Outbox: { component: Outbox, path: "outbox" },
    Trash: { component: Trash, path: "trash" },
    Settings: { component: Settings, path: "settings" },
  },
  slots: { propertyLinks: [CoOwnersLink] },
};
