import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Your tenancy at {{scopeName}} has ended",
    lost: "The records that your landlord shared are no longer in your Tendbook.",
    kept: "You keep your own items, and your signed inspections stay in Records.",
    open: "Open Tendbook",
  },
  ar: {
    subject: "انتهى إيجارك في {{scopeName}}",
    lost: "لم تعد السجلات التي شاركها المؤجر تظهر لك في Tendbook.",
    kept: "تحتفظ بمعداتك الخاصة، وتبقى معايناتك الموقّعة في السجلات.",
    open: "افتح Tendbook",
  },
});

export const renderTenancyEndMail = ({ scopeName, language, url }) => {
  const t = wording(language);
  return mailLayout({
    language,
    subject: t("subject", { scopeName }),
    paragraphs: [t("lost"), t("kept")],
    action: { label: t("open"), url },
  });
};
