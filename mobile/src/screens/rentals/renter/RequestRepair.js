import { useNavigation } from "@react-navigation/native";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Common";
import { PhotosField, TextField } from "../../../components/Fields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { useSendingForm } from "./useSendingForm";

const BLANK = { description: "", photoKeys: [], newPhotos: [] };

/** Logs a problem in a rented home, and mails it to the landlord or notes how they were told. */
function RequestRepair({ row: { id: propertyId } }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { form, fields, saveLabel, listOperations } = useSendingForm({ propertyId }, BLANK);

  const save = ({ description, newPhotos: files, ...values }) => {
    const input = { id: newId(), propertyId, description, photoKeys: files.map(({ key }) => key) };
    return client.runAll([
      { name: "reportProblem", input, files },
      ...listOperations(input.id, values),
    ]);
  };

  return (
    <FormScreen
      form={form}
      title={t("repairRequest.add")}
      saveLabel={saveLabel}
      onSave={save}
      onSaved={([{ id }]) => navigation.replace("Problem", { id })}
    >
      <Card>
        <TextField
          name="description"
          kind="multiline"
          label={t("problem.description")}
          placeholder={t("problem.example")}
        />
        <PhotosField />
      </Card>
      <Card>{fields}</Card>
    </FormScreen>
  );
}

export default withRecord("properties", RequestRepair, { capability: "edit" });
