import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { loadReportContent } from "@tendbook/domain/features/reports/reportContent.js";
import { sheetOf } from "@tendbook/domain/features/reports/reportSheet.js";
import {
  reportFileName,
  reportPage,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { inlinePictures } from "../media/printing.js";
import { readAs } from "../records/lists.js";

/** `today` dates a job that is not completed yet. */
export const loadSheet = async (db, job, today) =>
  job.invoiceId
    ? sheetOf(job, await db.get("invoices", job.invoiceId))
    : loadReportContent(db, job, today);

export const readJobSheet = (parts, user, jobId) =>
  readAs(parts, user, async (ctx) => {
    const job = await loadVisible(ctx, "jobs", jobId);
    return loadSheet(ctx.db, job, dateIn(parts.clock.now(), user.timeZone));
  });

export const readInvoiceSheet = (parts, user, invoiceId) =>
  readAs(parts, user, async (ctx) => {
    const invoice = await loadVisible(ctx, "invoices", invoiceId);
    return sheetOf(await ctx.db.get("jobs", invoice.jobId), invoice);
  });

/** A sheet made ready for the printer, as `{ html, name }`. */
export const typeset = async (parts, sheet, { language, timeZone }) => {
  const pictures = await inlinePictures(parts, reportPictureKeys(sheet));
  return {
    html: reportPage(sheet, { language, timeZone, pictures }),
    name: reportFileName(sheet, language),
  };
};
