import { SIGNING_LINK_DAYS } from "@tendbook/domain/features/business/signingLinks.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Please sign the service report from {{firm}}",
    intro:
      "Hello {{customer}}. {{firm}} has finished the work of {{date}}. Please read the report, and sign it if you accept the work and the charges.",
    total: "Total: {{total}}",
    help: "You need no account or app. The link works for {{days}} days, and is for you only.",
    open: "Read and sign",
  },
  ar: {
    subject: "يُرجى توقيع تقرير الخدمة من {{firm}}",
    intro:
      "مرحبًا {{customer}}. أنهت {{firm}} العمل بتاريخ {{date}}. يُرجى قراءة التقرير وتوقيعه إن كنت توافق على العمل والتكاليف.",
    total: "الإجمالي: {{total}}",
    help: "لا تحتاج إلى حساب أو تطبيق. يعمل الرابط مدة {{days}} يومًا، وهو لك وحدك.",
    open: "اقرأ ووقّع",
  },
});

export const renderSigningMail = (sheet, { url, language }) => {
  const { firm, customer, date, totals, currency } = sheet;
  const t = wording(language, firm.country);
  const format = formatForCountry(language, firm.country);
  return mailLayout({
    language,
    firm,
    subject: t("subject", { firm: firm.name }),
    paragraphs: [
      t("intro", { customer: customer.name, firm: firm.name, date: format.date(date) }),
      t("total", { total: format.money(totals.total, currency) }),
      t("help", { days: SIGNING_LINK_DAYS }),
    ],
    action: { label: t("open"), url },
  });
};
