import { createWording } from "@tendbook/domain/documents/wording.js";
import { textOf } from "@tendbook/domain/reminders/text.js";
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
