import { listSnapshotFacts } from "@tendbook/domain/features/serviceRequests/templates/snapshotFacts.js";
import { factList } from "@tendbook/domain/templates/factList.js";
import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderField } from "./linkFields.js";
import { getPictureUrl, renderLinkPage, renderMessagePage } from "./linkPages.js";
import { SIGNING_STYLES } from "./signingStyles.js";

export const MAX_WORK_PHOTOS = 10;

const wording = createWording({
  en: {
    title: "Request for service",
    intro: "Contact the sender to agree on a time.",
    history: "Earlier work",
    photo: "Photo {{number}}",
    afterwards: "After the work",
    afterwardsHelp:
      "Come back to this page and enter what you did. You can send it once. It joins the owner's records when they approve it.",
    provider: "Your name or firm",
    date: "Date of the work",
    summary: "What was done",
    notes: "Notes, if any",
    cost: "Cost ({{currency}})",
    photos: "Photos, up to {{limit}}",
    bill: "Your bill, as a PDF or a photo",
    chooseAgain: "If you had chosen files, choose them again.",
    send: "Send for approval",
    thanks: "Thank you",
    thanksHelp: "Your entry has reached the owner. To change it, ask them for a new link.",
  },
  ar: {
    title: "طلب صيانة",
    intro: "تواصل مع المرسل للاتفاق على موعد.",
    history: "أعمال سابقة",
    photo: "الصورة {{number}}",
    afterwards: "بعد العمل",
    afterwardsHelp:
      "عُد إلى هذه الصفحة وأدخل ما أنجزته. يمكنك الإرسال مرة واحدة، ويُضاف إلى سجلات المالك بعد موافقته.",
    provider: "اسمك أو اسم شركتك",
    date: "تاريخ العمل",
    summary: "العمل المنجز",
    notes: "ملاحظات إن وُجدت",
    cost: "التكلفة ({{currency}})",
    photos: "الصور، حتى {{limit}}",
    bill: "فاتورتك، ملف PDF أو صورة",
    chooseAgain: "إن كنت قد اخترت ملفات فاخترها مجددًا.",
    send: "أرسل للموافقة",
    thanks: "شكرًا لك",
    thanksHelp: "وصل ما أدخلته إلى المالك. لتغييره، اطلب منه رابطًا جديدًا.",
  },
});

const renderPhotos = (photoKeys, page, t) =>
  photoKeys.length > 0 &&
  html`<div class="photos">
    ${photoKeys.map(
      (key, index) =>
        html`<img src="${getPictureUrl(page, key)}" alt="${t("photo", { number: index + 1 })}" />`,
    )}
  </div>`;

const renderRequest = (request, page, t) => {
  const { contact, equipment, history } = listSnapshotFacts(request, page.language);
  return html`<article class="piece">
      <p class="statement">${typed(request.description)}</p>
      ${renderPhotos(request.photoKeys, page, t)} ${factList(contact)} ${factList(equipment)}
    </article>
    ${
      history.length > 0 &&
      html`<article>
        <h2>${t("history")}</h2>
        ${factList(history)}
      </article>`
    }`;
};

const renderWorkForm = ({ request, today, currency }, page, t) => {
  const labelValues = { currency, limit: MAX_WORK_PHOTOS };
  const field = (name, attributes, options) =>
    renderField(page, { name, label: t(name, labelValues), attributes, ...options });
  return html`<article>
    <h2>${t("afterwards")}</h2>
    <p>${t("afterwardsHelp")}</p>
    <form method="post" enctype="multipart/form-data">
      ${field("provider", html`required maxlength="80" dir="auto"`, { value: request.recipientName })}
      ${field("date", html`required type="date"`, { value: today })}
      ${field("summary", html`required maxlength="500" dir="auto"`)}
      ${field("notes", html`rows="3" maxlength="5000" dir="auto"`, { isMultiline: true })}
      ${field("cost", html`inputmode="decimal" maxlength="40" dir="ltr"`)}
      ${field("photos", html`type="file" accept="image/*" multiple`)}
      ${field("bill", html`type="file" accept="application/pdf,image/*"`)}
      ${page.error && html`<p>${t("chooseAgain")}</p>`}
      <button class="button">${t("send")}</button>
    </form>
  </article>`;
};

export const renderContractorPage = (subject, page) => {
  const t = wording(page.language);
  return renderLinkPage(page, {
    title: t("title"),
    head: SIGNING_STYLES,
    content: html`<h1>${t("title")}</h1>
      <p>${t("intro")}</p>
      ${renderRequest(subject.request, page, t)} ${renderWorkForm(subject, page, t)}`,
  });
};

export const renderSubmittedPage = (subject, page) => {
  const t = wording(page.language);
  return renderMessagePage(page, { title: t("thanks"), text: t("thanksHelp") });
};
