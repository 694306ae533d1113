import {
  getQuoteFileName,
  listQuotePictures,
  renderQuoteDocument,
} from "@tendbook/domain/features/quotes/templates/quote.js";
import { loadPictureUrls } from "../media/printing.js";

/** A quote made ready for the printer, as `{ html, name }`. */
export const typesetQuote = async (dependencies, quote, language) => {
  const pictures = await loadPictureUrls(dependencies, listQuotePictures(quote));
  return {
    html: renderQuoteDocument(quote, { language, pictures }),
    name: getQuoteFileName(quote),
  };
};
