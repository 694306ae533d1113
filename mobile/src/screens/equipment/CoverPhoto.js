import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Icon,
  IconTile,
  PhotoButtons,
  Sheet,
  Thumbnail,
  Touchable,
} from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useClient } from "../../context/RecordsContext";
import { iconOfItem } from "../../styles/equipmentIcons";

const SIZE = 88;

function CoverSheet({ item: { id, coverKey }, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const setCover = async (photo) => {
    await client.run(
      "editItem",
      { id, coverKey: photo?.key ?? null },
      { seen: { coverKey }, files: photo ? [photo] : [] },
    );
    onClose();
  };
  const openViewer = () => {
    onClose();
    navigation.navigate("Viewer", { mediaKey: coverKey });
  };
  return (
    <Sheet title={t("item.cover")} onClose={onClose}>
      <PhotoButtons onPick={([photo]) => setCover(photo)} />
      {coverKey && (
        <>
          <Button
            kind="tonal"
            icon="arrow-expand"
            label={t("item.viewCover")}
            onPress={openViewer}
          />
          <Button kind="plain" label={t("item.removeCover")} onPress={() => setCover(null)} />
        </>
      )}
    </Sheet>
  );
}

/** The item's cover photo, or else its icon. A tap changes it if `editable`. */
export default function CoverPhoto({ item, editable }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const [isOpen, setIsOpen] = useState(false);
  const picture = item.coverKey ? (
    <Thumbnail mediaKey={item.coverKey} size={SIZE} />
  ) : (
    <IconTile icon={iconOfItem(item)} size={64} />
  );
  if (!editable) return picture;
  return (
    <>
      <Touchable aria-label={t("item.cover")} style={styles.button} onPress={() => setIsOpen(true)}>
        {picture}
        <View style={[styles.badge, { backgroundColor: colors.card }]}>
          <Icon name="camera-outline" size={16} tone="link" />
        </View>
      </Touchable>
      {isOpen && <CoverSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", paddingEnd: 4, paddingBottom: 4 },
  badge: { position: "absolute", end: 0, bottom: 0, padding: 4, borderRadius: 12 },
});
