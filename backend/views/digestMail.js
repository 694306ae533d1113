import { createWording } from "@tendbook/domain/templates/wording.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { buildUnsubscribeHeaders, mailLayout } from "./mailLayout.js";

const MAX_LINES = 30;
const MAX_LINES_PER_TITLE = 5;

const collator = new Intl.Collator("en", { numeric: true });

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

/** Orders by due date, then by text, so that units appear in numeric order. */
const compareLines = (a, b) =>
  collator.compare(a.dueDate ?? "", b.dueDate ?? "") || collator.compare(a.body, b.body);

/** Limits each title, so one task copied to many units does not displace the other reminders. */
const selectVisibleLines = (lines) =>
  [...groupBy(lines.toSorted(compareLines), ({ title }) => title).values()]
    .flatMap((group) => group.slice(0, MAX_LINES_PER_TITLE))
    .slice(0, MAX_LINES);

/** `lines` is a non-empty list of `{ title, body, dueDate }`. */
export const renderDigestMail = ({ lines, language, url, unsubscribeUrl }) => {
  const t = wording(language);
  const paragraphs = selectVisibleLines(lines);
  const hiddenCount = lines.length - paragraphs.length;
  if (hiddenCount) paragraphs.push(t("more", { others: hiddenCount }));
  const others = lines.length - 1;
  return {
    ...mailLayout({
      language,
      subject: t(others ? "several" : "one", { title: paragraphs[0].title, others }),
      heading: t("heading"),
      paragraphs,
      action: { label: t("open"), url },
      footer: { label: t("unsubscribe"), url: unsubscribeUrl },
    }),
    headers: buildUnsubscribeHeaders(unsubscribeUrl),
  };
};
