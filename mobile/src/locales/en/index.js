import business from "./business.json";
import common from "./common.json";
import home from "./home.json";
import imports from "./imports.json";
import outlook from "./outlook.json";
import portability from "./portability.json";
import reminders from "./reminders.json";
import rentals from "./rentals.json";
import reports from "./reports.json";
import scan from "./scan.json";
import sharing from "./sharing.json";

export default [
  business,
  common,
  home,
  imports,
  outlook,
  portability,
  reminders,
  rentals,
  reports,
  scan,
  sharing,
];
