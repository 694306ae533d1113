import { cleanInput } from "@tendbook/domain/commands/run.js";
import { getRecordField } from "@tendbook/domain/features/mail/mails.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { FormSheet, TextField, useRecordForm } from "../Fields";

/** The kinds of mail whose address is a `field` of their record, and the `command` that changes it. */
export const CORRECTIONS = {
  invitation: { command: "correctInvitation", table: "memberships", field: "inviteEmail" },
  handoverOffer: { command: "correctHandover", table: "handovers", field: "buyerEmail" },
};

export default function CorrectAddressSheet({ mail, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { command, table, field } = CORRECTIONS[mail.kind];
  const form = useRecordForm("correctAddress", { [field]: "" }, { id: mail.id, [field]: mail.to });

  const correctAddress = (values) => {
    const { id, ...input } = cleanInput(command, { ...values, id: mail[getRecordField(mail)] });
    return client.online((api) => api.post(`/${table}/${id}/correct`, input));
  };

  return (
    <FormSheet
      form={form}
      title={t("mail.correctAddress")}
      saveLabel={t("mail.send")}
      onSave={correctAddress}
      onClose={onClose}
    >
      <TextField name={field} kind="email" autoFocus label={t("common.email")} />
    </FormSheet>
  );
}
