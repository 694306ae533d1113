import {
  listRoomEquipment,
  listTenantPhotoKeys,
} from "@tendbook/domain/features/rentals/inspections.js";
import { StyleSheet, View } from "react-native";
import { Inline, Text } from "../../../components/Common";
import { joinDetails } from "../../../hooks/useFormat";
import { EquipmentList } from "./Equipment";
import { RatingPill, TenantPhotos } from "./RoomState";
import { useInspectionWording } from "./useInspectionWording";

/** One of `compareRooms` on one line. Its note is signed too, so it follows in full. */
export default function RoomLine({ inspection, room: { name, now, worsened } }) {
  const t = useInspectionWording(inspection);
  const count = now?.photoKeys.length;
  return (
    <View>
      <Inline>
        <Text variant="label" style={styles.name}>
          {joinDetails(name, count && t("inspection.photoCount", { count }))}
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
      <TenantPhotos keys={listTenantPhotoKeys(inspection, name)} />
      <EquipmentList entries={listRoomEquipment(inspection.equipment, name)} />
    </View>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: "40%" } });
