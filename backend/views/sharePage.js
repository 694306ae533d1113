import {
  careFacts,
  describePlace,
  labelFacts,
} from "@tendbook/domain/features/equipment/templates/itemFacts.js";
import { factList } from "@tendbook/domain/templates/factList.js";
import { directionOf, formatFor } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { SHARE_STYLES } from "./shareStyles.js";

const wording = createWording({
  en: {
    title: "Equipment record",
    asOf: "Shared with you, as of {{date}}.",
    source: "A read-only page from the sender's own records.",
    unavailable: "This link is no longer available",
    askAgain: "Ask the person who shared it for a new one.",
  },
  ar: {
    title: "سجل المعدات",
    asOf: "تمت مشاركته معك، وهو محدّث حتى {{date}}.",
    source: "صفحة للقراءة فقط من سجلات المرسل.",
    unavailable: "هذا الرابط لم يعد متاحًا",
    askAgain: "اطلب رابطًا جديدًا ممن شاركه معك.",
  },
});

// The title names no item, since chat apps fetch it to draw a preview of the link.
export const publicPage = (language, title, content) =>
  String(
    html`<!doctype html>
      <html lang="${language}" dir="${directionOf(language)}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex, nofollow" />
          <meta name="format-detection" content="telephone=no" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${SHARE_STYLES}
        </head>
        <body>
          <header>Tendbook</header>
          ${content}
        </body>
      </html>`,
  );

const itemCard = (item, language) =>
  html`<article>
    <h2>${typed(item.name)}</h2>
    <p>${typed(describePlace(item, language))}</p>
    ${factList(labelFacts(item, language))} ${factList(careFacts(item, language))}
  </article>`;

export const sharePage = ({ asOf, items }, language) => {
  const t = wording(language);
  const content = html`<main>
      <h1>${t("title")}</h1>
      <p>${t("asOf", { date: formatFor(language).date(asOf) })}</p>
      ${items.map((item) => itemCard(item, language))}
    </main>
    <footer><p>${t("source")}</p></footer>`;
  return publicPage(language, `${t("title")} · Tendbook`, content);
};

export const unavailablePage = (language) => {
  const t = wording(language);
  const content = html`<main>
    <article>
      <h1>${t("unavailable")}</h1>
      <p>${t("askAgain")}</p>
    </article>
  </main>`;
  return publicPage(language, "Tendbook", content);
};
