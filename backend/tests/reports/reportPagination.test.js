import { reportPage } from "@tendbook/domain/features/reports/templates/index.js";
import { extractText } from "unpdf";
import { newFirm } from "../../../test/support/firm.js";
import { usePrintingServer } from "../../../test/support/server.js";
import { printPdf } from "../../services/media/printPdf.js";
import { loadPictureUrls } from "../../services/media/printing.js";

// At these counts the line table ends just above the bottom of page 1 or page 2.
const LINE_COUNTS = [16, 45, 46, 47];

const server = usePrintingServer("memory");

const printPages = async (lineCount) => {
  const { admin, jobAt } = await newFirm(server);
  const job = await jobAt("invoiced");
  const { content } = await admin.read(`/invoices/${job.invoiceId}`);
  const sheet = { ...content, lines: Array(lineCount).fill(content.lines[0]) };
  const pictures = await loadPictureUrls(server.parts, [job.signatureKey]);
  const html = reportPage(sheet, { language: "en", pictures });
  const { text } = await extractText(new Uint8Array(await printPdf(server.parts, html)));
  return text;
};

test.each(LINE_COUNTS)(
  "the totals and signature share a page after %i lines",
  async (lineCount) => {
    const pages = await printPages(lineCount);
    const totalsPage = pages.find((text) => text.includes("Subtotal"));
    expect(totalsPage).toMatch(/accepted by\s+Dana Dvořák.*Total/s);
  },
);
