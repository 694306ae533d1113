import { createWording } from "../../templates/wording.js";
import arabicNames from "../equipment/catalog/names/ar.js";
import englishNames from "../equipment/catalog/names/en.js";

/** The words that replace a typed text which an outsider may not read. */
export const getFactWording = createWording({
  en: {
    types: englishNames.types,
    unnamed: { ...englishNames.categories, other: "Equipment" },
    detailKinds: { supply: "Supply", detail: "Detail" },
    documentTypes: {
      manual: "Manual",
      receipt: "Receipt",
      warranty: "Warranty",
      photo: "Photo",
      report: "Report",
      contract: "Contract",
      other: "Document",
    },
    serviceKinds: { maintenance: "Maintenance", repair: "Repair" },
  },
  ar: {
    types: arabicNames.types,
    unnamed: { ...arabicNames.categories, other: "جهاز" },
    detailKinds: { supply: "مستلزم", detail: "تفصيل" },
    documentTypes: {
      manual: "دليل",
      receipt: "إيصال",
      warranty: "ضمان",
      photo: "صورة",
      report: "تقرير",
      contract: "عقد",
      other: "مستند",
    },
    serviceKinds: { maintenance: "صيانة", repair: "إصلاح" },
  },
});
