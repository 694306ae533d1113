import { useTranslation } from "react-i18next";
import Text from "../Common/Text";
import TextField from "./TextField";

/** The form field `code`, for the one-time code that was sent to `email`. */
export default function CodeField({ email }) {
  const { t } = useTranslation();
  return (
    <>
      <Text tone="muted">{t("signIn.sentTo", { email })}</Text>
      <TextField
        name="code"
        kind="integer"
        autoComplete="one-time-code"
        autoFocus
        label={t("signIn.code")}
      />
    </>
  );
}
