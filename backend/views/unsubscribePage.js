import { html } from "@tendbook/domain/templates/html.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderPublicPage } from "./publicPage.js";

const wording = createWording({
  en: {
    asking: { title: "Stop these e-mails?", text: "Reminders will still appear in the app." },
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

/** `step` is "asking", "done" or "unknown". */
export const unsubscribePage = (step, language = "en") => {
  const t = wording(language);
  const title = t(`${step}.title`);
  const action =
    step === "asking"
      ? html`<form method="post"><button class="button">${t("unsubscribe")}</button></form>`
      : html`<a href="/app/settings" class="button">${t("settings")}</a>`;
  const content = html`<main>
    <article>
      <h1>${title}</h1>
      <p>${t(`${step}.text`)}</p>
      ${action}
    </article>
  </main>`;
  return renderPublicPage(language, title, content);
};
