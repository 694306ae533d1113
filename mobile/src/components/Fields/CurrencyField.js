import { unique } from "@tendbook/domain/utils/lists.js";
import { DEFAULT_CURRENCY } from "@tendbook/domain/utils/money.js";
import countryToCurrency from "country-to-currency";
import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLook } from "../../context/LookContext";
import SelectField from "./SelectField";

export const localCurrency = () =>
  countryToCurrency[getLocales()[0].regionCode] ?? DEFAULT_CURRENCY;

const optionsFor = (locale, current) => {
  // Hermes has no names for currencies, so a phone shows the codes alone.
  const names = Intl.DisplayNames && new Intl.DisplayNames(locale, { type: "currency" });
  const codes = unique([
    current,
    localCurrency(),
    "USD",
    "EUR",
    "GBP",
    ...Object.values(countryToCurrency).sort(),
  ]);
  return codes.map((code) => ({
    value: code,
    label: names ? `${code} · ${names.of(code)}` : code,
  }));
};

export default function CurrencyField({ hint }) {
  const { t } = useTranslation();
  const { locale } = useLook();
  const current = useWatch({ name: "currency" });
  const options = useMemo(() => optionsFor(locale, current), [locale, current]);
  return <SelectField name="currency" label={t("common.currency")} hint={hint} options={options} />;
}
