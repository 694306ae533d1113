import { listScopeRoles } from "@tendbook/domain/access/roles.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { memberName } from "../../selectors/business";
import { IconButton } from "../Common";
import { FormSheet, useRecordForm } from "../Fields";
import { useRoleField } from "./useRoleField";

function RoleSheet({ member, title, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("role", { role: "" }, member);
  const { field, review, listDecisions } = useRoleField(form, member);
  const save = ({ role }) =>
    client.run("changeRole", { id: member.id, role, disclosures: listDecisions() });
  return (
    <FormSheet {...{ form, title, onClose }} saveLabel={t("commands.changeRole")} onSave={save}>
      {field}
      {review}
    </FormSheet>
  );
}

/** Changes a member's role. Nothing where there is no other role, as for a tenant. */
export default function RoleButton({ member }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (listScopeRoles(member.scopeType).length < 2) return null;
  const title = t("people.changeRole", { name: memberName(member) });
  return (
    <>
      <IconButton
        icon="shield-edit-outline"
        tone="link"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RoleSheet member={member} title={title} onClose={() => setIsOpen(false)} />}
    </>
  );
}
