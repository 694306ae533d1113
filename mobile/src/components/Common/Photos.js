import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";
import Inline from "./Inline";
import SquareImage from "./SquareImage";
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
            <SquareImage
              accessible
              uri={uri}
              size={SIZE}
              aria-label={t("photos.numbered", { number: index + 1 })}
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
});
