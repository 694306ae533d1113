import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { EmptyState, IconButton, Loading, Row, ZoomView } from "../../components/Common";
import { Frame } from "../../components/Page";
import PdfView from "../../components/Pdf/PdfView";
import { shareFile } from "../../device/sharing";
import { useFileUri } from "../../hooks/useFileUri";
import { useFormat } from "../../hooks/useFormat";

/** Android throws when it draws a bitmap of over 100 MB, which is 25 million pixels. */
const MAX_FULL_SIZE_PIXELS = 16_000_000;

/** By default Android decodes an image at the size of its view, which blurs it when zoomed. */
const useResizeMethod = (uri) => {
  const [resizeMethod, setResizeMethod] = useState("auto");
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setResizeMethod(width * height <= MAX_FULL_SIZE_PIXELS ? "none" : "auto"),
      () => setResizeMethod("auto"),
    );
  }, [uri]);
  return resizeMethod;
};

function ImageView({ uri, title }) {
  const { t } = useTranslation();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const resizeMethod = useResizeMethod(uri);
  if (isUndecodable)
    return (
      <EmptyState
        icon="image-off-outline"
        tone="warning"
        title={t("viewer.undecodable")}
        message={t("viewer.undecodableHelp")}
      />
    );
  return (
    <ZoomView>
      {(size) => (
        <Image
          source={{ uri }}
          accessible
          aria-label={title}
          resizeMode="contain"
          resizeMethod={resizeMethod}
          onError={() => setIsUndecodable(true)}
          style={size}
        />
      )}
    </ZoomView>
  );
}

/** A stored image or PDF that fills the screen. Its name and `subtitle` are in the footer. */
export default function FileScreen({ title, subtitle, file, actions, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mediaKey, name, mime } = file;
  const { uri, error, retry } = useFileUri(mediaKey);
  const saveButton = (
    <IconButton
      tinted
      icon="tray-arrow-down"
      label={t("viewer.save")}
      disabled={!uri}
      onPress={() => shareFile({ uri, name: nameForType(name, mime), mime })}
    />
  );
  const Content = mime === PDF ? PdfView : ImageView;

  return (
    <Frame
      title={title}
      actions={actions}
      footer={<Row title={name} subtitle={subtitle} trailing={saveButton} />}
    >
      {uri && <Content key={uri} uri={uri} title={name} />}
      {error && (
        <EmptyState
          icon="cloud-off-outline"
          title={t("viewer.notHere")}
          message={error.code === "offline" ? t("viewer.offline") : format.error(error)}
          actions={[{ label: t("common.retry"), onPress: retry }]}
        />
      )}
      {!uri && !error && <Loading />}
      {children}
    </Frame>
  );
}
