export default {
  // A notice names its record and holds none of its words, so it says nothing once that is lost.
  notices: {
    fields: ["key", "kind", "recordId", "dueDate", "readAt"],
  },
  reminderSettings: {
    fields: ["onDevice", "byEmail", "hour"],
  },
  calendarLinks: {
    fields: [],
  },
};
