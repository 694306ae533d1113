import { extractText } from "unpdf";

/**
 * A PDF's number of pages, and its text with each run of white space as one space.
 * PDF.js reads glyphs, so a letter drawn from several, as in Arabic, does not come back as typed.
 */
export const readPdf = async (bytes) => {
  const { totalPages, text } = await extractText(new Uint8Array(bytes));
  return { pages: totalPages, text: text.join(" ").replace(/\s+/g, " ").trim() };
};
