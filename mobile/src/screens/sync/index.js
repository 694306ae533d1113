import ErrorLogCard from "./ErrorLogCard";
import Outbox from "./Outbox";
import OutboxEntry from "./OutboxEntry";
import SyncNotices from "./SyncNotices";

export default {
  screens: {
    Outbox: { component: Outbox, path: "outbox" },
    OutboxEntry: { component: OutboxEntry, path: "outbox/:id" },
  },
  slots: { homeNotices: [SyncNotices], settingsCards: [ErrorLogCard] },
};
