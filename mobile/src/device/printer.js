import { getPaperSize } from "@tendbook/domain/templates/countries.js";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

// In points. Android takes its margins from the page's CSS, and iOS only from here.
const MARGINS = { top: 45, right: 45, bottom: 51, left: 45 };
const PAPER_SIZES = { A4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

/** Makes PDFs with no connection. */
export const printer = {
  /** The page cannot read files. It tells a picture's kind by its bytes, whatever this calls it. */
  inline: async (uri) => `data:image/jpeg;base64,${await new File(uri).base64()}`,
  /** Prints on the paper of `country`, and resolves to the PDF's uri. */
  print: async (html, country) =>
    (await printToFileAsync({ html, ...PAPER_SIZES[getPaperSize(country)], margins: MARGINS })).uri,
};
