import { addManual } from "./manual.js";

export const search = (account, q, more) =>
  account.list(`/search?${new URLSearchParams({ q, ...more })}`);

/** Like `addManual`, and extracts its text. */
export const addReadManual = async (server, ...request) => {
  const manual = await addManual(...request);
  await server.parts.worker.extractTexts();
  return manual;
};
