import { unitName } from "@tendbook/domain/features/rentals/units.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    check_in: "Signed check-in for {{place}}",
    check_out: "Signed check-out for {{place}}",
    locked:
      "Both parties have signed, so it can no longer be changed. It stays in your Records, also after the tenancy ends.",
    attached: "Your copy is attached.",
    tooLarge: "The PDF has too many photos to attach. Open the inspection to download it.",
    open: "Open the inspection",
  },
  ar: {
    check_in: "معاينة الاستلام الموقّعة: {{place}}",
    check_out: "معاينة التسليم الموقّعة: {{place}}",
    locked: "وقّع الطرفان، فلا يمكن تغييرها بعد الآن. تبقى في سجلاتك حتى بعد انتهاء الإيجار.",
    attached: "نسختك مرفقة بهذه الرسالة.",
    tooLarge: "في الملف صور أكثر من أن يُرفق. افتح المعاينة لتنزيله.",
    open: "افتح المعاينة",
  },
});

export const inspectionMail = ({ inspection, language, url, attached }) => {
  const t = wording(language);
  const { kind, buildingName, unitLabel } = inspection;
  return mailLayout({
    language,
    subject: t(kind, { place: unitName(buildingName, unitLabel) }),
    paragraphs: [t("locked"), t(attached ? "attached" : "tooLarge")],
    action: { label: t("open"), url },
  });
};
