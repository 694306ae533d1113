import { useTranslation } from "react-i18next";
import { LABEL_FIELDS } from "../../services/labelReadings";
import { FormSheet, useRecordForm } from "../Fields";
import ReadingFields, { BLANK_LABEL, parseLabel } from "./ReadingFields";

/** Reviews the earlier scan `id`, with a draft. `onConfirm` gets the fields that are not blank. */
export default function LabelReviewSheet({
  id,
  uri,
  suggestions,
  currentValues = {},
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const bestValues = LABEL_FIELDS.map((name) => [name, suggestions[name][0]]);
  const form = useRecordForm("earlierLabelReview", BLANK_LABEL, {
    id,
    ...Object.fromEntries(bestValues),
  });
  return (
    <FormSheet
      form={form}
      title={t("scan.check")}
      saveLabel={t("scan.confirm")}
      onSave={(values) => onConfirm(parseLabel(values))}
      onClose={onClose}
    >
      <ReadingFields {...{ form, uri, suggestions, currentValues }} />
    </FormSheet>
  );
}
