import { useNavigation, useRoute } from "@react-navigation/native";
import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import { Card, Notice, Row } from "../../../components/Common";
import { PhotosField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient, useViewer } from "../../../context/RecordsContext";
import { useUnitName } from "../../../hooks/useUnitName";
import EquipmentField from "./EquipmentField";

const BLANK = { description: "", itemId: "", photoKeys: [], newPhotos: [] };

/** A tenant's report to their landlord, or a landlord's own repair to do. */
function ReportProblem({ row: { id: unitId, propertyId } }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const rents = membershipAt(useViewer(), unitId);
  const form = useRecordForm(BLANK, { itemId: useRoute().params.itemId });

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
        <EquipmentField propertyId={propertyId} unitId={unitId} />
        <PhotosField />
      </Card>
      <Notice message={t(rents ? "problem.emergency" : "problem.private")} />
    </FormScreen>
  );
}

export default withRecord("units", ReportProblem, { capability: "reportProblems" });
