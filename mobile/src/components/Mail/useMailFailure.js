import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";

/** Returns why the last attempt to send `mail` failed, in the user's language, or null. */
export const useMailFailure = (mail) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!mail?.failure) return null;
  const cause = format.errorCode(mail.failure);
  return mail.reason ? t("mail.causeAndReason", { cause, reason: mail.reason }) : cause;
};
