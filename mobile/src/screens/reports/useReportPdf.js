import { PDF } from "@tendbook/domain/features/media/files.js";
import { selectSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import {
  reportFileName,
  reportPage,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { printer } from "../../device/printer";
import { shareFile } from "../../device/sharing";
import { usePdf } from "../../hooks/usePdf";
import { useToday } from "../../hooks/useToday";

/** An old job's invoice has left the device. */
const invoiceOf = ({ view, api }, { invoiceId }) =>
  invoiceId && (view.get("invoices", invoiceId) ?? api.get(`/invoices/${invoiceId}`));

/** A picture that never reached this device is left out. */
const picturesAtHand = async (client, sheet) => {
  const inline = async (key) => {
    const uri = await client.uriOf(key, { thumbnail: true }).catch(() => null);
    return [key, uri && (await printer.inline(uri))];
  };
  return Object.fromEntries(await Promise.all(reportPictureKeys(sheet).map(inline)));
};

/**
 * Returns `shareReport(job, invoice)`, which shares the PDF of the job as it stands, or of one of
 * its invoices. With no signal, a phone prints it itself.
 */
export const useReportPdf = () => {
  const client = useClient();
  const sharePdf = usePdf();
  const today = useToday();
  const { language } = useTranslation().i18n;

  return async (job, chosen) => {
    const invoice = chosen ?? (await invoiceOf(client, job));
    const sheet = selectSheet(client.view, job, invoice, today);
    const name = reportFileName(sheet, language);
    if (!printer || client.status.get().connection === "online") {
      return sharePdf(invoice ? `/invoices/${invoice.id}/pdf` : `/jobs/${job.id}/report`, name);
    }
    const pictures = await picturesAtHand(client, sheet);
    const html = reportPage(sheet, { language, pictures });
    return shareFile({ uri: await printer.print(html, sheet.firm.country), name, mime: PDF });
  };
};
