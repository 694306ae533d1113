import { useNavigation } from "@react-navigation/native";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { isLastInRole } from "@tendbook/domain/features/members/members.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useLayout } from "../../hooks/useLayout";
import { openTab } from "../../navigation/tabs";
import { IconButton, Inline, Pill, Row } from "../Common";
import InvitationMail from "../Mail/InvitationMail";
import { getTenureContext } from "../Properties/tenures";
import RoleButton from "./RoleButton";

/** A property always keeps an owner, and a business an admin. */
const selectMustStay = (view, member) => {
  const members = view.find("memberships", { scope: member.scope });
  return ["owner", "admin"].some((role) => isLastInRole(member, role, members));
};

export default function MemberRow({ row: member }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { confirm, toast } = useFeedback();
  const { wide } = useLayout();
  const mustStay = useRecords(selectMustStay, member);
  const property = useRow("properties", member.scopeId);
  const { id, inviteEmail: email } = member;
  const name = member.displayName ?? email;
  const isMe = member.userId === viewer.user.id;
  const invited = member.status === "invited";
  const inCharge = isPermitted(viewer, "invite", member);
  const ending = isMe ? "leave" : invited ? "withdraw" : "remove";

  const resend = async () => {
    await client.online((api) => api.post(`/memberships/${id}/resend`));
    toast(t("people.inviting", { email }));
  };
  const endMembership = async () => {
    const [title, message, action] = ["question", "help", "action"].map((part) =>
      t(`people.${ending}.${part}`, { name, context: member.role }),
    );
    if (!(await confirm({ title, message, action, danger: true }))) return;
    // A tenant's device lacks the other memberships, which decide whether the tenancy ends.
    const needsServer = invited || member.role === "tenant";
    if (needsServer) await client.online((api) => api.delete(`/memberships/${id}`));
    else await client.run("endMembership", { id });
    if (isMe) openTab(navigation, "Home");
  };

  const buttons = (
    <>
      {inCharge && !invited && !isMe && <RoleButton member={member} />}
      {invited && inCharge && (
        <IconButton
          icon="email-sync-outline"
          tone="link"
          label={t("people.resend", { name })}
          onPress={resend}
        />
      )}
      {(isMe || inCharge) && !mustStay && (
        <IconButton
          icon={isMe ? "exit-run" : "account-remove-outline"}
          tone="danger"
          label={t(`people.${ending}.label`, { name })}
          onPress={endMembership}
        />
      )}
    </>
  );

  // On a phone the buttons go under the name, because an e-mail address needs the whole width.
  return (
    <Row
      icon="account-outline"
      title={isMe ? t("people.you", { name }) : name}
      subtitle={member.displayName && email}
      trailing={wide && buttons}
    >
      <View style={styles.footer}>
        <Inline style={styles.pills}>
          <Pill label={t(`people.roles.${member.role}`, getTenureContext(property))} />
          {invited && <Pill tone="warning" icon="email-outline" label={t("people.invited")} />}
        </Inline>
        {!wide && buttons}
      </View>
      <InvitationMail membershipId={id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center" },
  pills: { flex: 1, gap: 4 },
});
