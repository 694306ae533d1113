import { urgencyOn } from "@tendbook/domain/rules/dueDates.js";
import { groupBy, unique } from "@tendbook/domain/rules/lists.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TaskRow } from "../../components/Cards";
import { Chips, EmptyState } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useToday } from "../../hooks/useToday";
import { selectOpenTasks } from "../../selectors/equipment";
import Task from "./Task";

const EVERYWHERE = "all";

const selectTasks = (view, places, place) => {
  const chosen = places.filter(({ id }) => place === EVERYWHERE || id === place);
  return selectOpenTasks(view, unique(chosen.flatMap(({ scopes }) => scopes)));
};

const underHeadings = (t, tasks, today) => {
  const urgencyOf = urgencyOn(today);
  return [...groupBy(tasks, ({ nextDueDate }) => urgencyOf(nextDueDate))].flatMap(
    ([urgency, group]) => [
      { heading: t(`task.groups.${urgency}`), tone: urgency === "overdue" ? "danger" : "text" },
      ...group,
    ],
  );
};

export default function Tasks({ route, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { workspace, workspaces } = useWorkspace();
  const { open, openId } = useOpenRow("Task");
  const places = useMemo(() => workspaces.filter(({ kind }) => kind !== "business"), [workspaces]);
  const place = route.params?.place ?? workspace.id;
  const tasks = useRecords(selectTasks, places, place);
  const rows = useMemo(() => underHeadings(t, tasks, today), [t, tasks, today]);

  const filters = [
    { value: EVERYWHERE, label: t("common.all") },
    ...places.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const filter = places.length > 1 && (
    <Chips
      scroll
      label={t("property.one")}
      options={filters}
      value={place}
      onChange={(value) => navigation.setParams({ place: value })}
    />
  );
  const toEquipment = {
    label: t("task.openEquipment"),
    onPress: () => navigation.navigate("PropertyItems", { id: workspace.id }),
  };

  return (
    <Split
      detail={openId && <Task id={openId} />}
      hint={tasks.length > 0 && { icon: "calendar-check-outline", title: t("task.choose") }}
    >
      <ListScreen
        title={t("tabs.Tasks")}
        header={
          <>
            <Slot name="taskNotices" />
            {filter}
          </>
        }
        rows={rows}
        renderRow={(row) => (
          <TaskRow row={row} selected={row.id === openId} onPress={() => open(row.id)} />
        )}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            title={t("task.empty")}
            message={t("task.emptyHelp")}
            actions={[toEquipment]}
          />
        }
      />
    </Split>
  );
}
