import { html } from "@tendbook/domain/templates/html.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderMessagePage } from "./linkPages.js";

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
export const renderUnsubscribePage = (step, page) => {
  const t = wording(page.language);
  const action =
    step === "asking"
      ? { button: t("unsubscribe") }
      : { content: html`<a href="/app/settings" class="button">${t("settings")}</a>` };
  return renderMessagePage(page, { title: t(`${step}.title`), text: t(`${step}.text`), ...action });
};
