import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { urgencyOn } from "@tendbook/domain/features/maintenance/dueDates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { TaskRow } from "../../components/Cards";
import { Chips, EmptyState, SearchBox } from "../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../components/Page";
import UnitFilter from "../../components/Rentals/UnitFilter";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { searchRows } from "../../hooks/useSearch";
import { useTicks } from "../../hooks/useTicks";
import { useToday } from "../../hooks/useToday";
import MarkSeveral, { TaskChoice } from "./MarkSeveral";
import Task from "./Task";
import { placesOf, placeToShow, selectTasksAt } from "./taskPlaces";

const titleOf = ({ title }) => [title];

const titled = (tasks, words) => {
  const found = new Set(searchRows(tasks, words, titleOf));
  return tasks.filter((task) => found.has(task));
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
  const { workspace, workspaces } = useWorkspace();
  const { open, openId } = useOpenRow("Task");
  const places = useMemo(() => placesOf(t, workspaces), [t, workspaces]);
  const place = placeToShow(places, params.place, workspace);
  const tasks = useRecords(selectTasksAt, place, params.unit);
  const { shown, ticks, ...ticking } = useTicking(tasks);
  const rows = useMemo(() => underHeadings(t, shown, today), [t, shown, today]);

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
    : { title: t("task.empty"), message: t("task.emptyHelp"), actions: [toEquipment] };
  const renderRow = (row) =>
    ticking.active ? (
      <TaskChoice task={row} ticks={ticks} />
    ) : (
      <TaskRow row={row} selected={row.id === openId} onPress={() => open(row.id)} />
    );

  return (
    <Split
      detail={openId && <Task id={openId} />}
      hint={tasks.length > 0 && { icon: "calendar-check-outline", title: t("task.choose") }}
    >
      <ListScreen
        title={t("tabs.Tasks")}
        actions={[ticking.offered && { ...toggle, onPress: ticking.toggle }]}
        {...{ header, rows, renderRow }}
        empty={<EmptyState icon="calendar-check-outline" {...empty} />}
        footer={
          ticking.active && <MarkSeveral shownTasks={shown} ticks={ticks} onDone={ticking.toggle} />
        }
      />
    </Split>
  );
}
