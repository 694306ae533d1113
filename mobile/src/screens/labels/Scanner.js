import { useIsFocused } from "@react-navigation/native";
import { findScannedItems } from "@tendbook/domain/features/labels/scannedItems.js";
import { parseShareUrl } from "@tendbook/domain/features/sharing/shareUrl.js";
import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { ItemRow } from "../../components/Cards";
import { Button, EmptyState, Notice } from "../../components/Common";
import CameraWindow from "../../components/Labels/CameraWindow";
import { ListScreen, Screen } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { openAppSettings } from "../../device/appSettings";
import { replaceWithRecord } from "../../navigation/stackRouter";

const selectMatches = (view, code) => (code ? findScannedItems(view, code) : []);

/** `code` is the last one that was scanned, which matches no item. */
function ScannerNotice({ code, hasFailed }) {
  const { t } = useTranslation();
  if (hasFailed)
    return <Notice tone="warning" icon="camera-off-outline" message={t("scanner.cameraFailed")} />;
  if (!code) return <Notice icon="crop-free" message={t("scanner.aim")} />;
  const shareUrl = parseShareUrl(code.text);
  if (!shareUrl) return <Notice tone="warning" message={t("scanner.noMatch")} />;
  const openPage = {
    label: t("scanner.openPage"),
    onPress: () => Linking.openURL(shareUrl.pageUrl),
  };
  return <Notice icon="qrcode" message={t("scanner.otherSticker")} actions={[openPage]} />;
}

function ScannerCamera({ code, onCode }) {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [permission, setPermission] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (!permission) requestPermission().then(setPermission);
  }, [permission, requestPermission]);

  if (!permission) return null;
  if (!permission.granted) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t("scan.denied")}
        message={t("scanner.deniedHelp")}
        actions={[
          openAppSettings && { label: t("notifying.openSettings"), onPress: openAppSettings },
          { label: t("scan.again"), onPress: () => setPermission(null) },
        ]}
      />
    );
  }
  return (
    <View style={styles.camera}>
      <CameraWindow
        enableTorch={isTorchOn}
        onCode={onCode}
        onMountError={() => setHasFailed(true)}
      />
      <ScannerNotice code={code} hasFailed={hasFailed} />
      <Button
        kind="tonal"
        icon={isTorchOn ? "flashlight-off" : "flashlight"}
        label={t(isTorchOn ? "scan.torchOff" : "scan.torchOn")}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

/** Opens the item whose sticker or serial barcode is held up to the camera. */
export default function Scanner({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [code, setCode] = useState(null);
  const matches = useRecords(selectMatches, code);
  const onlyMatchId = matches.length === 1 ? matches[0].id : null;

  useEffect(() => {
    if (onlyMatchId) replaceWithRecord(navigation, "Item", { id: onlyMatchId });
  }, [navigation, onlyMatchId]);

  const updateCode = (scanned) =>
    setCode((previous) => (previous?.text === scanned.text ? previous : scanned));

  if (matches.length > 1) {
    return (
      <ListScreen
        title={t("scanner.title")}
        header={<Notice message={t("scanner.severalMatches")} />}
        rows={matches}
        renderRow={(item) => (
          <ItemRow row={item} onPress={() => navigation.navigate("Item", { id: item.id })} />
        )}
        after={<Button kind="tonal" label={t("scan.again")} onPress={() => setCode(null)} />}
      />
    );
  }
  return (
    <Screen title={t("scanner.title")}>
      {isFocused && <ScannerCamera code={code} onCode={updateCode} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { alignSelf: "center", gap: 16, width: "100%", maxWidth: 440 },
});
