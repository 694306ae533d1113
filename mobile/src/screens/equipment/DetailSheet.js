import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Common";
import { DETAIL_ICONS } from "../../components/Equipment/detailIcons";
import {
  ChoiceField,
  FormSheet,
  SelectField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useTrash } from "../../hooks/useTrash";
import { selectItemTasks } from "../../selectors/equipment";

const BLANK = { kind: "supply", label: "", value: "", taskId: "" };

function DeleteButton({ detail, onDeleted }) {
  const { t } = useTranslation();
  const trash = useTrash("deleteItemDetail", { id: detail.id, name: detail.label });
  return <Button kind="plain" label={t("common.delete")} onPress={() => trash().then(onDeleted)} />;
}

/** Edits `detail`, or adds a supply or a detail to `item`. */
export default function DetailSheet({ item, detail, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("detail", BLANK, detail);
  const kind = useWatch({ control: form.control, name: "kind" });
  const tasks = useRecords(selectItemTasks, item.id);
  const row = detail ?? { itemId: item.id, scope: item.scope };
  const { notice, listDecisions } = useFormDisclosures(form, { table: "itemDetails", row });

  const save = (values, { changes, seen }) => {
    const disclosures = listDecisions();
    return detail
      ? client.run("editItemDetail", { ...changes, id: detail.id, disclosures }, { seen })
      : client.run("addItemDetail", { ...values, itemId: item.id, disclosures });
  };
  const kinds = Object.entries(DETAIL_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`detail.${value}.one`),
  }));
  const taskOptions = [
    { value: "", label: t("item.none") },
    ...tasks.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <FormSheet
      form={form}
      title={t(detail ? `detail.${detail.kind}.one` : "detail.add")}
      onSave={save}
      onClose={onClose}
    >
      <ChoiceField
        name="kind"
        label={t("item.type")}
        options={kinds}
        onChange={() => form.setValue("taskId", "")}
      />
      <TextField
        name="label"
        label={t("common.name")}
        placeholder={t(`detail.${kind}.labelExample`)}
      />
      <TextField
        name="value"
        label={t(`detail.${kind}.value`)}
        placeholder={t(`detail.${kind}.valueExample`)}
      />
      {notice}
      {kind === "supply" && tasks.length > 0 && (
        <SelectField
          name="taskId"
          label={t("detail.task")}
          hint={t("detail.taskHint")}
          options={taskOptions}
        />
      )}
      {detail && <DeleteButton detail={detail} onDeleted={onClose} />}
    </FormSheet>
  );
}
