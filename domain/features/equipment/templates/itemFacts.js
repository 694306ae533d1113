import { formatFor } from "../../../templates/format.js";
import { createWording } from "../../../templates/wording.js";
import { describeOrigin } from "../../maintenance/origin.js";
import { formatUnit } from "../../rentals/formatUnit.js";

const wording = createWording({
  en: {
    brand: "Brand",
    model: "Model",
    serial: "Serial number",
    age: "Age",
    unknown: "Unknown",
    new: "New",
    about: "About {{age}}",
    years_one: "{{count}} year",
    years_other: "{{count}} years",
    months_one: "{{count}} month",
    months_other: "{{count}} months",
    installDate: "Installed",
    purchaseDate: "Purchased",
    retiredDate: "Retired",
    lastService: "Last service",
    lastRepair: "Last repair",
    sameVisit: "Same as the last service",
    noneRecorded: "None recorded",
    warranty: "Warranty",
    workWarranty: "Warranty on work",
    noneOpen: "None open",
    lifetime: "Lifetime",
    upcoming: "Starts {{date}}",
    active: "Until {{date}}",
    expiring: "Expiring {{date}}",
    expired: "Ended {{date}}",
  },
  ar: {
    brand: "العلامة التجارية",
    model: "الطراز",
    serial: "الرقم التسلسلي",
    age: "العمر",
    unknown: "غير معروف",
    new: "جديد",
    about: "نحو {{age}}",
    years_one: "سنة واحدة",
    years_two: "سنتان",
    years_few: "{{count}} سنوات",
    years_many: "{{count}} سنة",
    years_other: "{{count}} سنة",
    months_one: "شهر واحد",
    months_two: "شهران",
    months_few: "{{count}} أشهر",
    months_many: "{{count}} شهرًا",
    installDate: "تاريخ التركيب",
    purchaseDate: "تاريخ الشراء",
    retiredDate: "تاريخ الخروج من الخدمة",
    lastService: "آخر خدمة",
    lastRepair: "آخر إصلاح",
    sameVisit: "هو نفسه آخر خدمة",
    noneRecorded: "لا شيء مسجّل",
    warranty: "الضمان",
    workWarranty: "ضمان العمل",
    noneOpen: "لا ضمان ساريًا",
    lifetime: "مدى الحياة",
    upcoming: "يبدأ في {{date}}",
    active: "حتى {{date}}",
    expiring: "ينتهي قريبًا في {{date}}",
    expired: "انتهى في {{date}}",
  },
});

const describeAge = (t, { years, months, estimated }) => {
  if (!years && !months) return t("new");
  const age = years ? t("years", { count: years }) : t("months", { count: months });
  return estimated ? t("about", { age }) : age;
};

// A fact is `{ label, value, detail, source, code }`. A `code` reads left to right in any language.

/** What an item is and how old, from those of these fields that it has. */
export const labelFacts = (item, language) => {
  const t = wording(language);
  const dated = (field) => ({
    label: t(field),
    value: item[field] && formatFor(language).dateOf(item, field),
  });
  return [
    { label: t("brand"), value: item.brand },
    { label: t("age"), value: item.age ? describeAge(t, item.age) : t("unknown") },
    { label: t("model"), value: item.model, code: true },
    { label: t("serial"), value: item.serial, code: true },
    ...["installDate", "purchaseDate", "retiredDate"].map(dated),
  ].filter(({ value }) => value);
};

export const warrantyFact = (warranty, language) => {
  const { provider, coversWork, lifetime, status } = warranty;
  const t = wording(language);
  const field = status === "upcoming" ? "startDate" : !lifetime && "endDate";
  const value = field
    ? t(status, { date: formatFor(language).dateOf(warranty, field) })
    : t("lifetime");
  return { label: t(coversWork ? "workWarranty" : "warranty"), value, detail: provider };
};

/** What was last done to a shared item, and what still covers it. */
export const careFacts = ({ lastService, lastRepair, warranties }, language) => {
  const t = wording(language);
  const describe = (entry) =>
    entry
      ? {
          value: formatFor(language).dateOf(entry, "date"),
          detail: entry.summary,
          source: describeOrigin(entry, language),
        }
      : { value: t("noneRecorded") };
  const repair = lastService?.kind === "repair" ? { value: t("sameVisit") } : describe(lastRepair);
  const cover = warranties.map((warranty) => warrantyFact(warranty, language));
  return [
    { label: t("lastService"), ...describe(lastService) },
    { label: t("lastRepair"), ...repair },
    ...(cover.length ? cover : [{ label: t("warranty"), value: t("noneOpen") }]),
  ];
};

/** Returns a shared item's unit and room, which tell two items of one model apart. */
export const describePlace = ({ unit, room }, language) =>
  [unit && formatUnit(unit, language), room].filter(Boolean).join(" · ");
