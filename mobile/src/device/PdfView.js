import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import EmptyState from "../components/Common/EmptyState";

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

/** Given as data, because the web view would judge a file by its extension. */
function InWebView({ uri }) {
  const [source, setSource] = useState(null);
  useEffect(() => {
    new File(uri)
      .base64()
      .then((data) => setSource({ uri: `data:application/pdf;base64,${data}` }));
  }, [uri]);
  return (
    source && <WebView source={source} originWhitelist={["data:*"]} javaScriptEnabled={false} />
  );
}

export default Platform.OS === "ios" ? InWebView : InReader;
