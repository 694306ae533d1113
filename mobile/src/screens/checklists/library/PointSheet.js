import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { POINT_KINDS, pointInput } from "@tendbook/domain/features/checklists/inputRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Common";
import {
  ChoiceField,
  FieldPair,
  FormSheet,
  TextField,
  useRecordForm,
} from "../../../components/Fields";

export const KIND_ICONS = {
  check: "check-circle-outline",
  reading: "gauge",
  photo: "camera-outline",
};

const BLANK = { label: "", kind: "check", unit: "", min: "", max: "" };

function ReadingFields() {
  const { t } = useTranslation();
  if (useWatch({ name: "kind" }) !== "reading") return null;
  return (
    <>
      <TextField name="unit" label={t("point.unit")} autoCapitalize="none" autoCorrect={false} />
      <FieldPair minWidth={130}>
        <TextField name="min" kind="signedDecimal" label={t("point.min")} />
        <TextField name="max" kind="signedDecimal" label={t("point.max")} />
      </FieldPair>
    </>
  );
}

/** Edits a `point` of the checklist that is open, or adds one. */
export default function PointSheet({ point, otherPoints, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  // The `id` keeps the drafts of different points apart.
  const form = useRecordForm("point", BLANK, point && { ...point, id: point.label });
  const save = (values) => {
    const saved = parse(
      pointInput,
      values.kind === "reading" ? values : { ...values, min: "", max: "" },
    );
    if (otherPoints.some(({ label }) => label === saved.label)) {
      throw invalidField("label", "point_repeated");
    }
    onSave(saved);
  };
  const remove = () => {
    form.draft.close();
    onRemove();
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={t(point ? "point.edit" : "point.add")}
      saveLabel={t("common.done")}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        name="label"
        label={t("point.label")}
        placeholder={t("point.labelExample")}
        autoFocus={!point}
      />
      <ChoiceField
        name="kind"
        label={t("point.kind")}
        options={POINT_KINDS.map((value) => ({ value, label: t(`point.kinds.${value}`) }))}
      />
      <ReadingFields />
      {point && <Button kind="danger" size="small" label={t("point.remove")} onPress={remove} />}
    </FormSheet>
  );
}
