import { calculateBalance } from "@tendbook/domain/features/billing/balance.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { describeAmountDue } from "./amountDue.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Reminder: invoice {{number}} from {{firm}}",
    owed: "Hello {{customer}}. Our records show that {{balance}} is still to be paid on invoice {{number}} of {{date}}. The invoice is attached.",
    thanks: "If you have just paid, thank you, and please ignore this reminder.",
  },
  ar: {
    subject: "تذكير: الفاتورة {{number}} من {{firm}}",
    owed: "مرحبًا {{customer}}. تُظهر سجلاتنا أن مبلغ {{balance}} لم يُسدَّد بعد من الفاتورة {{number}} الصادرة في {{date}}. الفاتورة مرفقة.",
    thanks: "إن كنت قد سددته للتو فشكرًا لك، وتجاهل هذا التذكير.",
  },
});

export const renderPaymentReminder = ({ sheet, pdf, language }) => {
  const { firm, customer, number, issueDate, totals, paidAmount, currency } = sheet;
  const t = wording(language, firm.country);
  const format = formatForCountry(language, firm.country);
  const values = {
    customer: customer.name,
    firm: firm.name,
    number,
    date: format.date(issueDate),
    balance: format.money(calculateBalance(totals.total, paidAmount), currency),
  };
  const paragraphs = [
    t("owed", values),
    describeAmountDue(sheet, language),
    firm.invoiceTerms,
    t("thanks"),
  ].filter(Boolean);
  return mailLayout({
    language,
    subject: t("subject", values),
    paragraphs,
    firm,
    pdf,
  });
};
