import NewDocument from "./NewDocument";
import Records from "./Records";
import Search from "./Search";

export default {
  tabs: { Records: { component: Records, path: "records", icon: "folder-outline" } },
  screens: {
    Search: { component: Search, path: "search" },
    NewDocument: { component: NewDocument, path: "edit/document" },
  },
};
