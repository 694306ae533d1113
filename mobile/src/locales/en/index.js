import catalog from "@tendbook/domain/features/equipment/catalog/names/en.js";
import accounts from "./accounts.json";
import billing from "./billing.json";
import business from "./business.json";
import checklists from "./checklists.json";
import claims from "./claims.json";
import common from "./common.json";
import contacts from "./contacts.json";
import countries from "./countries.json";
import dictation from "./dictation.json";
import drafts from "./drafts.json";
import equipment from "./equipment.json";
import exportsArea from "./exports.json";
import handovers from "./handovers.json";
import home from "./home.json";
import imports from "./imports.json";
import labels from "./labels.json";
import links from "./links.json";
import mail from "./mail.json";
import maintenance from "./maintenance.json";
import members from "./members.json";
import outlook from "./outlook.json";
import papers from "./papers.json";
import phones from "./phones.json";
import problems from "./problems.json";
import properties from "./properties.json";
import quotes from "./quotes.json";
import reminders from "./reminders.json";
import rentals from "./rentals.json";
import renters from "./renters.json";
import reports from "./reports.json";
import search from "./search.json";
import serviceRequests from "./serviceRequests.json";
import setup from "./setup.json";
import sharing from "./sharing.json";
import sync from "./sync.json";
import trash from "./trash.json";
import visits from "./visits.json";

export default [
  catalog,
  accounts,
  billing,
  business,
  checklists,
  claims,
  contacts,
  common,
  countries,
  dictation,
  drafts,
  equipment,
  exportsArea,
  handovers,
  home,
  imports,
  labels,
  links,
  mail,
  maintenance,
  members,
  outlook,
  papers,
  phones,
  problems,
  properties,
  quotes,
  reminders,
  rentals,
  renters,
  reports,
  search,
  serviceRequests,
  setup,
  sharing,
  sync,
  trash,
  visits,
];
