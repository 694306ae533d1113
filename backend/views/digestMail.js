import { createWording } from "@tendbook/domain/documents/wording.js";
import { mailLayout } from "./mailLayout.js";

const MOST_LINES = 30;

const wording = createWording({
  en: {
    one: "Reminder: {{title}}",
    several: "Reminders: {{title}} and {{others}} more",
    heading: "What needs your attention",
    more: "And {{others}} more in Tendbook.",
    open: "Open Tendbook",
    unsubscribe: "Unsubscribe from these reminders",
  },
  ar: {
    one: "تذكير: {{title}}",
    several: "تذكيرات: {{title}} و{{others}} غيره",
    heading: "ما يحتاج إلى انتباهك",
    more: "و{{others}} غيرها في Tendbook.",
    open: "افتح Tendbook",
    unsubscribe: "إلغاء الاشتراك في هذه التذكيرات",
  },
});

export const digestMail = ({ lines, language, url, unsubscribeUrl }) => {
  const t = wording(language);
  const paragraphs = lines.slice(0, MOST_LINES);
  if (lines.length > MOST_LINES) paragraphs.push(t("more", { others: lines.length - MOST_LINES }));
  const others = lines.length - 1;
  return {
    ...mailLayout({
      language,
      subject: t(others ? "several" : "one", { title: lines[0].title, others }),
      heading: t("heading"),
      paragraphs,
      action: { label: t("open"), url },
      footer: { label: t("unsubscribe"), url: unsubscribeUrl },
    }),
    headers: {
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
};
