import { loadInvoiceSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { readSnapshot } from "../../database/reader.js";
import { renderVoidNotice } from "../../views/reportMail.js";
import { printPdf } from "../media/printPdf.js";
import { typeset } from "./reportSheets.js";

/** Tells the customer, at their current address, not to pay an invoice that they were mailed. */
export const composeVoidNotice = async (dependencies, { jobId, params, language }) => {
  const sheet = await readSnapshot(dependencies.store, async (db) => {
    const [invoice] = await db.find("invoices", { jobId, number: params.number });
    return loadInvoiceSheet(db, invoice);
  });
  if (!sheet.customer.email) return null;
  const { html, name } = await typeset(dependencies, sheet, { language });
  const bytes = await printPdf(dependencies, html);
  const message = renderVoidNotice({ sheet, pdf: { name }, bytes, language });
  return { to: sheet.customer.email, message };
};
