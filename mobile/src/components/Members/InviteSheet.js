import { listScopeRoles } from "@tendbook/domain/access/roles.js";
import { cleanInput } from "@tendbook/domain/commands/run.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { FormSheet, TextField, useRecordForm } from "../Fields";
import { useRoleField } from "./useRoleField";

/**
 * Invites someone to `scope`, a `{ scopeType, scopeId }`. `children` are further
 * fields, which start with the values in `extra`.
 */
export default function InviteSheet({ title, scope, extra, onClose, children }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const form = useRecordForm("invite", {
    inviteEmail: "",
    role: listScopeRoles(scope.scopeType)[0],
    ...extra,
  });
  const role = useRoleField(form, scope);

  const send = async (values) => {
    const invitation = cleanInput("invite", {
      ...scope,
      ...values,
      disclosures: role.listDecisions(),
    });
    await client.online((api) => api.post("/memberships", invitation));
    toast(t("people.inviting", { email: invitation.inviteEmail }));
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
      {role.field}
      {children}
      {role.review}
    </FormSheet>
  );
}
