import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import CorrectAddressSheet, { CORRECTIONS } from "./CorrectAddressSheet";
import MailStatus from "./MailStatus";

/** `MailStatus` for an invitation or an offer, which can be readdressed or retried if it fails. */
export default function CorrectableMailStatus({ mail, failedTitle, actions = [] }) {
  const { t } = useTranslation();
  const client = useClient();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { capability } = COMMANDS.get(CORRECTIONS[mail.kind].command);
  const mayCorrect = usePermission(capability, mail);
  // Only a reply about the recipient is given as a `reason`. Any other failure is not the address's.
  const remedy = mail.reason
    ? { label: t("mail.correctAddress"), onPress: () => setIsCorrecting(true) }
    : { label: t("common.retry"), onPress: () => client.run("retryMail", { id: mail.id }) };

  return (
    <>
      <MailStatus
        mail={mail}
        failedTitle={failedTitle}
        actions={mayCorrect ? [remedy, ...actions] : actions}
      />
      {isCorrecting && <CorrectAddressSheet mail={mail} onClose={() => setIsCorrecting(false)} />}
    </>
  );
}
