import { useTranslation } from "react-i18next";
import { Card, Text } from "../../../components/Common";
import { TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, PermissionGate } from "../../../components/Page";
import { useClient, useRecords, useRow } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { selectChecklists } from "../selectChecklists";
import PointsField from "./PointsField";
import TypesField from "./TypesField";

const BLANK = { name: "", types: [], points: [] };

function ChecklistForm({ businessId, checklist, starterKey }) {
  const { t, i18n } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const { starters } = useRecords(selectChecklists, businessId, i18n.language);
  const starter = starters.find((one) => one.starterKey === starterKey);
  const form = useRecordForm("checklist", BLANK, checklist ?? starter);

  const save = (values, { changes, seen }) =>
    checklist
      ? client.run("editChecklist", { ...changes, id: checklist.id }, { seen })
      : client.run("addChecklist", { ...values, businessId, starterKey });
  const remove = () =>
    confirmedRun(
      "deleteChecklist",
      { id: checklist.id },
      { title: t("common.deleteThis", { name: checklist.name }), message: t("checklist.editHelp") },
    );

  return (
    <FormScreen
      form={form}
      title={t(checklist || starterKey ? "checklist.edit" : "checklist.new")}
      onSave={save}
      onDelete={checklist && remove}
    >
      <Card>
        <TextField name="name" label={t("common.name")} />
        <TypesField />
      </Card>
      <PointsField />
      {checklist && <Text tone="muted">{t("checklist.editHelp")}</Text>}
    </FormScreen>
  );
}

/** Edits the checklist `id`, or adds one to `businessId`, blank or from the starter `starterKey`. */
export default function ChecklistEditor({ route: { params = {} } }) {
  const checklist = useRow("checklists", params.id);
  const business = useRow("businesses", (checklist ?? params).businessId);
  return (
    <PermissionGate capability="administer" row={business}>
      <ChecklistForm
        businessId={business?.id}
        checklist={checklist}
        starterKey={params.starterKey}
      />
    </PermissionGate>
  );
}
