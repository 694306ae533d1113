import accountRoutes from "./accountRoutes.js";
import businessRoutes from "./businessRoutes.js";
import householdRoutes from "./householdRoutes.js";
import openRoutes from "./openRoutes.js";
import syncRoutes from "./syncRoutes.js";

export const ROUTES_FOR_ANYONE = [openRoutes];

export const ROUTES_FOR_USERS = [syncRoutes, accountRoutes, householdRoutes, businessRoutes];
