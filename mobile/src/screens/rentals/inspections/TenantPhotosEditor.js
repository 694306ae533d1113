import { useRoute } from "@react-navigation/native";
import { listTenantPhotoKeys, roomNamed } from "@tendbook/domain/features/rentals/inspections.js";
import { partyTo } from "@tendbook/domain/features/rentals/parties.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Text } from "../../../components/Common";
import { PhotosField, useRecordForm } from "../../../components/Fields";
import { photoEdits } from "../../../components/Fields/photoEdits";
import { FormScreen, Missing, withRecord } from "../../../components/Page";
import { useClient, useViewer } from "../../../context/RecordsContext";
import RoomState, { Columns } from "./RoomState";
import { ClearsSignatures } from "./Signatures";

const BLANK = { photoKeys: [], newPhotos: [] };
const PHOTO_COMMANDS = { add: "addTenantPhoto", remove: "removeTenantPhoto" };

function TenantPhotosForm({ inspection, room }) {
  const { t } = useTranslation();
  const client = useClient();
  const [opened] = useState({ photoKeys: listTenantPhotoKeys(inspection, room) });
  const form = useRecordForm("tenantPhotos", BLANK, opened);
  const target = { id: inspection.id, room };
  const save = (values) => client.runAll(photoEdits({ ...PHOTO_COMMANDS, target, opened }, values));

  return (
    <FormScreen form={form} title={room} onSave={save}>
      <ClearsSignatures inspection={inspection} />
      <Card>
        <Columns>
          <RoomState
            heading={t("inspection.parties.landlord")}
            state={roomNamed(inspection, room)}
          />
        </Columns>
      </Card>
      <Card>
        <Text tone="muted">{t("inspection.tenantPhotos.help")}</Text>
        <PhotosField />
      </Card>
    </FormScreen>
  );
}

function TenantPhotosEditor({ row: inspection }) {
  const { room } = useRoute().params;
  const isTenant = partyTo(useViewer(), inspection) === "tenant";
  if (!room || !isTenant) return <Missing isForbidden={!isTenant} />;
  return <TenantPhotosForm inspection={inspection} room={room} />;
}

export default withRecord("inspections", TenantPhotosEditor);
