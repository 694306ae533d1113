import CorrectableMailStatus from "../../components/Mail/CorrectableMailStatus";
import { useRecords } from "../../context/RecordsContext";
import { selectOfferMail } from "../../selectors/mail";

/** The state of an open offer's mail, which only its sellers can see. */
export default function OfferMail({ handoverId }) {
  const mail = useRecords(selectOfferMail, handoverId);
  return mail && <CorrectableMailStatus mail={mail} />;
}
