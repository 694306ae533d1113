export * from "./invitations.js";
export * from "./memberships.js";
