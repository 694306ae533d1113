import { LANGUAGES } from "@tendbook/domain/records/signIn.js";
import { useTranslation } from "react-i18next";
import { Chips } from "../../components/Common";
import { useLook } from "../../context/LookContext";

export default function LanguageChoice() {
  const { t } = useTranslation();
  const { language, change } = useLook();
  const options = LANGUAGES.map((value) => ({
    value,
    label: t("settings.ownName", { lng: value }),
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
