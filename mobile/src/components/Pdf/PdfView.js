import { File } from "expo-file-system";
// Only the legacy API encodes a part of a file natively. Hermes would take seconds for a manual.
import { readAsStringAsync } from "expo-file-system/legacy";
import { useMemo } from "react";
import PdfPages from "./PdfPages";

const WEB_VIEW_PROPS = {
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
  style: { flex: 1 },
};

/** Shows the PDF at the local `uri`. The other props are those of `PdfPages`. */
export default function PdfView({ uri, ...props }) {
  const sizeBytes = useMemo(() => new File(uri).size, [uri]);
  const readBase64 = (position, length) =>
    readAsStringAsync(uri, { encoding: "base64", position, length });
  return <PdfPages dom={WEB_VIEW_PROPS} sizeBytes={sizeBytes} readBase64={readBase64} {...props} />;
}
