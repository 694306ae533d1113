import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Inline, Text } from "../../../components/Common";
import { dotted } from "../../../hooks/useFormat";
import { RatingPill } from "./RoomState";

/** One of `compareRooms` on one line. Its note is signed too, so it follows in full. */
export default function RoomLine({ room: { name, now, worsened } }) {
  const { t } = useTranslation();
  const count = now?.photoKeys.length;
  return (
    <View>
      <Inline>
        <Text variant="label" style={styles.name}>
          {dotted(name, count && t("inspection.photoCount", { count }))}
        </Text>
        <RatingPill state={now} />
      </Inline>
      {worsened && (
        <Text variant="small" tone="danger">
          {t("inspection.worsened")}
        </Text>
      )}
      {now?.note ? (
        <Text variant="small" tone="muted">
          {now.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: "40%" } });
