const to = (screen) => (record) => [screen, { id: record.id }];
const toHome = () => ["Tabs", { screen: "Home" }, { pop: true }];

/** How each kind of notice looks. `route(record)` is what `navigate` takes to open it. */
export const LOOKS = {
  taskSoon: { icon: "calendar-clock-outline", route: to("Task") },
  taskDue: { icon: "calendar-alert-outline", tone: "warning", route: to("Task") },
  warrantyEnding: {
    icon: "shield-alert-outline",
    tone: "warning",
    route: ({ itemId }) => ["Item", { id: itemId }],
  },
  invited: { icon: "email-open-outline", route: toHome },
  jobAssigned: { icon: "briefcase-outline", route: to("Job") },
  reminderAnswered: { icon: "calendar-refresh-outline", route: to("Job") },
  serviceRequested: { icon: "account-wrench-outline", route: to("Job") },
  requestWithdrawn: { icon: "undo", tone: "warning", route: to("Job") },
  requestAnswered: { icon: "account-wrench-outline", route: to("ServiceRequest") },
  visitChanged: { icon: "calendar-clock-outline", route: to("Job") },
  problemReported: { icon: "alert-circle-outline", tone: "danger", route: to("Problem") },
  jobSigned: { icon: "draw", tone: "success", route: to("Job") },
  problemResolved: { icon: "check-circle-outline", tone: "success", route: to("Problem") },
  problemStep: {
    icon: "message-alert-outline",
    route: ({ problemId }) => ["Problem", { id: problemId }],
  },
  taskReported: {
    icon: "account-check-outline",
    tone: "success",
    route: ({ taskId }) => ["Task", { id: taskId }],
  },
  // An accepted one-off task is no longer on the tenant's device.
  taskReportAnswered: {
    icon: "account-check-outline",
    route: () => ["Tabs", { screen: "Tasks" }, { pop: true }],
  },
  quoteAnswered: { icon: "file-sign", route: to("Quote") },
  handoverOffered: { icon: "key-variant", route: to("Handover") },
};
