import { unique } from "@tendbook/domain/utils/lists.js";
import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { getI18n, useTranslation } from "react-i18next";
import { useLook } from "../../context/LookContext";
import SelectField from "./SelectField";

// Hermes has no `Intl.DisplayNames`, so the locales hold the countries' names from Unicode's CLDR.

/** The device's region, or "" if that is no country, such as "419" for Latin America. */
export const getLocalCountry = () => {
  const { regionCode } = getLocales()[0];
  return getI18n().exists(`countries.${regionCode}`) ? regionCode : "";
};

const listOptions = (names) => {
  const codes = Object.keys(names).sort((a, b) => names[a].localeCompare(names[b]));
  return unique([getLocalCountry(), ...codes].filter(Boolean)).map((value) => ({
    value,
    label: names[value],
  }));
};

export default function CountryField({ hint }) {
  const { t, i18n } = useTranslation();
  const { language } = useLook();
  const options = useMemo(
    () => listOptions(i18n.getResource(language, "translation", "countries")),
    [i18n, language],
  );
  return <SelectField name="country" label={t("billing.country")} hint={hint} options={options} />;
}
