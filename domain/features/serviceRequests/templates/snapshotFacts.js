import { formatFor } from "../../../templates/format.js";
import { createWording } from "../../../templates/wording.js";
import { labelFacts, warrantyFact } from "../../equipment/templates/itemFacts.js";
import { formatUnit } from "../../rentals/formatUnit.js";

const wording = createWording({
  en: {
    preferredTimes: "Times that suit",
    senderName: "From",
    senderEmail: "E-mail address",
    senderPhone: "Phone",
    address: "Address",
    unitLabel: "Unit",
    equipment: "Equipment",
  },
  ar: {
    preferredTimes: "الأوقات المناسبة",
    senderName: "من",
    senderEmail: "البريد الإلكتروني",
    senderPhone: "الهاتف",
    address: "العنوان",
    unitLabel: "الوحدة",
    equipment: "الجهاز",
  },
});

const listEquipmentFacts = (equipment, language) => [
  { label: wording(language)("equipment"), value: equipment.name },
  ...labelFacts(equipment, language),
  ...equipment.warranties.map((one) => warrantyFact({ ...one, status: "active" }, language)),
];

/**
 * Returns a request's snapshot as lists of facts. The sender's preview, the firm's job and the
 * contractor's page all show these, so that they cannot differ.
 */
export const listSnapshotFacts = (snapshot, language) => {
  const { equipment, unitLabel } = snapshot;
  const t = wording(language);
  const toFact = (field, options) => ({ label: t(field), value: snapshot[field], ...options });
  return {
    contact: [
      toFact("preferredTimes"),
      toFact("senderName", snapshot.senderName === snapshot.senderEmail && { value: null }),
      toFact("senderEmail", { code: true }),
      toFact("senderPhone", { code: true }),
      toFact("address"),
      toFact("unitLabel", { value: unitLabel && formatUnit(unitLabel, language) }),
    ].filter(({ value }) => value),
    equipment: equipment ? listEquipmentFacts(equipment, language) : [],
    history: (equipment?.history ?? []).map((entry) => ({
      label: formatFor(language).dateOf(entry, "date"),
      value: entry.summary,
    })),
  };
};
