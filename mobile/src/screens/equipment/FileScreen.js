import { useRoute } from "@react-navigation/native";
import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import {
  EmptyState,
  IconButton,
  Loading,
  Notice,
  Row,
  Text,
  ZoomView,
} from "../../components/Common";
import { Frame } from "../../components/Page";
import PdfReader from "../../components/Pdf/PdfReader";
import { shareFile } from "../../device/sharing";
import { useDocumentText } from "../../hooks/useDocumentText";
import { useFileUri } from "../../hooks/useFileUri";
import { useFormat } from "../../hooks/useFormat";

/** Android throws when it draws a bitmap of over 100 MB, which is 25 million pixels. */
const MAX_FULL_SIZE_PIXELS = 16_000_000;

const SLOW_DOWNLOAD_MS = 1500;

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

const useHasElapsed = (delayMs) => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
};

/** With no signal, or a weak one, a file that is not on the device yet is shown as its text. */
function FileContent({
  file: { mediaKey, name, mime },
  download: { uri, error, retry },
  ...props
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useDocumentText(mediaKey);
  const isSlow = useHasElapsed(SLOW_DOWNLOAD_MS);
  const retryAction = { label: t("common.retry"), onPress: retry };
  const isOffline = error?.code === "offline";

  if (uri && mime !== PDF) return <ImageView key={uri} uri={uri} title={name} />;
  if (uri || (text?.textStatus === "ready" && (error || isSlow))) {
    const notice =
      error && !isOffline ? (
        <Notice tone="warning" message={format.error(error)} actions={[retryAction]} />
      ) : (
        <Notice
          icon="text-box-outline"
          message={t(error ? "reader.textOnly" : "reader.textFirst")}
        />
      );
    return <PdfReader uri={uri} mediaKey={mediaKey} text={text} notice={notice} {...props} />;
  }
  if (!error || text === undefined) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("viewer.notHere")}
      message={isOffline ? t("viewer.offline") : format.error(error)}
      actions={[retryAction]}
    />
  );
}

/**
 * A stored image or PDF that fills the screen. Its name, `subtitle` and `note` are in the footer.
 * The route's `page` and `find` say where a PDF opens, and which words are marked.
 */
export default function FileScreen({ title, subtitle, note, file, actions, children }) {
  const { t } = useTranslation();
  const { page, find } = useRoute().params ?? {};
  const { mediaKey, name, mime } = file;
  const download = useFileUri(mediaKey);
  const { uri } = download;
  const saveButton = (
    <IconButton
      tinted
      icon="tray-arrow-down"
      label={t("viewer.save")}
      disabled={!uri}
      onPress={() => shareFile({ uri, name: nameForType(name, mime), mime })}
    />
  );
  const footer = (
    <Row title={name} subtitle={subtitle} trailing={saveButton}>
      {note ? <Text variant="small">{note}</Text> : null}
    </Row>
  );

  return (
    <Frame title={title} actions={actions} footer={footer}>
      <FileContent
        key={`${mediaKey} ${page} ${find}`}
        file={file}
        download={download}
        initialPage={Math.max(Number.parseInt(page, 10) || 1, 1)}
        initialFindText={find && String(find)}
      />
      {children}
    </Frame>
  );
}
