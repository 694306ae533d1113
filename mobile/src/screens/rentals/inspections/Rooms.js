import { useNavigation } from "@react-navigation/native";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { compareRooms, roomNamed } from "@tendbook/domain/features/rentals/inspections.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice, Section, Text } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient } from "../../../context/RecordsContext";
import { dotted, useFormat } from "../../../hooks/useFormat";
import RoomCard from "./RoomCard";
import { ClearsSignatures } from "./Signatures";

function AddRoomSheet({ inspection, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm({ room: "" });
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

export default function Rooms({ inspection, editable, offersRepair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const { id, checkIn } = inspection;
  const rooms = compareRooms(inspection);
  const count = rooms.filter(({ worsened }) => worsened).length;
  const progress = {
    rated: rooms.filter(({ now }) => now?.rating).length,
    total: inspection.rooms.length,
  };
  const comparison =
    checkIn &&
    t(checkIn.lockedAt ? "inspection.beside" : "inspection.besideUnsigned", {
      date: format.date(checkIn.date),
    });
  const add = { label: t("inspection.addRoom"), icon: "plus", onPress: () => setAdding(true) };

  return (
    <Section title={t("inspection.rooms")} action={editable && add}>
      <Text variant="small" tone="muted">
        {dotted(t("inspection.progress", progress), comparison)}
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
          {...{ inspection, room, offersRepair }}
          onEdit={
            editable ? () => navigation.navigate("RoomEditor", { id, room: room.name }) : undefined
          }
        />
      ))}
      {adding && <AddRoomSheet inspection={inspection} onClose={() => setAdding(false)} />}
    </Section>
  );
}
