import { useTranslation } from "react-i18next";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { memberName } from "../../selectors/business";
import { IconButton } from "../Common";

const CHANGES = {
  technician: { role: "admin", icon: "shield-plus-outline" },
  admin: { role: "technician", icon: "shield-remove-outline" },
};

/** Makes a technician an admin, or the other way round. Nothing for any other member. */
export default function RoleButton({ member }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const { role, icon } = CHANGES[member.role] ?? {};
  if (!role) return null;
  const title = t(`firm.roles.${role}.label`, { name: memberName(member) });
  const question = {
    title,
    message: t(`firm.roles.${role}.help`),
    action: t("commands.changeRole"),
    danger: false,
  };
  return (
    <IconButton
      icon={icon}
      tone="link"
      label={title}
      onPress={() => confirmedRun("changeRole", { id: member.id, role }, question)}
    />
  );
}
