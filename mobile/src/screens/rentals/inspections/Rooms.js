import { useNavigation } from "@react-navigation/native";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import {
  compareRooms,
  listOtherEquipment,
  listRoomEquipment,
  roomNamed,
} from "@tendbook/domain/features/rentals/inspections.js";
import { useState } from "react";
import { Card, Notice, Section, Text } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { EquipmentList, EquipmentNotice, selectShownEquipment } from "./Equipment";
import { describeBaseline } from "./InspectionRow";
import RoomCard from "./RoomCard";
import { ClearsSignatures } from "./Signatures";
import { useInspectionWording } from "./useInspectionWording";

function AddRoomSheet({ inspection, onClose }) {
  const t = useInspectionWording(inspection);
  const client = useClient();
  const form = useRecordForm("addRoom", { room: "" });
  const save = ({ room }) => {
    if (roomNamed(inspection, room.trim())) throw invalidField("room", "room_exists");
    return client.run("saveRoom", { id: inspection.id, room });
  };
  return (
    <FormSheet form={form} title={t("inspection.addRoom")} onSave={save} onClose={onClose}>
      <ClearsSignatures inspection={inspection} />
      <TextField name="room" autoFocus label={t("item.room")} />
    </FormSheet>
  );
}

/** `party` is what the user is to the inspected place. */
export default function Rooms({ inspection, editable, party }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const { id, checkIn } = inspection;
  const isLandlordDraft = editable && party === "landlord";
  const addsPhotos = party === "tenant" && !editable && !inspection.lockedAt;
  const equipment = useRecords(selectShownEquipment, inspection, isLandlordDraft);
  const otherEquipment = listOtherEquipment(equipment, inspection);
  const rooms = compareRooms(inspection);
  const count = rooms.filter(({ worsened }) => worsened).length;
  const progress = {
    rated: rooms.filter(({ now }) => now?.rating).length,
    total: inspection.rooms.length,
  };
  const add = { label: t("inspection.addRoom"), icon: "plus", onPress: () => setAdding(true) };
  const openRoom =
    (screen, { name }) =>
    () =>
      navigation.navigate(screen, { id, room: name });

  return (
    <Section title={t("inspection.rooms")} action={editable && add}>
      <Text variant="small" tone="muted">
        {joinDetails(t("inspection.progress", progress), describeBaseline(t, format, checkIn))}
      </Text>
      {count > 0 && (
        <Notice
          tone="warning"
          icon="trending-down"
          title={t("inspection.worsenedCount", { count })}
        />
      )}
      {rooms.map((room) => (
        <RoomCard
          key={room.name}
          {...{ inspection, room }}
          equipment={listRoomEquipment(equipment, room.name)}
          offersRepair={party === "landlord"}
          onEdit={editable ? openRoom("RoomEditor", room) : undefined}
          onAddPhotos={addsPhotos && openRoom("TenantPhotosEditor", room)}
        />
      ))}
      {otherEquipment.length > 0 && (
        <Card>
          <Text variant="strong">{t("inspection.equipment.other")}</Text>
          <EquipmentList entries={otherEquipment} showsRoom />
        </Card>
      )}
      {isLandlordDraft && <EquipmentNotice inspection={inspection} />}
      {adding && <AddRoomSheet inspection={inspection} onClose={() => setAdding(false)} />}
    </Section>
  );
}
