import { listTotalRows } from "@tendbook/domain/features/billing/totalRows.js";
import { describePaymentState } from "@tendbook/domain/features/reports/templates/parties.js";
import { reportWording } from "@tendbook/domain/features/reports/templates/wording.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";

/** A mail's paragraph with a sheet's total, what was paid of it, and when the rest is due. */
export const describeAmountDue = (sheet, language) => {
  const t = reportWording(language, sheet.firm.country);
  const format = formatForCountry(language, sheet.firm.country);
  const rows = listTotalRows(sheet);
  const amounts = rows
    .slice(rows.findIndex(({ key }) => key === "total"))
    .map(({ key, amount }) => `${t(key)}: ${format.money(amount, sheet.currency)}`);
  return [...amounts, describePaymentState(sheet, { t, format })].filter(Boolean).join("\n");
};
