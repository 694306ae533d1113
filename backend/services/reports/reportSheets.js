import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { loadInvoiceSheet, loadSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import {
  reportFileName,
  reportPage,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { readSnapshot } from "../../database/reader.js";
import { loadPictureUrls } from "../media/printing.js";
import { printPdf } from "../media/printPdf.js";
import { readAs } from "../records/lists.js";

export const readJobSheet = (parts, user, jobId) =>
  readAs(parts, user, async (ctx) => {
    const job = await loadVisible(ctx, "jobs", jobId);
    return loadSheet(ctx.db, job, dateIn(parts.clock.now(), user.timeZone));
  });

export const readInvoiceSheet = (parts, user, invoiceId) =>
  readAs(parts, user, async (ctx) =>
    loadInvoiceSheet(ctx.db, await loadVisible(ctx, "invoices", invoiceId)),
  );

/** A sheet made ready for the printer, as `{ html, name }`. */
export const typeset = async (parts, sheet, { language }) => {
  const pictures = await loadPictureUrls(parts, reportPictureKeys(sheet));
  return {
    html: reportPage(sheet, { language, pictures }),
    name: reportFileName(sheet, language),
  };
};

/**
 * Returns the `compose` of a mail that carries the invoice `params.number` to the customer's current
 * address. The mail is cancelled unless `isNeeded(invoice)`.
 */
export const createInvoiceComposer =
  (renderMail, isNeeded = () => true) =>
  async (dependencies, { jobId, params, language }) => {
    const sheet = await readSnapshot(dependencies.store, async (db) => {
      const [invoice] = await db.find("invoices", { jobId, number: params.number });
      return isNeeded(invoice) ? loadInvoiceSheet(db, invoice) : null;
    });
    if (!sheet?.customer.email) return null;
    const { html, name } = await typeset(dependencies, sheet, { language });
    const pdf = { name, bytes: await printPdf(dependencies, html) };
    return { to: sheet.customer.email, message: renderMail({ sheet, pdf, language }) };
  };
