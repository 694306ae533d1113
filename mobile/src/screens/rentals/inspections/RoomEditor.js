import { useNavigation, useRoute } from "@react-navigation/native";
import {
  blankRoom,
  listTenantPhotoKeys,
  roomNamed,
} from "@tendbook/domain/features/rentals/inspections.js";
import { useState } from "react";
import { Card } from "../../../components/Common";
import { ChoiceField, PhotosField, TextField, useRecordForm } from "../../../components/Fields";
import { photoEdits } from "../../../components/Fields/photoEdits";
import { FormScreen, Missing, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import RoomState, { Columns, describeRating } from "./RoomState";
import { ClearsSignatures } from "./Signatures";
import { useInspectionWording } from "./useInspectionWording";

const BLANK = { rating: null, note: "", photoKeys: [], newPhotos: [] };
const RATINGS = [1, 2, 3, 4, 5];
const PHOTO_COMMANDS = { add: "addRoomPhoto", remove: "removeRoomPhoto" };

function RoomForm({ inspection, name }) {
  const t = useInspectionWording(inspection);
  const client = useClient();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  // As it was on opening: a photo that arrives from another device meanwhile was not removed.
  const [opened] = useState(roomNamed(inspection, name) ?? blankRoom(name));
  const form = useRecordForm("room", BLANK, opened);
  const { id, rooms, checkIn } = inspection;
  const target = { id, room: name };
  const next = rooms[rooms.findIndex(({ room }) => room === name) + 1];

  const save = (values, { changes, seen }) =>
    client.runAll([
      { name: "saveRoom", input: { ...changes, ...target }, seen },
      ...photoEdits({ ...PHOTO_COMMANDS, target, opened }, values),
    ]);
  const saveAndGoOn = () =>
    form.attempt(async (...typed) => {
      await save(...typed);
      navigation.setParams({ room: next.room });
    });
  const remove = () =>
    confirmedRun("removeRoom", target, { title: t("common.deleteThis", { name }) });

  return (
    <FormScreen
      form={form}
      title={name}
      onSave={save}
      onDelete={remove}
      extraButton={next && { label: t("inspection.saveAndNext"), onPress: saveAndGoOn }}
    >
      <ClearsSignatures inspection={inspection} />
      {checkIn && (
        <Card>
          <Columns>
            <RoomState
              heading={t("inspection.kinds.check_in")}
              state={roomNamed(checkIn, name)}
              tenantPhotoKeys={listTenantPhotoKeys(checkIn, name)}
            />
          </Columns>
        </Card>
      )}
      <Card>
        <ChoiceField
          name="rating"
          label={t("inspection.condition")}
          options={RATINGS.map((value) => ({ value, label: describeRating(t, value) }))}
        />
        <TextField
          name="note"
          kind="multiline"
          label={t("inspection.note")}
          placeholder={t("inspection.noteExample")}
        />
        <PhotosField />
      </Card>
    </FormScreen>
  );
}

function RoomEditor({ row: inspection }) {
  const { room } = useRoute().params;
  return room ? <RoomForm key={room} inspection={inspection} name={room} /> : <Missing />;
}

export default withRecord("inspections", RoomEditor, { capability: "edit" });
