import { useNavigation } from "@react-navigation/native";
import { listTenantPhotoKeys } from "@tendbook/domain/features/rentals/inspections.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Card, Pill, Row } from "../../../components/Common";
import { useLook } from "../../../context/LookContext";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { lookOfProblem } from "../problems/ProblemRow";
import { EquipmentList } from "./Equipment";
import RoomState, { Columns } from "./RoomState";
import { useInspectionWording } from "./useInspectionWording";

const GOOD = 4;

const mayNeedWork = ({ rating, note } = {}) =>
  note ? rating <= GOOD : rating > 0 && rating < GOOD;

const selectRepair = (view, inspectionId, room) => view.find("problems", { inspectionId, room })[0];

function RepairButton({ inspectionId, room }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const repair = useRecords(selectRepair, inspectionId, room);
  const button = repair
    ? {
        kind: "plain",
        icon: lookOfProblem(repair).icon,
        label: t("inspection.seeRepair"),
        onPress: () => navigation.navigate("Problem", { id: repair.id }),
      }
    : {
        kind: "tonal",
        icon: "hammer-wrench",
        label: t("problem.addRepair"),
        onPress: () => client.run("planRepair", { inspectionId, room }),
      };
  return <Button size="small" aria-label={`${button.label}: ${room}`} {...button} />;
}

/** One of `compareRooms`. In a check-out it stands beside the same room at check-in. */
export default function RoomCard({
  inspection,
  room: { name, now, before, worsened },
  equipment,
  onEdit,
  onAddPhotos,
  offersRepair,
}) {
  const t = useInspectionWording(inspection);
  const { colors } = useLook();
  const compared = Boolean(inspection.checkIn);
  return (
    <Card rows style={worsened && { borderColor: colors.danger }}>
      <Row title={name} onPress={onEdit}>
        {worsened && <Pill tone="danger" icon="trending-down" label={t("inspection.worsened")} />}
      </Row>
      <View style={styles.body}>
        <Columns>
          {compared && (
            <RoomState
              heading={t("inspection.kinds.check_in")}
              state={before}
              tenantPhotoKeys={listTenantPhotoKeys(inspection.checkIn, name)}
            />
          )}
          <RoomState
            heading={compared && t("inspection.kinds.check_out")}
            state={now}
            tenantPhotoKeys={listTenantPhotoKeys(inspection, name)}
          />
        </Columns>
        <EquipmentList entries={equipment} />
        {onAddPhotos && (
          <Button
            kind="tonal"
            size="small"
            icon="camera-plus-outline"
            label={t("inspection.tenantPhotos.add")}
            aria-label={`${t("inspection.tenantPhotos.add")}: ${name}`}
            onPress={onAddPhotos}
          />
        )}
        {offersRepair && (worsened || mayNeedWork(now)) && (
          <RepairButton inspectionId={inspection.id} room={name} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: 12, paddingHorizontal: 10, paddingBottom: 12 } });
