import Announcer from "./Announcer";
import Bell from "./Bell";
import CalendarFeed from "./CalendarFeed";
import Notices from "./Notices";
import { TasksPermissionNotice } from "./PermissionNotice";
import ReminderSettings from "./ReminderSettings";

export default {
  screens: {
    Notices: { component: Notices, path: "notices" },
    CalendarFeed: { component: CalendarFeed, path: "calendar" },
  },
  slots: {
    background: [Announcer],
    header: [Bell],
    taskNotices: [TasksPermissionNotice],
    settingsCards: [ReminderSettings],
  },
};
