import {
  createPress,
  renderReportSections,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { getPictureUrl, renderMessagePage } from "./linkPages.js";
import { renderSigningPage } from "./signingPage.js";

const wording = createWording({
  en: {
    title: "Service report",
    intro: "{{firm}} asks you to read this report, and to sign at its end.",
    statement: "I accept this work, and the charges of {{total}}.",
    signed: { title: "Thank you for signing", text: "{{firm}} has your signature." },
    sent: {
      title: "Thank you for signing",
      text: "{{firm}} has your signature. The report and invoice follow by e-mail.",
    },
    signedElsewhere: { title: "This report is already signed", text: "There is nothing to do." },
    cancelled: { title: "This job was cancelled", text: "There is nothing to sign." },
    outdated: {
      title: "The charges have changed",
      text: "This link can no longer be signed. Ask {{firm}} for a new one.",
    },
  },
  ar: {
    title: "تقرير خدمة",
    intro: "تطلب منك {{firm}} قراءة هذا التقرير والتوقيع في آخره.",
    statement: "أوافق على هذا العمل وعلى تكاليفه البالغة {{total}}.",
    signed: { title: "شكرًا لك. تم التوقيع", text: "وصل توقيعك إلى {{firm}}." },
    sent: {
      title: "شكرًا لك. تم التوقيع",
      text: "وصل توقيعك إلى {{firm}}. يصلك التقرير والفاتورة بالبريد الإلكتروني.",
    },
    signedElsewhere: { title: "هذا التقرير موقَّع من قبل", text: "لا يلزمك فعل شيء." },
    cancelled: { title: "أُلغي هذا العمل", text: "لا يوجد ما توقّعه." },
    outdated: {
      title: "تغيّرت التكاليف",
      text: "لم يعد التوقيع بهذا الرابط ممكنًا. اطلب رابطًا جديدًا من {{firm}}.",
    },
  },
});

const RESULTS_BY_OBSTACLE = {
  job_signed: "signedElsewhere",
  job_invoiced: "signedElsewhere",
  job_cancelled: "cancelled",
  link_outdated: "outdated",
};

export const renderJobSigningPage = ({ job, sheet, workDigest, firm }, page) => {
  const { language } = page;
  const t = wording(language, firm.country);
  const pictures = Object.fromEntries(
    reportPictureKeys(sheet).map((key) => [key, getPictureUrl(page, key)]),
  );
  const press = createPress(sheet, { language, pictures });
  return renderSigningPage(page, {
    title: t("title"),
    intro: t("intro", { firm: firm.name }),
    content: renderReportSections(sheet, press),
    signerName: sheet.customer.name,
    statement: t("statement", { total: press.format.money(sheet.totals.total, sheet.currency) }),
    fields: { contentDigest: job.contentDigest, workDigest },
  });
};

export const renderJobSigningResult = ({ link, firm, email }, page) => {
  const t = wording(page.language, firm.country);
  const result =
    RESULTS_BY_OBSTACLE[page.obstacle] ?? (link.params.sendsInvoice && email ? "sent" : "signed");
  const text = t(`${result}.text`, { firm: firm.name });
  return renderMessagePage(page, { title: t(`${result}.title`), text });
};
