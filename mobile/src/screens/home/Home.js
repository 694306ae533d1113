import { useTranslation } from "react-i18next";
import { Banner, Card, EmptyState } from "../../components/Common";
import { Screen } from "../../components/Page";
import { Slot, useSlot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import WorkspaceList from "./WorkspaceList";

function FirstSteps({ navigation }) {
  const { t } = useTranslation();
  const actions = [
    {
      label: t("home.addFirst"),
      icon: "plus",
      onPress: () => navigation.navigate("PropertyEditor"),
    },
    {
      label: t("home.createBusiness"),
      icon: "briefcase-outline",
      onPress: () => navigation.navigate("BusinessEditor"),
    },
  ];
  return (
    <Screen>
      <Banner title={t("start.title")} message={t("signIn.pitch")} />
      <Slot name="homeNotices" />
      <Card>
        <EmptyState
          icon="home-plus-outline"
          title={t("home.emptyTitle")}
          message={t("home.emptyHelp")}
          actions={actions}
        />
      </Card>
    </Screen>
  );
}

export default function Home({ navigation }) {
  const { workspace } = useWorkspace();
  const { Overview } =
    useSlot("overviews").find(({ kinds }) => kinds.includes(workspace.kind)) ?? {};
  if (!Overview) return <FirstSteps navigation={navigation} />;
  return <Overview notices={<Slot name="homeNotices" />} workspaceList={<WorkspaceList />} />;
}
