import { hasBalanceDue } from "@tendbook/domain/features/billing/balance.js";
import { renderPaymentReminder } from "../../views/paymentReminderMail.js";
import { markInvoiceMailed } from "../reports/reportSending.js";
import { createInvoiceComposer } from "../reports/reportSheets.js";

export const paymentReminderComposer = {
  compose: createInvoiceComposer(renderPaymentReminder, hasBalanceDue),
  // The invoice is attached, so voiding it must now tell the customer.
  onSettled: (unitOfWork, mail) => markInvoiceMailed(unitOfWork, mail, mail.params),
};
