const toTask = ({ id }) => ["Task", { id }];
const toHome = () => ["Tabs", { screen: "Home" }, { pop: true }];

/** How each kind of notice looks. `route(record)` is what `navigate` takes to open it. */
export const LOOKS = {
  taskSoon: { icon: "calendar-clock-outline", route: toTask },
  taskDue: { icon: "calendar-alert-outline", tone: "warning", route: toTask },
  warrantyEnding: {
    icon: "shield-alert-outline",
    tone: "warning",
    route: ({ itemId }) => ["Item", { id: itemId }],
  },
  invited: { icon: "email-open-outline", route: toHome },
};
