import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/Fields";
import ContactFields from "../editors/ContactFields";

/** Who a customer is and, for a new one, where. */
export default function CustomerFields({ isNew }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t("common.name")} autoCapitalize="words" autoFocus={isNew} />
      {isNew && <TextField name="address" label={t("property.address")} />}
      <ContactFields emailHint={t("customer.emailHint")} />
    </>
  );
}
