import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Common";
import { useReportPdf } from "../../reports/useReportPdf";

/** For an invoice that is no longer being sent: a void one, or an old one. */
export default function SharePdf({ job, invoice }) {
  const { t } = useTranslation();
  const shareReport = useReportPdf();
  return (
    <Button
      kind="tonal"
      icon="file-pdf-box"
      label={t("sending.sharePdf")}
      onPress={() => shareReport(job, invoice)}
    />
  );
}
