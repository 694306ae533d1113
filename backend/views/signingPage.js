import { SIGNATURE_INK } from "@tendbook/domain/templates/brand.js";
import { html } from "@tendbook/domain/templates/html.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderLinkPage } from "./linkPages.js";
import { SIGNING_STYLES } from "./signingStyles.js";

const wording = createWording({
  en: {
    name: "Your name",
    open: "Continue to sign",
    here: "Sign here",
    pad: "Signature pad",
    back: "Read again",
    clear: "Clear",
    confirm: "Confirm signature",
    blank: "Sign in the white box first.",
    unsent: "That could not be sent. Check your connection and try again.",
    noScript: "Turn on JavaScript to sign here.",
  },
  ar: {
    name: "اسمك",
    open: "تابع إلى التوقيع",
    here: "وقّع هنا",
    pad: "لوحة التوقيع",
    back: "اقرأ مجددًا",
    clear: "مسح",
    confirm: "تأكيد التوقيع",
    blank: "وقّع في المربع الأبيض أولًا.",
    unsent: "تعذّر الإرسال. تحقق من اتصالك وحاول مجددًا.",
    noScript: "فعّل JavaScript لتوقّع هنا.",
  },
});

const HEAD = html`${SIGNING_STYLES}
  <script type="module" src="/public/assets/signing.js"></script>`;

const renderPad = (statement, t) =>
  html`<dialog aria-labelledby="pad-title">
    <div class="bar">
      <h2 id="pad-title">${t("here")}</h2>
      <button type="button" name="back" class="button plain">${t("back")}</button>
    </div>
    <p class="statement">${statement}</p>
    <div class="pad">
      <canvas
        role="img"
        aria-label="${t("pad")}"
        data-ink="${JSON.stringify(SIGNATURE_INK)}"
      ></canvas>
    </div>
    <p role="alert" data-blank="${t("blank")}" data-unsent="${t("unsent")}"></p>
    <div class="bar">
      <button type="button" name="clear" class="button tonal">${t("clear")}</button>
      <button name="confirm" class="button">${t("confirm")}</button>
    </div>
  </dialog>`;

/**
 * A link's page that shows `content`, and then takes a signature under `statement`. It posts the
 * picture as `file`, with `signerName` and the hidden `fields`. `button` labels the button that
 * opens the pad, and `alternative` is markup for someone who does not want to sign.
 */
export const renderSigningPage = (page, options) => {
  const { title, intro, content, signerName, statement, fields, button, alternative } = options;
  const t = wording(page.language);
  const hiddenFields = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderLinkPage(page, {
    title,
    head: HEAD,
    content: html`<h1>${title}</h1>
      <p>${intro}</p>
      <div class="document">${content}</div>
      <article>
        <form id="signing" method="post">
          ${hiddenFields}
          <p class="statement">${statement}</p>
          <label>
            ${t("name")}
            <input
              name="signerName"
              value="${page.values.signerName ?? signerName}"
              required
              pattern=".*\\S.*"
              maxlength="80"
              autocomplete="name"
              dir="auto"
            />
          </label>
          <noscript><p>${t("noScript")}</p></noscript>
          <button class="button">${button ?? t("open")}</button>
          ${renderPad(statement, t)}
        </form>
        ${alternative}
      </article>`,
  });
};
