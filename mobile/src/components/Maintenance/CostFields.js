import { useTranslation } from "react-i18next";
import { FieldPair, TextField } from "../Fields";

/** A service record's cost, provider and notes. */
export default function CostFields({ currency }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <TextField name="cost" kind="decimal" label={t("entry.cost")} unit={currency} />
        <TextField name="provider" label={t("entry.provider")} hint={t("entry.providerHint")} />
      </FieldPair>
      <TextField name="notes" kind="multiline" label={t("common.notes")} />
    </>
  );
}
