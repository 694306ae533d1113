import { listSnapshotFacts } from "@tendbook/domain/features/serviceRequests/templates/snapshotFacts.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "{{name}} asks for service",
    help: "The link has the details and any photos. Reply to this e-mail to agree on a time. After the work, enter what you did and your bill at the same link. It needs no account, and expires on {{date}}.",
    openRequest: "Open the request",
    openJob: "Open the job",
    withdrawn: "{{name}} withdrew their request",
    withdrawnHelp: "This work is no longer needed:",
  },
  ar: {
    subject: "طلب صيانة من {{name}}",
    help: "في الرابط التفاصيل والصور إن وُجدت. رُدّ على هذه الرسالة للاتفاق على موعد. بعد العمل، أدخل ما أنجزته وفاتورتك في الرابط نفسه. لا يحتاج إلى حساب، وتنتهي صلاحيته في {{date}}.",
    openRequest: "افتح الطلب",
    openJob: "افتح العمل",
    withdrawn: "سُحب طلب {{name}}",
    withdrawnHelp: "لم يعد هذا العمل مطلوبًا:",
  },
});

const replyToSender = (message, { senderName: name, senderEmail: address }) => ({
  ...message,
  replyTo: { name, address },
});

/** The address and the equipment stay behind the link, which can be ended if it went astray. */
export const renderRequestMail = (request, { url, expiryDate, language }) => {
  const t = wording(language);
  const message = mailLayout({
    language,
    subject: t("subject", { name: request.senderName }),
    paragraphs: [request.description, t("help", { date: formatFor(language).date(expiryDate) })],
    action: { label: t("openRequest"), url },
  });
  return replyToSender(message, request);
};

export const renderWithdrawalMail = (request, { language }) => {
  const t = wording(language);
  const message = mailLayout({
    language,
    subject: t("withdrawn", { name: request.senderName }),
    paragraphs: [t("withdrawnHelp"), request.description],
  });
  return replyToSender(message, request);
};

export const renderRequestedJobMail = ({ problem, request }, { url, language }) => {
  const t = wording(language);
  const { contact } = listSnapshotFacts(request, language);
  const message = mailLayout({
    language,
    subject: t("subject", { name: request.senderName }),
    paragraphs: [
      problem ?? "",
      ...contact.map(({ label, value }) => ({ title: label, body: value })),
    ],
    action: { label: t("openJob"), url },
  });
  return replyToSender(message, request);
};
