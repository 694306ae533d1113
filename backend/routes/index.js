import accountRoutes from "./accountRoutes.js";
import businessRoutes from "./businessRoutes.js";
import householdRoutes from "./householdRoutes.js";
import importRoutes from "./importRoutes.js";
import labelRoutes from "./labelRoutes.js";
import openReminderRoutes from "./openReminderRoutes.js";
import openRoutes from "./openRoutes.js";
import openShareRoutes from "./openShareRoutes.js";
import portabilityRoutes from "./portabilityRoutes.js";
import reminderRoutes from "./reminderRoutes.js";
import rentalRoutes from "./rentalRoutes.js";
import reportRoutes from "./reportRoutes.js";
import shareRoutes from "./shareRoutes.js";
import syncRoutes from "./syncRoutes.js";

export const ROUTES_FOR_ANYONE = [openRoutes, openShareRoutes, openReminderRoutes];

export const ROUTES_FOR_USERS = [
  syncRoutes,
  accountRoutes,
  householdRoutes,
  businessRoutes,
  reportRoutes,
  rentalRoutes,
  labelRoutes,
  reminderRoutes,
  shareRoutes,
  importRoutes,
  portabilityRoutes,
];
