import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

// In points. Android takes its margins from the page's CSS, and iOS only from here.
const A4 = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 51, left: 45 } };

/** Makes PDFs with no connection. */
export const printer = {
  /** The page cannot read files. It tells a picture's kind by its bytes, whatever this calls it. */
  inline: async (uri) => `data:image/jpeg;base64,${await new File(uri).base64()}`,
  /** Resolves to the PDF's uri. */
  print: async (html) => (await printToFileAsync({ html, ...A4 })).uri,
};
