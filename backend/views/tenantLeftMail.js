import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "{{name}} has left {{scopeName}}",
    ended: "The tenancy has ended. You can still hold its check-out on your device.",
    continues: "The tenancy continues for its other tenants.",
    mistake: "If this was a mistake, invite them again from the unit.",
    open: "Open the unit",
  },
  ar: {
    subject: "غادر {{name}} {{scopeName}}",
    ended: "انتهى الإيجار. ما زال بإمكانك إجراء معاينة التسليم على جهازك.",
    continues: "يستمر الإيجار لبقية المستأجرين.",
    mistake: "إن حدث هذا خطأً فادعُه من جديد من صفحة الوحدة.",
    open: "افتح الوحدة",
  },
});

export const renderTenantLeftMail = ({ membership, tenancy, language, url }) => {
  const t = wording(language);
  const { displayName, inviteEmail, scopeName } = membership;
  return mailLayout({
    language,
    subject: t("subject", { name: displayName ?? inviteEmail, scopeName }),
    paragraphs: [t(tenancy.endDate ? "ended" : "continues"), t("mistake")],
    action: { label: t("open"), url },
  });
};
