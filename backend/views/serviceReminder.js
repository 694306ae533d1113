// The mail that reminds a firm's customer of their services, and the pages of its two links.
import { joinWithDots } from "@tendbook/domain/templates/bidi.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderMessagePage } from "./linkPages.js";
import { buildUnsubscribeHeaders, mailLayout } from "./mailLayout.js";

const MAX_MAILED_SERVICES = 30;

const wording = createWording({
  en: {
    subject: "Service reminder from {{firm}}",
    hello: "Hello {{customer}}. It is time to book:",
    due: "Due {{date}}",
    more: "And {{number}} more.",
    request: "Request a visit",
    requestHelp: "{{firm}} will contact you to agree on a time.",
    requested: "Your request is sent",
    settled: "Nothing needs booking",
    settledHelp: "This service is already booked, or is no longer due.",
    unsubscribeLink: "Unsubscribe from these reminders",
    unsubscribeQuestion: "Stop service reminders from {{firm}}?",
    unsubscribeHelp: "You will still get e-mails about your own visits, reports and invoices.",
    unsubscribe: "Unsubscribe",
    unsubscribed: "You are unsubscribed",
  },
  ar: {
    subject: "تذكير بالصيانة من {{firm}}",
    hello: "مرحبًا {{customer}}. حان وقت حجز:",
    due: "الموعد {{date}}",
    more: "و{{number}} غيرها.",
    request: "اطلب زيارة",
    requestHelp: "ستتواصل معك {{firm}} للاتفاق على موعد.",
    requested: "أُرسل طلبك",
    settled: "لا شيء يحتاج إلى حجز",
    settledHelp: "هذه الصيانة محجوزة بالفعل، أو لم تعد مستحقة.",
    unsubscribeLink: "إلغاء الاشتراك في هذه التذكيرات",
    unsubscribeQuestion: "إيقاف تذكيرات الصيانة من {{firm}}؟",
    unsubscribeHelp: "ستظل تصلك رسائل زياراتك وتقاريرك وفواتيرك.",
    unsubscribe: "إلغاء الاشتراك",
    unsubscribed: "تم إلغاء اشتراكك",
  },
});

const describeServices = ({ firm, services }, language) => {
  const t = wording(language, firm.country);
  const format = formatForCountry(language, firm.country);
  return services.map(({ task, item, site }) => ({
    title: task.title,
    body: joinWithDots(
      [item.name, site.address ?? site.name, t("due", { date: format.date(task.nextDueDate) })],
      language,
    ),
  }));
};

export const renderReminderMail = (subject, { url, unsubscribeUrl, language }) => {
  const { firm, customer, services } = subject;
  const t = wording(language, firm.country);
  const hiddenCount = services.length - MAX_MAILED_SERVICES;
  const message = mailLayout({
    language,
    firm,
    subject: t("subject", { firm: firm.name }),
    paragraphs: [
      t("hello", { customer: customer.name }),
      ...describeServices(subject, language).slice(0, MAX_MAILED_SERVICES),
      ...(hiddenCount > 0 ? [t("more", { number: hiddenCount })] : []),
    ],
    action: { label: t("request"), url },
    footer: { label: t("unsubscribeLink"), url: unsubscribeUrl },
  });
  return { ...message, headers: buildUnsubscribeHeaders(unsubscribeUrl) };
};

export const renderRequestPage = (subject, page) => {
  const t = wording(page.language, subject.firm.country);
  return renderMessagePage(page, {
    title: t("request"),
    text: t("requestHelp", { firm: subject.firm.name }),
    content: describeServices(subject, page.language).map(
      ({ title, body }) =>
        html`<dl>
          <div>
            <dt>${typed(title)}</dt>
            <dd>${typed(body)}</dd>
          </div>
        </dl>`,
    ),
    button: t("request"),
  });
};

export const renderRequestResult = ({ firm, isRequested }, page) => {
  const t = wording(page.language, firm.country);
  return renderMessagePage(page, {
    title: t(isRequested ? "requested" : "settled"),
    text: t(isRequested ? "requestHelp" : "settledHelp", { firm: firm.name }),
  });
};

export const renderOptOutPage = ({ firm, isUnsubscribed }, page) => {
  const t = wording(page.language, firm.country);
  return renderMessagePage(page, {
    title: t(isUnsubscribed ? "unsubscribed" : "unsubscribeQuestion", { firm: firm.name }),
    text: t("unsubscribeHelp"),
    button: !isUnsubscribed && t("unsubscribe"),
  });
};
