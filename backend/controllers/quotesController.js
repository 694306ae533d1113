import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { loadQuoteToShow, typesetQuote } from "../services/quotes/quotePdf.js";
import { readAs } from "../services/records/lists.js";
import { pathId } from "../utils/pathId.js";
import { languageOf, sendPdf } from "../utils/pdfReply.js";

export const printQuote = async (req, res) => {
  const { parts, viewer } = req;
  const quote = await readAs(parts, viewer.user, async (ctx) =>
    loadQuoteToShow(ctx.db, await loadVisible(ctx, "quotes", pathId(req))),
  );
  await sendPdf(req, res, await typesetQuote(parts, quote, languageOf(req)));
};
