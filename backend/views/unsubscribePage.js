import { DARK, LIGHT } from "@tendbook/domain/documents/brand.js";
import { directionOf } from "@tendbook/domain/documents/format.js";
import { html } from "@tendbook/domain/documents/html.js";
import { createWording } from "@tendbook/domain/documents/wording.js";

const wording = createWording({
  en: {
    asking: { title: "Stop reminder e-mails?", text: "Reminders will still appear in the app." },
    done: {
      title: "You are unsubscribed",
      text: "You can turn the e-mails back on in Tendbook's Settings.",
    },
    unknown: {
      title: "This link is no longer available",
      text: "You can turn the e-mails off in Tendbook's Settings.",
    },
    unsubscribe: "Unsubscribe",
    settings: "Open Settings",
  },
  ar: {
    asking: { title: "إيقاف رسائل التذكير؟", text: "ستبقى التذكيرات ظاهرة في التطبيق." },
    done: { title: "تم إلغاء اشتراكك", text: "يمكنك إعادة تشغيل الرسائل من إعدادات Tendbook." },
    unknown: { title: "هذا الرابط لم يعد متاحًا", text: "يمكنك إيقاف الرسائل من إعدادات Tendbook." },
    unsubscribe: "إلغاء الاشتراك",
    settings: "افتح الإعدادات",
  },
});

const palette = (colors) => Object.entries(colors).map(([name, color]) => `--${name}:${color};`);

// prettier-ignore
const STYLE = html`<style>
  :root { ${palette(LIGHT)} }
  @media (prefers-color-scheme: dark) { :root { ${palette(DARK)} } }
  body { margin: 0; padding: 24px 16px; background: var(--page); color: var(--text); font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 28px; background: var(--card); border: 1px solid var(--edge); border-radius: 24px; }
  h1 { font-size: 26px; line-height: 1.25; font-weight: 900; }
  b { color: var(--link); font-size: 22px; font-weight: 900; }
  a, button { display: inline-block; padding: 15px 24px; border: 0; border-radius: 20px; background: var(--fill); color: var(--onFill); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
</style>`;

/** `step` is "asking", "done" or "unknown". */
export const unsubscribePage = (step, language = "en") => {
  const t = wording(language);
  const action =
    step === "asking"
      ? html`<form method="post"><button>${t("unsubscribe")}</button></form>`
      : html`<a href="/app/settings">${t("settings")}</a>`;
  const page = html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${t(`${step}.title`)}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <b>Tendbook</b>
          <h1>${t(`${step}.title`)}</h1>
          <p>${t(`${step}.text`)}</p>
          ${action}
        </main>
      </body>
    </html>`;
  return String(page);
};
