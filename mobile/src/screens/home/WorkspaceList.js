import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row, Section, SyncMark, VirtualRows } from "../../components/Common";
import AccessPill from "../../components/Members/AccessPill";
import { useWorkspace } from "../../context/WorkspaceContext";
import { WORKSPACE_ICONS } from "../../context/workspaces";

export default function WorkspaceList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, workspaces, switchTo } = useWorkspace();

  const open = ({ id, kind }) => {
    if (kind !== "business") navigation.navigate("Property", { id });
    else if (id === workspace.id) navigation.navigate("Business", { id });
    return switchTo(id);
  };

  return (
    <Section title={t("workspace.title")}>
      <Card rows>
        <VirtualRows
          rows={workspaces}
          renderRow={(one) => (
            <Row
              icon={WORKSPACE_ICONS[one.kind]}
              title={one.name}
              subtitle={one.address ?? t(`workspace.kinds.${one.kind}`)}
              onPress={() => open(one)}
            >
              {one.readOnly && <AccessPill propertyId={one.id} />}
              <SyncMark id={one.id} />
            </Row>
          )}
        />
      </Card>
    </Section>
  );
}
