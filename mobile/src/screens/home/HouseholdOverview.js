import { useNavigation } from "@react-navigation/native";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { warrantyStatus } from "@tendbook/domain/features/equipment/warranty.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { RowCard, TaskRow } from "../../components/Cards";
import { Banner, Section } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { openTab } from "../../navigation/tabs";
import { findItems, findOfItems, selectOpenTasks } from "../../selectors/equipment";
import ExpiringWarranties from "./ExpiringWarranties";
import SetupChecklist from "./SetupChecklist";

const MOST_SHOWN = 4;

const selectAttention = (view, viewer, workspaces, today) => {
  const scope = unique(
    workspaces
      .filter(({ kind, sold }) => kind !== "business" && !sold)
      .flatMap(({ scopes }) => scopes),
  );
  const tasks = selectOpenTasks(view, scope);
  const urgencyOf = urgencyOn(today);
  const withUrgency = (urgency) =>
    tasks.filter(({ nextDueDate }) => urgencyOf(nextDueDate) === urgency);
  const expiring = findOfItems(view, "warranties", { scope }).filter(
    (one) => warrantyStatus(one, today) === "expiring",
  );
  const hasOwnItems = findItems(view, { scope }).some(
    (item) => !item.retiredDate && isPermitted(viewer, "edit", item),
  );
  return {
    overdue: withUrgency("overdue"),
    soon: withUrgency("soon"),
    next: tasks[0],
    expiring: sortedBy(expiring, ({ endDate, id }) => endDate + id),
    hasOwnItems,
  };
};

function Greeting({ overdue, soon, next, hasOwnItems }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName } = useViewer().user;
  const eyebrow = displayName && t("home.hello", { name: displayName });
  const dueSoon = soon.length > 0 && t("home.dueSoon", { count: soon.length });
  const upNext = next && t("home.next", { title: next.title, date: format.date(next.nextDueDate) });

  if (overdue.length)
    return (
      <Banner
        eyebrow={eyebrow}
        title={t("home.overdue", { count: overdue.length })}
        message={dueSoon}
      />
    );
  if (next)
    return <Banner eyebrow={eyebrow} title={dueSoon || t("home.caughtUp")} message={upNext} />;
  const nextStep = t(hasOwnItems ? "home.noPlanHelp" : "home.nothingDueHelp");
  return <Banner eyebrow={eyebrow} title={t("home.nothingDue")} message={nextStep} />;
}

export default function HouseholdOverview({ notices, workspaceList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, workspaces } = useWorkspace();
  const attention = useRecords(selectAttention, useViewer(), workspaces, useToday());
  const due = [...attention.overdue, ...attention.soon];
  const fab = !workspace.readOnly && {
    label: t("item.add"),
    onPress: () => navigation.navigate("ItemEditor", { propertyId: workspace.id }),
  };

  return (
    <Screen fab={fab}>
      <Greeting {...attention} />
      {notices}
      {due.length > 0 && (
        <Section
          title={t("home.due")}
          action={{
            label: t("common.seeAll"),
            onPress: () => openTab(navigation, "Tasks", { place: "all" }),
          }}
        >
          <RowCard rows={due.slice(0, MOST_SHOWN)} Row={TaskRow} />
        </Section>
      )}
      <ExpiringWarranties warranties={attention.expiring} limit={MOST_SHOWN} />
      {workspace.kind === "home" && !workspace.readOnly && <SetupChecklist workspace={workspace} />}
      {workspaceList}
    </Screen>
  );
}
