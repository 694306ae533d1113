import { listDatedSendings } from "@tendbook/domain/features/rentals/renterRecords.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "Repair request for {{place}}",
    intro: "{{name}}, who rents {{place}}, asks you to have this repaired:",
    repeated: "They first asked on {{date}}.",
    reply: "To answer {{name}}, reply to this e-mail.",
  },
  ar: {
    subject: "طلب إصلاح في {{place}}",
    intro: "وصلك من {{name}}، مستأجر {{place}}، طلب لإصلاح ما يلي:",
    repeated: "كان أول طلب في {{date}}.",
    reply: "للرد على {{name}}، رُدّ على هذه الرسالة.",
  },
});

export const renderRepairRequestMail = ({ problem, home, sender }, language) => {
  const t = wording(language);
  const values = { name: sender.displayName ?? sender.email, place: home.address ?? home.name };
  const [first] = listDatedSendings(problem);
  const paragraphs = [
    t("intro", values),
    problem.description,
    first && t("repeated", { date: formatFor(language).date(first.date) }),
    t("reply", values),
  ].filter(Boolean);
  return {
    ...mailLayout({ language, subject: t("subject", values), paragraphs }),
    replyTo: { name: values.name, address: sender.email },
  };
};
