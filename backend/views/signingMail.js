import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { describeAmountDue } from "./amountDue.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Please sign the service report from {{firm}}",
    intro:
      "Hello {{customer}}. {{firm}} has finished the work of {{date}}. Please read the report, and sign it if you accept the work and the charges.",
    help: "You need no account or app. The link expires on {{date}}, and is for you only.",
    open: "Read and sign",
  },
  ar: {
    subject: "يُرجى توقيع تقرير الخدمة من {{firm}}",
    intro:
      "مرحبًا {{customer}}. أنهت {{firm}} العمل بتاريخ {{date}}. يُرجى قراءة التقرير وتوقيعه إن كنت توافق على العمل والتكاليف.",
    help: "لا تحتاج إلى حساب أو تطبيق. تنتهي صلاحية الرابط في {{date}}، وهو لك وحدك.",
    open: "اقرأ ووقّع",
  },
});

export const renderSigningMail = (sheet, { url, expiryDate, language }) => {
  const { firm, customer, date } = sheet;
  const t = wording(language, firm.country);
  const format = formatForCountry(language, firm.country);
  return mailLayout({
    language,
    firm,
    subject: t("subject", { firm: firm.name }),
    paragraphs: [
      t("intro", { customer: customer.name, firm: firm.name, date: format.date(date) }),
      describeAmountDue(sheet, language),
      t("help", { date: format.date(expiryDate) }),
    ],
    action: { label: t("open"), url },
  });
};
