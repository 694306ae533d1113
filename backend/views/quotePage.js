import { MAX_DECLINE_REASON_LENGTH } from "@tendbook/domain/features/quotes/inputRules.js";
import { renderQuoteSections } from "@tendbook/domain/features/quotes/templates/quote.js";
import { formatForCountry } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderMessagePage } from "./linkPages.js";
import { renderSigningPage } from "./signingPage.js";

const wording = createWording({
  en: {
    title: "Quote {{number}}",
    intro: "From {{firm}}. It is valid until {{date}}.",
    statement: "I approve this quote for {{total}}.",
    approve: "Approve and sign",
    decline: "Decline this quote",
    reason: "Your reason, if you like",
    confirmDecline: "Decline",
    approved: {
      title: "Thank you. The quote is approved",
      text: "{{firm}} has your approval of {{number}}, for {{total}}.",
    },
    declined: {
      title: "The quote is declined",
      text: "{{firm}} has your answer. If you change your mind, contact them.",
    },
    withdrawn: { title: "This quote was withdrawn", text: "Ask {{firm}} for a new one." },
    outdated: { title: "The prices have changed", text: "Ask {{firm}} for a new quote." },
    expired: { title: "This quote expired on {{date}}", text: "Ask {{firm}} for a new one." },
    cancelled: { title: "This job was cancelled", text: "If you want it done, contact {{firm}}." },
    started: {
      title: "The work has already begun",
      text: "This quote no longer takes an answer. To change anything, contact {{firm}}.",
    },
  },
  ar: {
    title: "عرض السعر {{number}}",
    intro: "من {{firm}}. العرض صالح حتى {{date}}.",
    statement: "أوافق على عرض السعر هذا بمبلغ {{total}}.",
    approve: "الموافقة والتوقيع",
    decline: "رفض هذا العرض",
    reason: "السبب، إن شئت",
    confirmDecline: "رفض",
    approved: {
      title: "شكرًا لك. تمت الموافقة على العرض",
      text: "وصلت إلى {{firm}} موافقتك على {{number}} بمبلغ {{total}}.",
    },
    declined: { title: "رُفض العرض", text: "وصل ردّك إلى {{firm}}. إن غيّرت رأيك فتواصل معهم." },
    withdrawn: { title: "سُحب هذا العرض", text: "اطلب عرضًا جديدًا من {{firm}}." },
    outdated: { title: "تغيّرت الأسعار", text: "اطلب عرضًا جديدًا من {{firm}}." },
    expired: { title: "انتهت صلاحية هذا العرض في {{date}}", text: "اطلب عرضًا جديدًا من {{firm}}." },
    cancelled: { title: "أُلغي هذا العمل", text: "إن أردت تنفيذه فتواصل مع {{firm}}." },
    started: {
      title: "بدأ العمل بالفعل",
      text: "لم يعد هذا العرض يقبل ردًّا. لتغيير أي شيء تواصل مع {{firm}}.",
    },
  },
});

/** Returns a `t` that fills in the quote's own values. */
const createQuoteWording = ({ number, validUntil, content }, language) => {
  const { firm, totals, currency } = content;
  const format = formatForCountry(language, firm.country);
  const total = format.money(totals.total, currency);
  const values = { number, total, firm: firm.name, date: format.date(validUntil) };
  return (key) => wording(language, firm.country)(key, values);
};

const renderDeclineForm = ({ values }, t) =>
  html`<details ${values.status === "declined" && "open"}>
    <summary>${t("decline")}</summary>
    <form method="post">
      <input type="hidden" name="status" value="declined" />
      <label>
        ${t("reason")}
        <textarea name="declineReason" maxlength="${MAX_DECLINE_REASON_LENGTH}" dir="auto">
${values.declineReason}</textarea>
      </label>
      <button class="button tonal">${t("confirmDecline")}</button>
    </form>
  </details>`;

export const renderQuotePage = ({ quote }, page) => {
  const { language } = page;
  const t = createQuoteWording(quote, language);
  return renderSigningPage(page, {
    title: t("title"),
    intro: t("intro"),
    content: renderQuoteSections(quote, { language, pictures: {} }),
    signerName: quote.content.customer.name,
    statement: t("statement"),
    fields: { status: "approved" },
    button: t("approve"),
    alternative: renderDeclineForm(page, t),
  });
};

export const renderQuoteResult = ({ quote, state }, page) => {
  const t = createQuoteWording(quote, page.language);
  return renderMessagePage(page, { title: t(`${state}.title`), text: t(`${state}.text`) });
};
