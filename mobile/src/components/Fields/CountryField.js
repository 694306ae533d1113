import { unique } from "@tendbook/domain/utils/lists.js";
import countryToCurrency from "country-to-currency";
import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useLook } from "../../context/LookContext";
import SelectField from "./SelectField";

const FLAG_OFFSET = "🇦".codePointAt(0) - "A".codePointAt(0);

/** The device's region, or "" if that is no country, such as "419" for Latin America. */
export const getLocalCountry = () => {
  const { regionCode } = getLocales()[0];
  return regionCode in countryToCurrency ? regionCode : "";
};

const getFlag = (code) =>
  String.fromCodePoint(...[...code].map((letter) => letter.codePointAt(0) + FLAG_OFFSET));

const listOptions = (locale) => {
  // Hermes has no names for countries, so a phone shows a flag and the code.
  const names = Intl.DisplayNames && new Intl.DisplayNames(locale, { type: "region" });
  const getLabel = (code) => (names ? names.of(code) : `${getFlag(code)} ${code}`);
  const codes = Object.keys(countryToCurrency).sort((a, b) =>
    getLabel(a).localeCompare(getLabel(b)),
  );
  return unique([getLocalCountry(), ...codes].filter(Boolean)).map((value) => ({
    value,
    label: getLabel(value),
  }));
};

export default function CountryField({ hint }) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const options = useMemo(() => listOptions(locale), [locale]);
  return <SelectField name="country" label={t("billing.country")} hint={hint} options={options} />;
}
