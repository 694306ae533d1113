import { nameForType, PDF } from "@tendbook/domain/rules/files.js";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../components/Common";
import { Frame } from "../../components/Page";
import PdfView from "../../device/PdfView";
import { shareFile } from "../../device/sharing";
import { useFileUri } from "../../hooks/useFileUri";
import { useFormat } from "../../hooks/useFormat";
import ZoomablePicture from "./ZoomablePicture";

/** A stored picture or PDF, filling the screen. */
export default function FileScreen({ file: { mediaKey, name, mime }, actions = [], children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { uri, error, retry } = useFileUri(mediaKey);
  const share = uri && {
    icon: "tray-arrow-down",
    label: t("viewer.save"),
    onPress: () => shareFile({ uri, name: nameForType(name, mime), mime }),
  };
  const Content = mime === PDF ? PdfView : ZoomablePicture;
  const why = error?.code === "offline" ? t("viewer.offline") : error && format.error(error);

  return (
    <Frame title={name} actions={[share, ...actions]}>
      {uri && <Content uri={uri} title={name} />}
      {error && (
        <EmptyState
          icon="cloud-off-outline"
          title={t("viewer.notHere")}
          message={why}
          actions={[{ label: t("common.retry"), onPress: retry }]}
        />
      )}
      {!uri && !error && <Loading />}
      {children}
    </Frame>
  );
}
