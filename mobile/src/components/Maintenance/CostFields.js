import { useTranslation } from "react-i18next";
import ProviderField from "../Contacts/ProviderField";
import { FieldPair, TextField } from "../Fields";

/** A service record's cost, provider and notes. */
export default function CostFields({ currency, scope }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <TextField name="cost" kind="decimal" label={t("entry.cost")} unit={currency} />
        <ProviderField scope={scope} />
      </FieldPair>
      <TextField name="notes" kind="multiline" label={t("common.notes")} />
    </>
  );
}
