import { needsAttention } from "@tendbook/domain/features/mail/mails.js";
import MailStatus from "../../../components/Mail/MailStatus";
import { useRecords, useViewer } from "../../../context/RecordsContext";
import { latestFirst } from "../../../selectors/rentals";

/** One step can be mailed to several people, and a failure among those comes first. */
const selectLastMail = (view, problemId, senderId) => {
  const mails = latestFirst(view.find("mails", { problemId, senderId }));
  const lastMails = mails.filter(({ createdAt }) => createdAt === mails[0].createdAt);
  return lastMails.find(needsAttention) ?? lastMails[0] ?? null;
};

const isAboutLastStep = (mail, problem, steps) =>
  problem.status === "resolved"
    ? mail.kind === "problemResolved"
    : steps.every(({ createdAt }) => createdAt <= mail.createdAt);

/** The state of the mail about the user's last step. Under a later step, only a failure shows. */
export default function SentMailStatus({ problem, steps }) {
  const mail = useRecords(selectLastMail, problem.id, useViewer().user.id);
  if (mail?.status === "sent" && !isAboutLastStep(mail, problem, steps)) return null;
  return <MailStatus mail={mail} />;
}
