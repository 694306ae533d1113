import { LANGUAGES } from "@tendbook/domain/features/accounts/signIn.js";
import { useTranslation } from "react-i18next";
import { useLook } from "../../context/LookContext";
import { Chips } from "../Common";

export default function LanguageChoice() {
  const { t } = useTranslation();
  const { language, change } = useLook();
  const options = LANGUAGES.map((value) => ({
    value,
    // A firm's spelling namespace exists only in English.
    label: t("settings.ownName", { lng: value, ns: "translation" }),
  }));
  return (
    <Chips
      label={t("settings.language")}
      options={options}
      value={language}
      onChange={(value) => change({ language: value })}
    />
  );
}
