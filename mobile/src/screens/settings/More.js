import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useSyncStatus, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useSignOut } from "../../hooks/useSignOut";

export default function More({ navigation }) {
  const { t } = useTranslation();
  const { user } = useViewer();
  const { workspace } = useWorkspace();
  const { askThenSignOut } = useSignOut();
  const count = useSyncStatus(({ outbox }) => outbox.length);
  const to = (screen, params) => () => navigation.navigate(screen, params);

  return (
    <Screen title={t("tabs.More")}>
      {workspace.id && (
        <Card rows>
          <Row
            icon="account-multiple-outline"
            title={t(workspace.kind === "business" ? "people.team" : "people.title")}
            subtitle={workspace.name}
            onPress={to("People", { id: workspace.id })}
          />
          <Slot name="moreLinks" workspace={workspace} />
        </Card>
      )}
      {workspace.id && !workspace.readOnly && (
        <Card rows>
          <Slot name="moreSetupLinks" workspace={workspace} />
          <Row
            icon="trash-can-outline"
            title={t("trash.title")}
            subtitle={t("trash.keeps")}
            onPress={to("Trash")}
          />
        </Card>
      )}
      <Card rows>
        <Row
          icon="cloud-upload-outline"
          title={t("outbox.title")}
          subtitle={count ? t("outbox.count", { count }) : t("outbox.empty")}
          onPress={to("Outbox")}
        />
        <Row
          icon="cog-outline"
          title={t("settings.title")}
          subtitle={user.email}
          onPress={to("Settings")}
        />
        <Row
          icon="logout"
          tone="danger"
          title={t("signOut.action")}
          trailing={null}
          onPress={askThenSignOut}
        />
      </Card>
    </Screen>
  );
}
