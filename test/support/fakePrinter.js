import { makePdf } from "./files.js";

/** Keeps the HTML of the `pages` that it is asked to print, and starts no browser. */
export const createFakePrinter = () => {
  const pages = [];
  const print = async (html) => {
    pages.push(String(html));
    return makePdf("Printed page");
  };
  const printBatch = async (html, { titles }) => {
    pages.push(String(html));
    return Promise.all(titles.map(makePdf));
  };
  return { pages, print, printBatch, verify: () => print("") };
};
