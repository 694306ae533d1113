import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { loadInvoiceSheet, loadSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import {
  reportFileName,
  reportPage,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { loadPictureUrls } from "../media/printing.js";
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
