import { html } from "@tendbook/domain/templates/html.js";
import { typed } from "@tendbook/domain/templates/page.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { renderPublicPage } from "./publicPage.js";

const SECTIONS = ["stored", "readers", "permissions", "device", "thirdParties", "deletion"];

const wording = createWording({
  en: {
    title: "Privacy",
    intro: "How Tendbook at {{host}} handles your information.",
    stored: {
      title: "What this server stores",
      text: "Your e-mail address, name, language, time zone and sessions. The records, photos, documents and signatures that you add, including the contact details of your tenants or customers. Which e-mails were sent, and whether they could be delivered. Your IP address is used to limit sign-in attempts, and Tendbook does not log it.",
    },
    readers: {
      title: "Who sees your records",
      text: "You, and the people whom you invite, as far as their role allows. Tenants, buyers and anyone who has a link or sticker see only what you choose to share. Anyone who has your calendar link sees your due dates. A business keeps its own record of the work that it did for you. Whoever runs this server has access to its database and files.",
    },
    permissions: {
      title: "Camera, photos and microphone",
      text: "The app uses them only when you scan, take or choose a photo, or dictate. Labels are read on your device or on this server. Dictation becomes text on your phone or on this server, which does not keep the recording.",
    },
    device: {
      title: "What stays on your device",
      text: "A copy of your records, so that they open with no signal, and a log of the app's errors, which leaves the device only if you share it. Signing out removes the copy, and keeps unfinished and unsent work for your return.",
    },
    thirdParties: {
      title: "No tracking",
      text: "Tendbook has no advertising, analytics or cookies, and sells nothing. E-mails pass through the mail provider of whoever runs this server. Tendbook sends your information to no other service.",
    },
    deletion: {
      title: "Export and deletion",
      text: "In Settings, in the app or in a browser, you can export all of your records and delete your account. That erases the properties that only you own, with their records and files. Co-owned homes, a business's jobs and invoices, inspections that another party signed and problems that you reported stay with those people. Deleted equipment stays in the trash for 30 days. Backups last as long as whoever runs this server keeps them.",
    },
    settings: "Open Settings",
    contact: "Who runs this server",
  },
  ar: {
    title: "الخصوصية",
    intro: "كيف يتعامل Tendbook على {{host}} مع معلوماتك.",
    stored: {
      title: "ما يحفظه هذا الخادم",
      text: "بريدك الإلكتروني واسمك ولغتك ومنطقتك الزمنية وجلساتك. السجلات والصور والمستندات والتوقيعات التي تضيفها، ومنها بيانات الاتصال بمستأجريك أو عملائك. الرسائل التي أُرسلت وهل أمكن تسليمها. يُستخدم عنوان IP الخاص بك للحد من محاولات تسجيل الدخول، ولا يكتبه Tendbook في سجلاته.",
    },
    readers: {
      title: "من يرى سجلاتك",
      text: "أنت ومن تدعوهم، بقدر ما تسمح به أدوارهم. لا يرى المستأجرون والمشترون ومن لديه رابط أو ملصق إلا ما تختار مشاركته. من لديه رابط تقويمك يرى مواعيدك. تحتفظ الشركة بسجلها الخاص للعمل الذي أنجزته لك. يستطيع مشغّل هذا الخادم الوصول إلى قاعدة بياناته وملفاته.",
    },
    permissions: {
      title: "الكاميرا والصور والميكروفون",
      text: "لا يستخدمها التطبيق إلا عندما تمسح رمزًا أو تلتقط صورة أو تختارها أو تملي ملاحظة. تُقرأ الملصقات على جهازك أو على هذا الخادم. يتحول الإملاء إلى نص على هاتفك أو على هذا الخادم، وهو لا يحتفظ بالتسجيل.",
    },
    device: {
      title: "ما يبقى على جهازك",
      text: "نسخة من سجلاتك لتُفتح دون اتصال، وسجل بأخطاء التطبيق لا يغادر الجهاز إلا إذا شاركته. يزيل تسجيل الخروج النسخة، ويُبقي العمل غير المكتمل وغير المرسل إلى حين عودتك.",
    },
    thirdParties: {
      title: "لا تتبّع",
      text: "ليس في Tendbook إعلانات ولا تحليلات ولا ملفات تعريف ارتباط، ولا يبيع شيئًا. تمر الرسائل عبر مزوّد البريد الذي يستخدمه مشغّل هذا الخادم. لا يرسل Tendbook معلوماتك إلى أي خدمة أخرى.",
    },
    deletion: {
      title: "التصدير والحذف",
      text: "من الإعدادات، في التطبيق أو في المتصفح، يمكنك تصدير كل سجلاتك وحذف حسابك. يمحو ذلك العقارات التي تملكها وحدك بسجلاتها وملفاتها. أما المنازل المشتركة وأعمال الشركات وفواتيرها والمعاينات التي وقّعها طرف آخر والمشكلات التي أبلغت عنها فتبقى لدى أصحابها. تبقى المعدات المحذوفة في سلة المحذوفات 30 يومًا. تبقى النسخ الاحتياطية ما دام مشغّل هذا الخادم يحتفظ بها.",
    },
    settings: "افتح الإعدادات",
    contact: "مشغّل هذا الخادم",
  },
});

const renderSection = (title, text) =>
  html`<article>
    <h2>${title}</h2>
    <p>${text}</p>
  </article>`;

export const renderPrivacyPage = ({ publicUrl, privacyContact }, language) => {
  const t = wording(language);
  const content = html`<main>
    <h1>${t("title")}</h1>
    <p>${t("intro", { host: new URL(publicUrl).host })}</p>
    ${SECTIONS.map((key) => renderSection(t(`${key}.title`), t(`${key}.text`)))}
    ${privacyContact && renderSection(t("contact"), typed(privacyContact))}
    <aside><a class="button" href="/app/settings">${t("settings")}</a></aside>
  </main>`;
  return renderPublicPage(language, `${t("title")} · Tendbook`, content);
};
