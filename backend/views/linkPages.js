import { splitCode } from "@tendbook/domain/errors/messages.js";
import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderPublicPage } from "./publicPage.js";

const wording = createWording({
  en: {
    unavailable: "This link is no longer available",
    askAgain: "Ask the person who shared it for a new one.",
    failed: "That did not work",
    contact: "Questions?",
    sentWith: "Sent with Tendbook.",
    privacy: "Privacy",
    errors: {
      required: "Fill in every required field.",
      too_long: "Use at most {{limit}} characters.",
      too_many: "Choose at most {{limit}} files.",
      too_many_requests: "Too many tries. Try again in 15 minutes.",
      file_too_large: "That file is larger than {{limit}} MB.",
      file_type: "That file is not a PDF or a photo.",
      file_empty: "That file is empty.",
      image_damaged: "That picture is damaged and cannot be opened.",
      image_too_large: "That picture has more than {{limit}} megapixels.",
      storage_full: "The sender has no room for more files. Leave them out, or contact the sender.",
      invalid_date: "Enter a real date.",
      work_in_future: "Enter today or an earlier date.",
      invalid_amount: "Enter an amount, like 19.99.",
      ambiguous_number: "This could be thousands or decimals. Write it like 1250 or 1.25.",
      too_many_decimals: "Use at most {{limit}} decimal places.",
      too_big: "Enter {{limit}} or less.",
      photo_needed: "Choose a photo here, not a PDF.",
      signature_blank: "Sign in the white box first.",
      link_content_changed: "This changed while you were reading it. Please read it again.",
      other: "That could not be saved. Try again, or contact the sender.",
    },
  },
  ar: {
    unavailable: "هذا الرابط لم يعد متاحًا",
    askAgain: "اطلب رابطًا جديدًا ممن شاركه معك.",
    failed: "لم تنجح المحاولة",
    contact: "لديك سؤال؟",
    sentWith: "أُرسلت عبر Tendbook.",
    privacy: "الخصوصية",
    errors: {
      required: "املأ كل الحقول المطلوبة.",
      too_long: "الحد الأقصى لعدد الأحرف هو {{limit}}.",
      too_many: "الحد الأقصى لعدد الملفات هو {{limit}}.",
      too_many_requests: "محاولات كثيرة. حاول مجددًا بعد 15 دقيقة.",
      file_too_large: "حجم هذا الملف أكبر من {{limit}} ميغابايت.",
      file_type: "هذا الملف ليس PDF ولا صورة.",
      file_empty: "هذا الملف فارغ.",
      image_damaged: "هذه الصورة تالفة ولا يمكن فتحها.",
      image_too_large: "دقة هذه الصورة أكبر من {{limit}} ميغابكسل.",
      storage_full: "لا مساحة لدى المرسل لملفات أخرى. أرسل من دونها أو تواصل معه.",
      invalid_date: "أدخل تاريخًا صحيحًا.",
      work_in_future: "أدخل تاريخ اليوم أو تاريخًا سابقًا.",
      invalid_amount: "أدخل مبلغًا، مثل 19.99.",
      ambiguous_number: "قد يكون هذا آلافًا أو كسورًا. اكتبه مثل 1250 أو 1.25.",
      too_many_decimals: "الحد الأقصى للمنازل العشرية هو {{limit}}.",
      too_big: "أدخل {{limit}} أو أقل.",
      photo_needed: "اختر صورة هنا، لا ملف PDF.",
      signature_blank: "وقّع في المربع الأبيض أولًا.",
      link_content_changed: "تغيّر المحتوى أثناء قراءتك له. يُرجى قراءته مجددًا.",
      other: "تعذّر الحفظ. حاول مجددًا أو تواصل مع المرسل.",
    },
  },
});

export const getPictureUrl = ({ path }, mediaKey) => `${path}/pictures/${mediaKey}`;

export const describeLinkError = (code, language) => {
  const { key, limit } = splitCode(code);
  return wording(language)([`errors.${key}`, "errors.other"], { limit });
};

const renderFirmLogo = (page) =>
  page.firm?.logoKey &&
  html`<img src="${getPictureUrl(page, page.firm.logoKey)}" alt="" /> ${typed(page.firm.name)}`;

const renderFirmFooter = ({ name, phone, email }, t) => {
  const contact = html`<p>
    ${t("contact")} ${typed(name)}
    ${phone && html`<a href="tel:${phone.replace(/\s/g, "")}" dir="ltr">${phone}</a>`}
    ${email && html`<a href="mailto:${email}" dir="ltr">${email}</a>`}
  </p>`;
  return html`<footer>
    ${Boolean(phone || email) && contact}
    <p>${t("sentWith")} <a href="/privacy">${t("privacy")}</a></p>
  </footer>`;
};

/** The page of a link: `content` under the firm's logo or the brand, and under the page's error. */
export const renderLinkPage = (page, { title, content, head }) => {
  const { language, firm, error } = page;
  const message = error && describeLinkError(error.reason, language);
  const body = html`<main>${message && html`<p role="alert">${message}</p>`} ${content}</main>
    ${firm && renderFirmFooter(firm, wording(language))}`;
  return renderPublicPage(language, title, body, { header: renderFirmLogo(page), head });
};

/** A page of one card. `button` labels a button that posts to the link, and `content` is markup. */
export const renderMessagePage = (page, { title, text, content, button }) =>
  renderLinkPage(page, {
    title,
    content: html`<article>
      <h1>${title}</h1>
      ${text && html`<p>${text}</p>`} ${content}
      ${button && html`<form method="post"><button class="button">${button}</button></form>`}
    </article>`,
  });

export const renderUnavailablePage = (page) => {
  const t = wording(page.language);
  return renderMessagePage(page, { title: t("unavailable"), text: t("askAgain") });
};

export const renderErrorPage = (page) =>
  renderMessagePage(page, { title: wording(page.language)("failed") });
