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

/** The state of the mail about the user's last step on a problem. */
export default function SentMailStatus({ problemId }) {
  return <MailStatus mail={useRecords(selectLastMail, problemId, useViewer().user.id)} />;
}
