import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Quote {{number}} from {{firm}}",
    intro: "Hello {{customer}}. Your quote from {{firm}} is attached.",
    replaces: "It replaces any earlier quote for this work.",
    total: "Total: {{total}}",
    help: "It is valid until {{date}}. You can approve or decline it with no account or app.",
    open: "Read and answer",
  },
  ar: {
    subject: "عرض السعر {{number}} من {{firm}}",
    intro: "مرحبًا {{customer}}. مرفق عرض السعر من {{firm}}.",
    replaces: "يحل محل أي عرض سابق لهذا العمل.",
    total: "الإجمالي: {{total}}",
    help: "العرض صالح حتى {{date}}. يمكنك قبوله أو رفضه دون حساب أو تطبيق.",
    open: "اقرأ وأجب",
  },
});

export const renderQuoteMail = (quote, { pdf, url, language }) => {
  const { number, revision, validUntil, content } = quote;
  const { firm, customer, problem, totals, currency } = content;
  const t = wording(language, firm.country);
  const format = formatForCountry(language, firm.country);
  return mailLayout({
    language,
    subject: t("subject", { number, firm: firm.name }),
    paragraphs: [
      t("intro", { customer: customer.name, firm: firm.name }),
      revision > 1 && t("replaces"),
      problem,
      t("total", { total: format.money(totals.total, currency) }),
      t("help", { date: format.date(validUntil) }),
    ].filter(Boolean),
    action: { label: t("open"), url },
    firm,
    pdf,
  });
};
