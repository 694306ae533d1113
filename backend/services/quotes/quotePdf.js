import {
  getQuoteFileName,
  listQuotePictures,
  renderQuoteDocument,
} from "@tendbook/domain/features/quotes/templates/quote.js";
import { loadPictureUrls } from "../media/printing.js";

/** Returns `quote` with its customer's current e-mail address, which may have been corrected. */
export const loadQuoteToShow = async (db, { content, ...quote }) => {
  const { customerId } = await db.get("jobs", quote.jobId);
  const { email } = await db.get("customers", customerId);
  return { ...quote, content: { ...content, customer: { ...content.customer, email } } };
};

/** A quote made ready for the printer, as `{ html, name }`. */
export const typesetQuote = async (dependencies, quote, language) => {
  const pictures = await loadPictureUrls(dependencies, listQuotePictures(quote));
  return {
    html: renderQuoteDocument(quote, { language, pictures }),
    name: getQuoteFileName(quote),
  };
};
