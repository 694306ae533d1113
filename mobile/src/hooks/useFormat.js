import { splitCode } from "@tendbook/domain/errors/messages.js";
import { joinWithDots } from "@tendbook/domain/templates/bidi.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { fromLocalDate } from "@tendbook/domain/utils/dates.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useMemo } from "react";
import { getI18n, useTranslation } from "react-i18next";
import { useLook } from "../context/LookContext";

const KILOBYTE = 1024;

const timeFormats = new Map();

/** Creating an `Intl.DateTimeFormat` is slow. It fixes the time zone, so the key has the offset. */
const getTimeFormat = (locale) =>
  entryOf(
    timeFormats,
    `${locale} ${new Date().getTimezoneOffset()}`,
    () => new Intl.DateTimeFormat(locale, { hour: "numeric", minute: "2-digit" }),
  );

const createFormat = (locale, t) => {
  const format = formatFor(locale);
  const errorCode = (code) => {
    const { key, limit } = splitCode(code);
    return t([`errors.${key}`, "errors.unexpected"], { limit });
  };
  return {
    ...format,
    /** The local date of an ISO instant. */
    day: (instant) => format.date(fromLocalDate(new Date(instant))),
    time: (instant) => getTimeFormat(locale).format(new Date(instant)),
    size: (bytes) =>
      bytes < KILOBYTE ** 2
        ? t("common.kilobytes", { size: format.number(Math.ceil(bytes / KILOBYTE)) })
        : t("common.megabytes", { size: format.number((bytes / KILOBYTE ** 2).toFixed(1)) }),
    errorCode,
    /** A sentence for anything that was thrown. */
    error: (error) => errorCode(String(error.reason ?? error.code)),
  };
};

/** Dates, numbers, money and errors in the user's language. */
export const useFormat = () => {
  const { t } = useTranslation();
  const { locale } = useLook();
  return useMemo(() => createFormat(locale, t), [locale, t]);
};

/** Joins the non-empty `parts`, as in "Carrier · Basement". */
export const joinDetails = (...parts) => joinWithDots(parts, getI18n().language);
