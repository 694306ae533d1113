import Export from "./Export";
import Restore, { RestoreHint } from "./Restore";

export default {
  screens: {
    Export: { component: Export, path: "export" },
    Restore: { component: Restore, path: "restore" },
  },
  slots: { homeNotices: [RestoreHint] },
};
