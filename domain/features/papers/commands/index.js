export * from "./filePaper.js";
export * from "./papers.js";
