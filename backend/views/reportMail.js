import { describeReplacement } from "@tendbook/domain/features/reports/templates/index.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    report: "Service report from {{firm}}",
    invoice: "Service report and invoice {{number}} from {{firm}}",
    attached: "Hello {{customer}}. The report of the visit on {{date}} is attached.",
    total: "Total: {{total}}",
    keep: "To keep it with your home's own records, sign in to Tendbook with {{email}}. It will be waiting there. {{firm}} sees nothing of your home.",
    open: "Keep this record",
  },
  ar: {
    report: "تقرير خدمة من {{firm}}",
    invoice: "تقرير خدمة وفاتورة {{number}} من {{firm}}",
    attached: "مرحبًا {{customer}}. مرفق تقرير الزيارة بتاريخ {{date}}.",
    total: "الإجمالي: {{total}}",
    keep: "لحفظه مع سجلات منزلك، سجّل الدخول إلى Tendbook بالعنوان {{email}} وستجده بانتظارك. لا ترى {{firm}} شيئًا من منزلك.",
    open: "احفظ هذا السجل",
  },
});

export const reportMail = ({ sheet, email, language, url }) => {
  const t = wording(language);
  const format = formatFor(language);
  const { number, firm, customer, date, totals, currency } = sheet;
  return mailLayout({
    language,
    subject: t(number ? "invoice" : "report", { number, firm: firm.name }),
    paragraphs: [
      t("attached", { customer: customer.name, date: format.date(date) }),
      t("total", { total: format.money(totals.total, currency) }),
      describeReplacement(sheet, language),
      number && firm.invoiceTerms,
      t("keep", { email, firm: firm.name }),
    ].filter(Boolean),
    action: { label: t("open"), url },
  });
};
