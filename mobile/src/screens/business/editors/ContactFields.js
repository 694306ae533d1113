import { useTranslation } from "react-i18next";
import { FieldPair, TextField } from "../../../components/Fields";

export default function ContactFields({ emailHint }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TextField name="phone" kind="phone" label={t("customer.phone")} />
      <TextField name="email" kind="email" label={t("common.email")} hint={emailHint} />
    </FieldPair>
  );
}
