import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { RADIUS } from "../../styles/theme";
import IconButton from "./IconButton";
import Inline from "./Inline";
import Thumbnail from "./Thumbnail";
import Touchable from "./Touchable";

const SIZE = 88;

/** Stored photos by `keys`, which open in the viewer, then `unsaved` ones fresh from a picker. */
export default function Photos({ keys, unsaved = [], onRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = [...keys.map((key) => ({ key })), ...unsaved];
  if (!photos.length) return null;

  return (
    <Inline>
      {photos.map(({ key, uri }, index) => (
        <View key={key} style={styles.photo}>
          {uri ? (
            <Image
              source={{ uri }}
              aria-label={t("photos.numbered", { number: index + 1 })}
              style={styles.unsaved}
            />
          ) : (
            <Touchable
              aria-label={t("photos.numbered", { number: index + 1 })}
              onPress={() => navigation.navigate("Viewer", { mediaKey: key })}
            >
              <Thumbnail mediaKey={key} size={SIZE} />
            </Touchable>
          )}
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t("photos.remove", { number: index + 1 })}
              onPress={() => onRemove(key)}
            />
          )}
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: "center" },
  unsaved: { width: SIZE, height: SIZE, borderRadius: RADIUS.tile },
});
