import { useRecords } from "../../context/RecordsContext";
import { selectInvitationMail } from "../../selectors/mail";
import CorrectableMailStatus from "./CorrectableMailStatus";

/** The state of an open invitation's mail. */
export default function InvitationMail({ membershipId }) {
  const mail = useRecords(selectInvitationMail, membershipId);
  return mail && <CorrectableMailStatus mail={mail} />;
}
