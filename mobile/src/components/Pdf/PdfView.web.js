import { isTouchDevice } from "../../device/page";
import { useLayout } from "../../hooks/useLayout";
import PdfDocument from "./PdfDocument.web";

/** Phones' browsers show one page of a PDF in an iframe, or none, so PDF.js renders it there. */
export default function PdfView({ uri, title }) {
  const { wide } = useLayout();
  if (navigator.pdfViewerEnabled && wide && !isTouchDevice())
    return <iframe src={`${uri}#navpanes=0`} title={title} style={{ flex: 1, border: 0 }} />;
  return <PdfDocument key={uri} uri={uri} />;
}
