import { ENTITIES } from "../../schema/registry.js";
import { createWording } from "../../templates/wording.js";
import { mergePrecision } from "../../utils/precision.js";

const wording = createWording({
  en: {
    heading: "Merged with “{{- name}}”",
    brand: "Brand",
    model: "Model",
    serial: "Serial number",
    room: "Room",
    purchaseDate: "Purchase date",
    installDate: "Install date",
    manufactureDate: "Manufacture date",
    price: "Price",
  },
  ar: {
    heading: "دُمج مع «{{- name}}»",
    brand: "العلامة التجارية",
    model: "الطراز",
    serial: "الرقم التسلسلي",
    room: "الغرفة",
    purchaseDate: "تاريخ الشراء",
    installDate: "تاريخ التركيب",
    manufactureDate: "تاريخ الصنع",
    price: "السعر",
  },
});

// The kept item's unit and sharing stand, since they decide who sees it.
const FACT_FIELDS = Object.keys(
  ENTITIES.items.inputSchema.omit({
    name: true,
    notes: true,
    category: true,
    type: true,
    unitId: true,
    sharedWithTenant: true,
    precision: true,
  }).shape,
);

const NOTED_FIELDS = FACT_FIELDS.filter((field) => !ENTITIES.items.fileFields.includes(field));

const formatFact = (item, field) =>
  field === "price" ? `${item.price} ${item.currency}` : item[field];

const mergeKind = (item, { category, type }) => {
  const isLessSpecific = !item.type && ["other", category].includes(item.category);
  return isLessSpecific ? { category, type } : {};
};

const fillBlankFacts = (item, duplicate) => {
  const fields = FACT_FIELDS.filter((field) => !item[field] && duplicate[field]);
  if (fields.includes("price")) fields.push("currency");
  return {
    ...Object.fromEntries(fields.map((field) => [field, duplicate[field]])),
    precision: mergePrecision(item, duplicate, fields),
  };
};

const mergeNotes = (item, duplicate, t) => {
  const differs = (field) =>
    item[field] && duplicate[field] && formatFact(item, field) !== formatFact(duplicate, field);
  const lines = NOTED_FIELDS.filter(differs).map(
    (field) => `${t(field)}: ${formatFact(duplicate, field)}`,
  );
  if (duplicate.notes && duplicate.notes !== item.notes) lines.push(duplicate.notes);
  if (!lines.length && duplicate.name === item.name) return item.notes;
  const addition = [t("heading", { name: duplicate.name }), ...lines].join("\n");
  return item.notes ? `${item.notes}\n\n${addition}` : addition;
};

/** Returns the values that `item` takes from `duplicate`. Those that conflict go into its notes. */
export const getMergedValues = (item, duplicate, language) => ({
  ...mergeKind(item, duplicate),
  ...fillBlankFacts(item, duplicate),
  notes: mergeNotes(item, duplicate, wording(language)),
});
