import { hasBalanceDue } from "@tendbook/domain/features/billing/balance.js";
import { loadInvoiceSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import { readSnapshot } from "../../database/reader.js";
import { renderPaymentReminder } from "../../views/paymentReminderMail.js";
import { printPdf } from "../media/printPdf.js";
import { markInvoiceMailed } from "../reports/reportSending.js";
import { typeset } from "../reports/reportSheets.js";

/** Resolves to null if the invoice was paid or voided while the mail was queued. */
const composeReminder = async (dependencies, { jobId, params, language }) => {
  const sheet = await readSnapshot(dependencies.store, async (db) => {
    const [invoice] = await db.find("invoices", { jobId, number: params.number });
    return hasBalanceDue(invoice) ? loadInvoiceSheet(db, invoice) : null;
  });
  if (!sheet?.customer.email) return null;
  const { html, name } = await typeset(dependencies, sheet, { language });
  const bytes = await printPdf(dependencies, html);
  const message = renderPaymentReminder({ sheet, pdf: { name }, bytes, language });
  return { to: sheet.customer.email, message };
};

export const paymentReminderComposer = {
  compose: composeReminder,
  // The invoice is attached, so voiding it must now tell the customer.
  onSettled: (unitOfWork, mail) => markInvoiceMailed(unitOfWork, mail, mail.params),
};
