import { useNavigation } from "@react-navigation/native";
import { getRecordField } from "@tendbook/domain/features/mail/mails.js";
import { useTranslation } from "react-i18next";
import CorrectableMailStatus from "../../components/Mail/CorrectableMailStatus";
import { CORRECTIONS } from "../../components/Mail/CorrectAddressSheet";
import MailStatus from "../../components/Mail/MailStatus";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { selectUndeliveredMails } from "../../selectors/mail";

const RECORD_SCREENS = {
  jobId: "Job",
  inspectionId: "Inspection",
  problemId: "Problem",
  serviceRequestId: "ServiceRequest",
};

function UndeliveredMail({ mail }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const field = getRecordField(mail);
  const screen = RECORD_SCREENS[field];
  const subject = t([`mail.kinds.${mail.kind}`, "mail.kinds.default"], { to: mail.to });
  const actions = [
    screen && {
      label: t("mail.open"),
      onPress: () => navigation.navigate(screen, { id: mail[field] }),
    },
    {
      label: t("mail.dismiss"),
      kind: "plain",
      onPress: () => client.run("dismissMail", { id: mail.id }),
    },
  ].filter(Boolean);

  const Status = CORRECTIONS[mail.kind] ? CorrectableMailStatus : MailStatus;
  const title = t("mail.undelivered", { subject, context: mail.failure });
  return <Status mail={mail} failedTitle={title} actions={actions} />;
}

export default function UndeliveredMails() {
  const mails = useRecords(selectUndeliveredMails, useViewer().user);
  return mails.map((mail) => <UndeliveredMail key={mail.id} mail={mail} />);
}
