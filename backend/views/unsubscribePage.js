import { html } from "@tendbook/domain/templates/html.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { publicPage } from "./sharePage.js";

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

const BUTTON =
  "display:inline-block;margin-top:20px;padding:16px 24px;border:0;border-radius:20px;cursor:pointer;" +
  "background:var(--fill);color:var(--onFill);font:inherit;font-weight:700;text-decoration:none";

/** `step` is "asking", "done" or "unknown". */
export const unsubscribePage = (step, language = "en") => {
  const t = wording(language);
  const title = t(`${step}.title`);
  const action =
    step === "asking"
      ? html`<form method="post"><button style="${BUTTON}">${t("unsubscribe")}</button></form>`
      : html`<a href="/app/settings" style="${BUTTON}">${t("settings")}</a>`;
  const content = html`<main>
    <article>
      <h1>${title}</h1>
      <p>${t(`${step}.text`)}</p>
      ${action}
    </article>
  </main>`;
  return publicPage(language, title, content);
};
