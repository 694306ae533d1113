export * from "./contacts.js";
