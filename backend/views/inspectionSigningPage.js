import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { renderInspectionContent } from "@tendbook/domain/features/rentals/templates/inspection.js";
import {
  createInspectionWording,
  getInspectionWording,
} from "@tendbook/domain/features/rentals/templates/inspectionWording.js";
import { html } from "@tendbook/domain/templates/html.js";
import { getPictureUrl, renderMessagePage } from "./linkPages.js";
import { renderSigningPage } from "./signingPage.js";

const getWording = createInspectionWording({
  en: {
    intro: "{{name}} has signed this, and asks you to read it and to sign at its end.",
    statement: "I agree that this shows the condition of the home.",
    disagree: "If you see something differently, don't sign. Tell {{name}}, who can change it.",
    disagree_renter: "If you see something differently, don't sign. Reply to the e-mail instead.",
    pdf: "Download the PDF",
    link_used: { title: "Thank you for signing", text: "Your copy follows by e-mail." },
    inspection_signed: { title: "This is already signed", text: "There is nothing to do." },
    inspection_closed: {
      title: "Closed: tenant did not sign",
      text: "The landlord has closed this inspection without your signature.",
    },
    outdated: {
      title: "The inspection has changed",
      text: "This link can no longer be signed. Ask your landlord for a new one.",
    },
  },
  ar: {
    intro: "وقّع {{name}} على ما يلي، ويطلب منك قراءته والتوقيع في آخره.",
    statement: "أوافق على أن ما سبق يبيّن حالة المسكن.",
    disagree: "إن كان لك رأي آخر فلا توقّع، وأخبر {{name}} ليعدّله.",
    disagree_renter: "إن كان لك رأي آخر فلا توقّع، ورُدّ على الرسالة.",
    pdf: "تنزيل ملف PDF",
    link_used: { title: "شكرًا لك. تم التوقيع", text: "تصلك نسختك بالبريد الإلكتروني." },
    inspection_signed: { title: "تم التوقيع من قبل", text: "لا يلزمك فعل شيء." },
    inspection_closed: {
      title: "أُقفلت: لم يوقّع المستأجر",
      text: "أقفل المؤجّر هذه المعاينة دون توقيعك.",
    },
    outdated: {
      title: "تغيّرت المعاينة",
      text: "لم يعد التوقيع بهذا الرابط ممكنًا. اطلب رابطًا جديدًا من المؤجّر.",
    },
  },
});

/** Three columns do not fit a phone, so a row's first cell stands above the others. */
const STYLES = html`<style>
  .document tr {
    display: flex;
    flex-wrap: wrap;
  }
  .document :is(td, th) {
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
  }
  .document td:first-child,
  .document table:not(.findings) td {
    flex-basis: 100%;
    padding-bottom: 0;
  }
  .document th:first-child {
    display: none;
  }
  .document .photos img {
    height: auto;
    max-height: 200px;
  }
  form + .label {
    margin-top: 12px;
  }
  .document .warning {
    color: var(--danger);
    font-weight: 700;
  }
</style>`;

const renderPdfButton = (t, { lockedAt }, { path }) =>
  lockedAt && html`<a class="button tonal" href="${path}/pdf">${t("pdf")}</a>`;

/** The tenant's name, if there is just one and it is no e-mail address. */
const getSignerName = (inspection) => {
  const [name, otherName] = inspection.tenantNames;
  return isRenterInspection(inspection) || otherName || name?.includes("@") ? null : name;
};

export const renderInspectionSigningPage = ({ inspection, photoKeys }, page) => {
  const { language } = page;
  const t = getWording(language, inspection);
  const { name } = inspection[`${inspection.recordedBy}Signing`];
  const pictures = Object.fromEntries(photoKeys.map((key) => [key, getPictureUrl(page, key)]));
  return renderSigningPage(page, {
    title: getInspectionWording(language, inspection)(`titles.${inspection.kind}`),
    intro: t("intro", { name }),
    content: html`${STYLES} ${renderInspectionContent({ inspection, pictures, language })}`,
    signerName: getSignerName(inspection),
    statement: t("statement"),
    fields: { contentDigest: inspection.contentDigest },
    alternative: html`<p class="label">${t("disagree", { name })}</p>
      ${renderPdfButton(t, inspection, page)}`,
  });
};

/** A link that was overtaken by an edit still says how the inspection ended. */
const getResult = ({ link, inspection: { lockedAt, unsignedParty } }) => {
  if (link.usedAt) return "link_used";
  if (!lockedAt) return "outdated";
  return unsignedParty ? "inspection_closed" : "inspection_signed";
};

export const renderInspectionSigningResult = (subject, page) => {
  const t = getWording(page.language, subject.inspection);
  const result = getResult(subject);
  return renderMessagePage(page, {
    title: t(`${result}.title`),
    text: t(`${result}.text`),
    content: renderPdfButton(t, subject.inspection, page),
  });
};
