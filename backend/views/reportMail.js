import { compareWork, hasChanges } from "@tendbook/domain/features/business/workSnapshot.js";
import { describeReplacement } from "@tendbook/domain/features/reports/templates/index.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { describeAmountDue } from "./amountDue.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    report: "Service report from {{firm}}",
    invoice: "Service report and invoice {{number}} from {{firm}}",
    attached: "Hello {{customer}}. The report of the visit on {{date}} is attached.",
    changed: "Part of it was changed after it was signed. The report marks each change.",
    keep: "To keep it with your home's own records, sign in to Tendbook with {{- email}}. It will be waiting there. {{firm}} sees nothing of your home.",
    open: "Keep this record",
    voidSubject: "Invoice {{number}} from {{firm}} is void",
    voided:
      "Hello {{customer}}. {{firm}} has cancelled invoice {{number}} of {{date}}, for {{total}}. It is void: do not pay it.",
    voidHelp:
      "If it is replaced, the new invoice has a new number. If you have already paid, contact {{firm}}.",
  },
  ar: {
    report: "تقرير خدمة من {{firm}}",
    invoice: "تقرير خدمة وفاتورة {{number}} من {{firm}}",
    attached: "مرحبًا {{customer}}. مرفق تقرير الزيارة بتاريخ {{date}}.",
    changed: "تغيّر جزء منه بعد توقيعه، ويشير التقرير إلى كل تغيير.",
    keep: "لحفظه مع سجلات منزلك، سجّل الدخول إلى Tendbook بالعنوان {{- email}} وستجده بانتظارك. لا ترى {{firm}} شيئًا من منزلك.",
    open: "احفظ هذا السجل",
    voidSubject: "الفاتورة {{number}} من {{firm}} ملغاة",
    voided:
      "مرحبًا {{customer}}. ألغت {{firm}} الفاتورة {{number}} الصادرة في {{date}} بمبلغ {{total}}. لا تسددها.",
    voidHelp: "إن صدرت فاتورة بديلة فستحمل رقمًا جديدًا. وإن كنت قد سددتها فتواصل مع {{firm}}.",
  },
});

export const reportMail = ({ sheet, pdf, bytes, email, language, url }) => {
  const t = wording(language, sheet.firm.country);
  const format = formatForCountry(language, sheet.firm.country);
  const { number, firm, customer, date } = sheet;
  return mailLayout({
    language,
    subject: t(number ? "invoice" : "report", { number, firm: firm.name }),
    paragraphs: [
      t("attached", { customer: customer.name, date: format.date(date) }),
      hasChanges(compareWork(sheet.signature.work, sheet)) && t("changed"),
      describeAmountDue(sheet, language),
      describeReplacement(sheet, language),
      number && firm.invoiceTerms,
      t("keep", { email, firm: firm.name }),
    ].filter(Boolean),
    action: { label: t("open"), url },
    firm: sheet.firm,
    pdf: { name: pdf.name, bytes },
  });
};

export const renderVoidNotice = ({ sheet, pdf, language }) => {
  const t = wording(language, sheet.firm.country);
  const format = formatForCountry(language, sheet.firm.country);
  const values = {
    customer: sheet.customer.name,
    firm: sheet.firm.name,
    number: sheet.number,
    date: format.date(sheet.issueDate),
    total: format.money(sheet.totals.total, sheet.currency),
  };
  return mailLayout({
    language,
    subject: t("voidSubject", values),
    paragraphs: [t("voided", values), t("voidHelp", values)],
    firm: sheet.firm,
    pdf,
  });
};
