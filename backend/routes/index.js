import accountsRoutes from "./accountsRoutes.js";
import billingRoutes from "./billingRoutes.js";
import businessRoutes from "./businessRoutes.js";
import checklistsRoutes from "./checklistsRoutes.js";
import claimsRoutes from "./claimsRoutes.js";
import contactsRoutes from "./contactsRoutes.js";
import dictationRoutes from "./dictationRoutes.js";
import equipmentRoutes from "./equipmentRoutes.js";
import exportsRoutes from "./exportsRoutes.js";
import handoversRoutes from "./handoversRoutes.js";
import importsRoutes from "./importsRoutes.js";
import labelsRoutes from "./labelsRoutes.js";
import linksRoutes from "./linksRoutes.js";
import mailRoutes from "./mailRoutes.js";
import maintenanceRoutes from "./maintenanceRoutes.js";
import mediaRoutes from "./mediaRoutes.js";
import membersRoutes from "./membersRoutes.js";
import outlookRoutes from "./outlookRoutes.js";
import papersRoutes from "./papersRoutes.js";
import propertiesRoutes from "./propertiesRoutes.js";
import publicAccountsRoutes from "./public/accountsRoutes.js";
import publicAssetsRoutes from "./public/assetsRoutes.js";
import publicLinksRoutes from "./public/linksRoutes.js";
import publicPhonesRoutes from "./public/phonesRoutes.js";
import quotesRoutes from "./quotesRoutes.js";
import remindersRoutes from "./remindersRoutes.js";
import rentalsRoutes from "./rentalsRoutes.js";
import reportsRoutes from "./reportsRoutes.js";
import searchRoutes from "./searchRoutes.js";
import serviceRequestsRoutes from "./serviceRequestsRoutes.js";
import sharingRoutes from "./sharingRoutes.js";
import syncRoutes from "./syncRoutes.js";
import trashRoutes from "./trashRoutes.js";
import visitsRoutes from "./visitsRoutes.js";

export const ROUTES_FOR_ANYONE = [
  publicAccountsRoutes,
  publicAssetsRoutes,
  publicLinksRoutes,
  publicPhonesRoutes,
];

export const ROUTES_FOR_USERS = [
  syncRoutes,
  accountsRoutes,
  billingRoutes,
  businessRoutes,
  checklistsRoutes,
  claimsRoutes,
  contactsRoutes,
  dictationRoutes,
  equipmentRoutes,
  exportsRoutes,
  handoversRoutes,
  importsRoutes,
  labelsRoutes,
  linksRoutes,
  mailRoutes,
  maintenanceRoutes,
  mediaRoutes,
  membersRoutes,
  outlookRoutes,
  papersRoutes,
  propertiesRoutes,
  quotesRoutes,
  remindersRoutes,
  rentalsRoutes,
  reportsRoutes,
  searchRoutes,
  serviceRequestsRoutes,
  sharingRoutes,
  trashRoutes,
  visitsRoutes,
];
