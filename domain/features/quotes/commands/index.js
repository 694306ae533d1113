export * from "./answers.js";
export * from "./quotes.js";
