export * from "./memberships.js";
