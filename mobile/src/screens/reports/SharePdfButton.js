import { useTranslation } from "react-i18next";
import { Button } from "../../components/Common";
import { useReportPdf } from "./useReportPdf";

export default function SharePdfButton({ job, invoice, ...props }) {
  const { t } = useTranslation();
  const shareReport = useReportPdf();
  return (
    <Button
      kind="tonal"
      icon="file-pdf-box"
      label={t("sending.sharePdf")}
      onPress={() => shareReport(job, invoice)}
      {...props}
    />
  );
}
