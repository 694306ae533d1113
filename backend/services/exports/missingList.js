import { createWording } from "@tendbook/domain/templates/wording.js";

const getWording = createWording({
  en: {
    name: "MISSING FROM THIS EXPORT.txt",
    intro:
      "All your records are in this export, but these files could not be added. Export again to get them.",
  },
  ar: {
    name: "ملفات ناقصة من هذا التصدير.txt",
    intro:
      "كل سجلاتك في ملف التصدير هذا، لكن تعذّرت إضافة الملفات التالية. أعد التصدير للحصول عليها.",
  },
});

/** Returns the `name` and `text` of the note that tells a person which `paths` their export lacks. */
export const renderMissingList = (paths, language) => {
  const t = getWording(language);
  return { name: t("name"), text: [t("intro"), "", ...paths, ""].join("\r\n") };
};
