import { useTranslation } from "react-i18next";
import EmptyState from "../components/Common/EmptyState";
import { shareFile } from "./sharing";

export default function PdfView({ uri, title }) {
  const { t } = useTranslation();
  if (navigator.pdfViewerEnabled)
    return <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />;
  const open = { label: t("viewer.openPdf"), onPress: () => shareFile({ uri, name: title }) };
  return <EmptyState icon="file-pdf-box" title={title} actions={[open]} />;
}
