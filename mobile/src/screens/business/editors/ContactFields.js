import { useTranslation } from "react-i18next";
import { FieldPair, TextField } from "../../../components/Fields";

/** `renderWarning(fieldName)` returns what to show under that field. */
export default function ContactFields({ emailHint, renderWarning }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TextField
        name="phone"
        kind="phone"
        label={t("customer.phone")}
        warning={renderWarning?.("phone")}
      />
      <TextField
        name="email"
        kind="email"
        label={t("common.email")}
        hint={emailHint}
        warning={renderWarning?.("email")}
      />
    </FieldPair>
  );
}
