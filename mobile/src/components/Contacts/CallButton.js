import { useTranslation } from "react-i18next";
import { callPhone } from "../../services/contactLinks";
import { IconButton } from "../Common";

export default function CallButton({ name, phone }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="phone-outline"
      tone="link"
      label={t("contact.callName", { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
