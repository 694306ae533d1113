import { getInvoiceCsvName, invoicePeriod } from "@tendbook/domain/features/billing/periods.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { buildInvoiceCsv } from "../services/billing/invoiceCsv.js";
import { pathId } from "../utils/pathId.js";

export const downloadInvoiceCsv = async (req, res) => {
  const period = parse(invoicePeriod, req.query);
  const csv = await buildInvoiceCsv(req.parts, req.viewer.user, pathId(req), period);
  res.attachment(getInvoiceCsvName(period)).send(csv);
};
