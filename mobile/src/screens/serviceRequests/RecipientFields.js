import { useTranslation } from "react-i18next";
import { ChoiceField, SelectField, TextField } from "../../components/Fields";
import { OTHER_RECIPIENT } from "./selectors";

const MAX_CHIPS = 5;

/** Edits `recipientKey` and, while `recipient` is none of the known `recipients`, `email`. */
export default function RecipientFields({ recipients, recipient }) {
  const { t } = useTranslation();
  const options = [
    ...recipients.map(({ key, name }) => ({ value: key, label: name })),
    { value: OTHER_RECIPIENT, label: t("serviceRequest.otherRecipient") },
  ];
  const Picker = options.length > MAX_CHIPS ? SelectField : ChoiceField;
  const hint = recipient?.businessId
    ? t("serviceRequest.firmHelp")
    : t("serviceRequest.contactHelp", { email: recipient?.email });
  return (
    <>
      {recipients.length > 0 && (
        <Picker
          name="recipientKey"
          label={t("serviceRequest.recipient")}
          options={options}
          hint={recipient && hint}
        />
      )}
      {!recipient && (
        <TextField
          name="email"
          kind="email"
          label={t("serviceRequest.email")}
          hint={t("serviceRequest.mailHelp")}
        />
      )}
    </>
  );
}
