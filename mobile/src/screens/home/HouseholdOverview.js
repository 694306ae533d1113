import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TaskRow } from "../../components/Cards";
import { Screen } from "../../components/Page";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useToday } from "../../hooks/useToday";
import { openTab } from "../../navigation/tabs";
import { AgeingRow, ExpiringRow, ShoppingCard, UnplannedCard } from "./attentionRows";
import AttentionSection from "./AttentionSection";
import Greeting from "./Greeting";
import { selectAttention } from "./selectAttention";
import SetupChecklist from "./SetupChecklist";

/** What needs attention, worst first. */
export default function HouseholdOverview({ notices, workspaceList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, workspaces } = useWorkspace();
  const attention = useRecords(selectAttention, useViewer(), workspaces, useToday());
  const { id: propertyId, kind, readOnly } = workspace;
  const fab = !readOnly && {
    label: t("item.add"),
    onPress: () => navigation.navigate("ItemEditor", { propertyId }),
  };
  const openTasks = () => openTab(navigation, "Tasks", { place: "all" });

  return (
    <Screen fab={fab}>
      <Greeting attention={attention} />
      {notices}
      <AttentionSection
        title={t("task.groups.overdue")}
        rows={attention.overdue}
        Row={TaskRow}
        onSeeAll={openTasks}
      />
      <AttentionSection title={t("home.ageing")} rows={attention.ageing} Row={AgeingRow} />
      <AttentionSection title={t("home.expiring")} rows={attention.expiring} Row={ExpiringRow} />
      <Slot name="homeSections" />
      <AttentionSection
        title={t("task.groups.soon")}
        rows={attention.soon}
        Row={TaskRow}
        onSeeAll={openTasks}
      />
      <ShoppingCard />
      <Slot name="homeToDos" />
      {!readOnly && <UnplannedCard workspace={workspace} />}
      {kind === "home" && !readOnly && <SetupChecklist workspace={workspace} />}
      {workspaceList}
    </Screen>
  );
}
