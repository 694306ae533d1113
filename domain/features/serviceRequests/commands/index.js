export * from "./requests.js";
export * from "./submissions.js";
