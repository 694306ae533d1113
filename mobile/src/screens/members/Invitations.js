import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { selectWorkspaces } from "../../context/workspaces";
import { useFeedback } from "../../hooks/useFeedback";
import { selectInvitations } from "../../selectors/members";

/** The workspace that an accepted invitation leads to. For a tenant, that is their own home. */
const workspaceIdOf = async ({ view, user }, { role, scope, scopeId }) => {
  if (role !== "tenant") return scopeId;
  const workspaces = selectWorkspaces(view, await loadViewer(view, user));
  return workspaces.find(({ scopes }) => scopes.includes(scope))?.id ?? null;
};

function Invitation({ memberships }) {
  const { t } = useTranslation();
  const client = useClient();
  const { confirm } = useFeedback();
  const { switchTo } = useWorkspace();
  const [membership] = memberships;
  const { id, invitedByName, role } = membership;
  const scopeName = memberships
    .map((one) => one.scopeName)
    .sort()
    .join(t("invitation.separator"));

  const accept = async () => {
    await client.online((api) => api.post(`/memberships/${id}/accept`));
    await switchTo(await workspaceIdOf(client, membership));
  };
  const decline = async () => {
    const question = {
      title: t("invitation.declineQuestion"),
      action: t("invitation.decline"),
      danger: true,
    };
    if (await confirm(question)) await client.online((api) => api.delete(`/memberships/${id}`));
  };

  return (
    <Notice
      icon="email-open-outline"
      title={t("invitation.title", { invitedByName, scopeName })}
      message={t(`invitation.as.${role}`)}
      actions={[
        { label: t("invitation.accept"), onPress: accept },
        { label: t("invitation.decline"), kind: "plain", onPress: decline },
      ]}
    />
  );
}

export default function Invitations() {
  const invitations = useRecords(selectInvitations, useClient().user);
  return invitations.map((memberships) => (
    <Invitation key={memberships[0].id} memberships={memberships} />
  ));
}
