export * from "./failedMails.js";
