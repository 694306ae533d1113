import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import UnitFilter from "../../components/Rentals/UnitFilter";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { usePermission } from "../../hooks/usePermission";
import { searchRows } from "../../hooks/useSearch";
import { useTicks } from "../../hooks/useTicks";
import { useToday } from "../../hooks/useToday";
import { foldTasks } from "./foldTasks";
import MarkSeveral, { TaskChoice } from "./MarkSeveral";
import Task from "./Task";
import { usePlaceTasks } from "./taskPlaces";
import { useFoldedRows } from "./useFoldedRows";
import YearGlance from "./YearGlance";

/** A shorter list is taken in at a glance as it is. */
const MIN_YEAR_TASKS = 4;

const titleOf = ({ title }) => [title];

const titled = (tasks, words) => {
  const found = new Set(searchRows(tasks, words, titleOf));
  return tasks.filter((task) => found.has(task));
};

const selectRowsByUrgency = (view, t, tasks, today, isFolded) => {
  const urgencyOf = urgencyOn(today);
  return [...groupBy(tasks, ({ nextDueDate }) => urgencyOf(nextDueDate))].flatMap(
    ([urgency, group]) => [
      { heading: t(`task.groups.${urgency}`), tone: urgency === "overdue" ? "danger" : "text" },
      ...(isFolded ? foldTasks(view, group, urgency) : group),
    ],
  );
};

/** While several tasks are being ticked, the list holds the user's own that match the `query`. */
const useTicking = (tasks) => {
  const viewer = useViewer();
  const ticks = useTicks();
  const [active, setActive] = useState(false);
  const [query, setQuery] = useState("");
  const words = useDeferredValue(query).trim();
  const own = useMemo(
    () => tasks.filter((task) => isPermitted(viewer, "logWork", task)),
    [tasks, viewer],
  );
  const found = useMemo(() => (words ? titled(own, words) : own), [own, words]);
  const toggle = () => {
    setActive(!active);
    setQuery("");
    ticks.clear();
  };
  return {
    active,
    offered: active || own.length > 1,
    shown: active ? found : tasks,
    ticks,
    query,
    setQuery,
    toggle,
  };
};

export default function Tasks({ route: { params = {} }, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { workspace } = useWorkspace();
  const { open, openId } = useOpenRow("Task");
  const { places, place, tasks } = usePlaceTasks(params);
  const { shown, ticks, ...ticking } = useTicking(tasks);
  const folded = useFoldedRows(useRecords(selectRowsByUrgency, t, shown, today, !ticking.active), {
    getRowProps: ({ id }) => ({ selected: id === openId, onPress: () => open(id) }),
  });
  const shownProperty = useRow("properties", place.value);
  const property = useRow("properties", shownProperty?.id ?? workspace.id);
  const fab = usePermission("edit", property) &&
    !ticking.active && {
      label: t("task.add"),
      onPress: () => navigation.navigate("TaskEditor", { propertyId: property.id }),
    };

  const header = (
    <>
      <Slot name="taskNotices" />
      {places.length > 2 && (
        <Chips
          scroll
          label={t("property.one")}
          options={places}
          value={place.value}
          onChange={(value) => navigation.setParams({ place: value, unit: undefined })}
        />
      )}
      {place.propertyId && (
        <UnitFilter
          propertyId={place.propertyId}
          value={params.unit}
          onChange={(unit) => navigation.setParams({ unit })}
        />
      )}
      {!ticking.active && tasks.length >= MIN_YEAR_TASKS && (
        <YearGlance
          tasks={tasks}
          onPress={() => navigation.navigate("TaskYear", { place: place.value, unit: params.unit })}
        />
      )}
      {ticking.active && (
        <SearchBox label={t("several.search")} value={ticking.query} onChange={ticking.setQuery} />
      )}
    </>
  );
  const toggle = ticking.active
    ? { icon: "close", label: t("common.cancel") }
    : { icon: "checkbox-multiple-marked-outline", label: t("several.select") };
  const toEquipment = {
    label: t("task.openEquipment"),
    onPress: () => navigation.navigate("PropertyItems", { id: place.propertyId ?? workspace.id }),
  };
  const empty = tasks.length
    ? { title: t("search.nothing"), message: t("search.nothingHelp") }
    : {
        title: t(workspace.sold ? "task.emptySold" : "task.empty"),
        message: !workspace.readOnly && t("task.emptyHelp"),
        actions: [toEquipment],
      };
  const renderRow = (row) =>
    ticking.active ? <TaskChoice task={row} ticks={ticks} /> : folded.renderRow(row);

  return (
    <Split
      detail={openId && <Task id={openId} />}
      hint={tasks.length > 0 && { icon: "calendar-check-outline", title: t("task.choose") }}
    >
      <ListScreen
        title={t("tabs.Tasks")}
        actions={[ticking.offered && { ...toggle, onPress: ticking.toggle }]}
        rows={folded.rows}
        {...{ header, renderRow, fab }}
        empty={<EmptyState icon="calendar-check-outline" {...empty} />}
        footer={
          ticking.active && <MarkSeveral shownTasks={shown} ticks={ticks} onDone={ticking.toggle} />
        }
      />
      {folded.logSheet}
    </Split>
  );
}
