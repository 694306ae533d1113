import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/Fields";
import ContactFields from "../editors/ContactFields";
import DuplicateWarning from "./DuplicateWarning";

/** Who a customer is and, for a new one (no `customerId`), where. `scope` is the firm's. */
export default function CustomerFields({ scope, customerId }) {
  const { t } = useTranslation();
  const isNew = !customerId;
  return (
    <>
      <TextField name="name" label={t("common.name")} autoCapitalize="words" autoFocus={isNew} />
      {isNew && <TextField name="address" label={t("property.address")} />}
      <ContactFields
        emailHint={t("customer.emailHint")}
        renderWarning={(field) => (
          <DuplicateWarning field={field} scope={scope} customerId={customerId} />
        )}
      />
    </>
  );
}
