import { cleanInput } from "@tendbook/domain/commands/run.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { ChoiceField, FormSheet, TextField, useRecordForm } from "../Fields";

/**
 * Invites someone to `scope`, a `{ scopeType, scopeId }`, in one of `roles`. `children` are further
 * fields, which start with the values in `extra`.
 */
export default function InviteSheet({ title, scope, roles, extra, onClose, children }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const form = useRecordForm({ inviteEmail: "", role: roles[0], ...extra });

  const send = async (values) => {
    const invitation = cleanInput("invite", { ...scope, ...values });
    await client.online((api) => api.post("/memberships", invitation));
    toast(t("people.sent", { email: invitation.inviteEmail }));
  };

  return (
    <FormSheet
      form={form}
      title={title ?? t("people.invite")}
      saveLabel={t("people.send")}
      onSave={send}
      onClose={onClose}
    >
      <TextField name="inviteEmail" kind="email" autoFocus label={t("common.email")} />
      {roles.length > 1 && (
        <ChoiceField
          name="role"
          label={t("people.role")}
          options={roles.map((value) => ({ value, label: t(`people.roles.${value}`) }))}
        />
      )}
      {children}
    </FormSheet>
  );
}
