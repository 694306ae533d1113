import { textOf } from "@tendbook/domain/features/reminders/text.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: { heading: "{{name}} reported a problem", open: "Open the report" },
  ar: { heading: "بلاغ عن عطل من {{name}}", open: "افتح البلاغ" },
});

/** `view` holds the item, unit and property that `problem` refers to. */
export const renderProblemMail = ({ problem, view, language, url }) => {
  const t = wording(language);
  const notice = { kind: "problemReported", record: problem };
  const { title: subject, body: location } = textOf(notice, view, { locale: language });
  return mailLayout({
    language,
    subject,
    heading: t("heading", { name: problem.reporterName }),
    paragraphs: [{ title: location, body: problem.description }],
    action: { label: t("open"), url },
  });
};
