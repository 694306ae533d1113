import { useTranslation } from "react-i18next";
import { Button } from "../Common";
import { Form, FormError, useRecordForm } from "../Fields";
import ReadingFields, { BLANK_LABEL, parseLabel } from "./ReadingFields";

/** Reviews a label that was just scanned. `onConfirm` gets the fields that are not blank. */
export default function LabelReview({ onConfirm, ...fieldProps }) {
  const { t } = useTranslation();
  const form = useRecordForm("labelReview", BLANK_LABEL);
  const confirm = () => form.attempt((values) => onConfirm(parseLabel(values)));
  return (
    <Form form={form} onSubmit={confirm}>
      <ReadingFields form={form} {...fieldProps} />
      <FormError />
      <Button icon="check" label={t("scan.confirm")} onPress={confirm} />
    </Form>
  );
}
