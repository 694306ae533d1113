import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { hasLabel, readUnitLabels } from "@tendbook/domain/features/rentals/units.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { FormSheet, SwitchField, TextField, useRecordForm } from "../../../components/Fields";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails } from "../../../hooks/useFormat";
import { selectUnits } from "../../../selectors/rentals";

const MOST_PREVIEWED = 12;

const preview = (labels) =>
  joinDetails(
    ...(labels.length > MOST_PREVIEWED
      ? [...labels.slice(0, MOST_PREVIEWED - 2), "…", labels.at(-1)]
      : labels),
  );

export default function AddUnitsSheet({ propertyId, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const units = useRecords(selectUnits, propertyId);
  const form = useRecordForm("addUnits", { label: "", literal: false });
  const typed = useWatch({ control: form.control });

  const read = readUnitLabels(typed.label);
  // "2-14" may be thirteen units, or one unit's name.
  const ambiguous = read.error ? read.error !== "required" : read.labels.length > 1;
  const { labels = [], error } = ambiguous && typed.literal ? { labels: [typed.label] } : read;
  const fresh = labels.filter((label) => !hasLabel(units, label));

  const save = async () => {
    if (!fresh.length) throw invalidField("label", error ?? "unit_exists");
    await client.runAll(fresh.map((label) => ({ name: "addUnit", input: { propertyId, label } })));
    toast(t("unit.added", { count: fresh.length }));
  };

  return (
    <FormSheet form={form} title={t("unit.add")} onSave={save} onClose={onClose}>
      <TextField
        name="label"
        autoFocus
        maxLength={1000}
        label={t("unit.labels")}
        placeholder="101–112"
        hint={t("unit.labelsHint")}
      />
      {fresh.length > 0 && ambiguous && (
        <Notice
          icon="door"
          title={t("unit.willAdd", { count: fresh.length })}
          message={preview(fresh)}
        />
      )}
      {ambiguous && <SwitchField name="literal" label={t("unit.literal")} />}
    </FormSheet>
  );
}
