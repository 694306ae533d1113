import { useNavigation, useRoute } from "@react-navigation/native";
import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice, Row } from "../../../components/Common";
import { PhotosField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, withRecord } from "../../../components/Page";
import OfflineNotice from "../../../components/Sync/OfflineNotice";
import { useClient, useViewer } from "../../../context/RecordsContext";
import { useUnitName } from "../../../hooks/useUnitName";
import { EmergencyNotice } from "../landlord/LandlordContact";
import EquipmentField from "./EquipmentField";
import UrgencyField from "./UrgencyField";

const BLANK = { description: "", urgency: "normal", itemId: "", photoKeys: [], newPhotos: [] };

/** A tenant's report to their landlord, or a landlord's own repair to do. */
function ReportProblem({ row: { id: unitId, propertyId } }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const rents = membershipAt(useViewer(), unitId);
  const form = useRecordForm("reportProblem", BLANK, { itemId: useRoute().params.itemId });
  const isEmergency = useWatch({ control: form.control, name: "urgency" }) === "emergency";

  const save = ({ newPhotos: files, ...values }) =>
    client.run(
      "reportProblem",
      { ...values, unitId, photoKeys: files.map(({ key }) => key) },
      { files },
    );

  return (
    <FormScreen
      form={form}
      title={t(rents ? "problem.report" : "problem.addRepair")}
      saveLabel={rents && t("problem.send")}
      onSave={save}
      onSaved={({ id }) => navigation.replace("Problem", { id })}
    >
      {rents && <OfflineNotice message={t("landlord.offline")} />}
      <Card rows>
        <Row icon="door" title={useUnitName(unitId)} />
      </Card>
      <Card>
        <TextField
          name="description"
          kind="multiline"
          label={t("problem.description")}
          placeholder={t("problem.example")}
        />
        <UrgencyField />
        {rents && <EmergencyNotice unitId={unitId} isEmergency={isEmergency} />}
        <EquipmentField propertyId={propertyId} unitId={unitId} />
        <PhotosField />
      </Card>
      {!rents && <Notice message={t("problem.private")} />}
    </FormScreen>
  );
}

export default withRecord("units", ReportProblem, { capability: "reportProblems" });
