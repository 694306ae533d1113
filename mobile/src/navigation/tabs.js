export const TABS_BY_KIND = {
  none: ["Home", "More"],
  home: ["Home", "Equipment", "Tasks", "Records", "More"],
  landlord: ["Home", "Properties", "Tasks", "Records", "More"],
  business: ["Home", "Jobs", "Customers", "Records", "More"],
};

/** Goes to a tab from anywhere, closing the screens that stand over it. */
export const openTab = (navigation, screen, params) =>
  navigation.navigate("Tabs", { screen, params }, { pop: true });
