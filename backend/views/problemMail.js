import { placeOf, textOf } from "@tendbook/domain/features/reminders/text.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: { heading: "{{name}} reported a problem", open: "Open the report" },
  ar: { heading: "بلاغ عن عطل من {{name}}", open: "افتح البلاغ" },
});

/** `notice` is about a problem or one of its steps. `view` holds the problem and its place. */
export const renderProblemMail = (notice, view, { language, timeZone, url }) => {
  const t = wording(language);
  const { kind, record } = notice;
  const problem = view.get("problems", record.problemId ?? record.id);
  const report = { title: placeOf(problem, view, language), body: problem.description };
  return mailLayout({
    language,
    subject: textOf(notice, view, { locale: language, timeZone }).title,
    heading: kind === "problemReported" ? t("heading", { name: problem.reporterName }) : undefined,
    paragraphs: [record.text ?? record.resolution, report].filter(Boolean),
    action: { label: t("open"), url },
  });
};
