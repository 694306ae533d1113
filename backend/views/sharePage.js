import {
  careFacts,
  describePlace,
  labelFacts,
} from "@tendbook/domain/features/equipment/templates/itemFacts.js";
import { factList } from "@tendbook/domain/templates/factList.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mapInSlices } from "../utils/timeSlices.js";
import { renderPublicPage } from "./publicPage.js";

const wording = createWording({
  en: {
    title: "Equipment record",
    asOf: "Shared with you, as of {{date}}.",
    source: "A read-only page from the sender's own records.",
    isItYours: "Is this your equipment?",
    openInApp: "Open in Tendbook",
    openInBrowser: "No app? Continue in the browser",
    privacy: "Privacy",
  },
  ar: {
    title: "سجل المعدات",
    asOf: "تمت مشاركته معك، وهو محدّث حتى {{date}}.",
    source: "صفحة للقراءة فقط من سجلات المرسل.",
    isItYours: "هل هذه معداتك؟",
    openInApp: "افتح في Tendbook",
    openInBrowser: "ليس لديك التطبيق؟ تابع في المتصفح",
    privacy: "الخصوصية",
  },
});

// A browser does not hand a link to its own host to the app, so a phone gets the app's scheme.
const renderAppLinks = (tokenHash, t) =>
  html`<aside>
    <p>${t("isItYours")}</p>
    <a class="button touch-only" href="tendbook://app/open/${tokenHash}">${t("openInApp")}</a>
    <a class="touch-only" href="/app/open/${tokenHash}">${t("openInBrowser")}</a>
    <a class="button mouse-only" href="/app/open/${tokenHash}">${t("openInApp")}</a>
  </aside>`;

const itemCard = (item, language) =>
  html`<article>
    <h2>${typed(item.name)}</h2>
    <p>${typed(describePlace(item, language))}</p>
    ${factList(labelFacts(item, language))} ${factList(careFacts(item, language))}
  </article>`;

export const renderSharePage = async ({ asOf, items }, { language, tokenHash }) => {
  const t = wording(language);
  const cards = await mapInSlices(items, (item) => itemCard(item, language));
  const content = html`<main>
      <h1>${t("title")}</h1>
      <p>${t("asOf", { date: formatFor(language).date(asOf) })}</p>
      ${cards} ${renderAppLinks(tokenHash, t)}
    </main>
    <footer>
      <p>${t("source")} <a href="/privacy">${t("privacy")}</a></p>
    </footer>`;
  // The title names no item, since chat apps fetch it to draw a preview of the link.
  return renderPublicPage(language, `${t("title")} · Tendbook`, content);
};
