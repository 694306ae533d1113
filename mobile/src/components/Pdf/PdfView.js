import { newId } from "@tendbook/domain/utils/ids.js";
import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { useFeedback } from "../../hooks/useFeedback";
import EmptyState from "../Common/EmptyState";

const GRANT_READ_PERMISSION = 1;

/** Android's web view cannot show a PDF, so the phone's own reader does. */
function InReader({ uri, title }) {
  const { t } = useTranslation();
  const open = () =>
    startActivityAsync("android.intent.action.VIEW", {
      data: new File(uri).contentUri,
      type: "application/pdf",
      flags: GRANT_READ_PERMISSION,
    });
  return (
    <EmptyState
      icon="file-pdf-box"
      title={title}
      actions={[{ label: t("viewer.openPdf"), onPress: open }]}
    />
  );
}

/**
 * Shows a copy named *.pdf, because WKWebView detects a file's type by its extension. A data: URL
 * is no alternative: the library passes it to `loadFileURL`, which throws.
 */
function InWebView({ uri }) {
  const { showError } = useFeedback();
  const [source, setSource] = useState(null);
  useEffect(() => {
    const copy = new File(Paths.cache, `${newId()}.pdf`);
    const copying = new File(uri).copy(copy).then(() => setSource({ uri: copy.uri }), showError);
    return () => void copying.then(() => copy.exists && copy.delete());
  }, [uri, showError]);
  return (
    source && <WebView source={source} originWhitelist={["file://*"]} javaScriptEnabled={false} />
  );
}

export default Platform.OS === "ios" ? InWebView : InReader;
