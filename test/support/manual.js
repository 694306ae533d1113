import { buildTextPdf } from "./textFiles.js";

const CHAPTERS = [
  "Safety",
  "Setup",
  "Loading",
  "Salt",
  "Cycles",
  "Care",
  "Does not drain",
  "Service",
];

const PAGES = [
  "Dishwasher",
  CHAPTERS.map((title, index) => `${title} .......... ${index + 4}`).join("\n"),
  ...new Array(6).fill("Keep these instructions."),
  "Rinse the sieve every month.",
  "Troubleshooting\nFault, cause and remedy\nE:24 is lit. The appliance does not drain.\nClean the sieve.",
  "Call the service line.",
];

/** Attaches an 11-page manual to `item`, whose page 10 explains the code E:24. */
export const addManual = async (account, item, name = "Manual.pdf") => {
  const mediaKey = await account.upload(await buildTextPdf(PAGES), name);
  return account.create("/documents", { itemId: item.id, type: "manual", mediaKey });
};
