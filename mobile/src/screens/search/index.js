import NewDocument from "./NewDocument";
import Records from "./Records";
import Search from "./Search";
import Troubleshoot, { TroubleshootLink } from "./Troubleshoot";

export default {
  tabs: { Records: { component: Records, path: "records", icon: "folder-outline" } },
  screens: {
    Search: { component: Search, path: "search" },
    Troubleshoot: { component: Troubleshoot, path: "items/:id/troubleshoot" },
    NewDocument: { component: NewDocument, path: "edit/document" },
  },
  slots: { itemSections: [TroubleshootLink] },
};
