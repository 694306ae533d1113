import { propertyAudience } from "@tendbook/domain/access/audiences.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isInUnit } from "../../components/Rentals/UnitFilter";
import { useRecords } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { selectOpenTasks } from "../../selectors/equipment";
import { findBuildings, selectUnits } from "../../selectors/rentals";

const EVERYWHERE = "all";
const BUILDINGS = "buildings";

/** The places whose tasks can be listed, as options with `scopes`. A building has a `propertyId`. */
const placesOf = (t, workspaces) => {
  const properties = workspaces.filter(({ kind }) => kind !== "business");
  const kept = properties.filter(({ sold }) => !sold);
  const buildings = kept.filter(({ kind }) => kind === "landlord");
  const together = (value, label, group) => ({
    value,
    label,
    scopes: unique(group.flatMap(({ scopes }) => scopes)),
  });
  const alone = ({ id, name, kind, scopes }) =>
    kind === "landlord"
      ? { value: id, label: name, scopes: [propertyAudience(id)], propertyId: id }
      : { value: id, label: name, scopes };
  const mixed = buildings.length > 1 && buildings.length < kept.length;
  return [
    together(EVERYWHERE, t("common.all"), kept),
    ...(mixed ? [together(BUILDINGS, t("several.allBuildings"), buildings)] : []),
    ...properties.map(alone),
  ];
};

/** Unless one is chosen, the narrowest place that spans the whole workspace. */
const placeToShow = (places, chosen, workspace) =>
  places.find(({ value }) => value === chosen) ??
  places.filter(({ scopes }) => workspace.scopes.every((scope) => scopes.includes(scope))).at(-1);

/** A place's tasks, soonest first. One day's stand in the order of a walk from door to door. */
const selectTasksAt = (view, { scopes, propertyId }, unit) => {
  const tasks = selectOpenTasks(view, scopes);
  const units = findBuildings(view, scopes).flatMap(({ id }) => selectUnits(view, id));
  if (!units.length) return tasks;
  const doors = new Map(units.map(({ id }, index) => [id, String(index).padStart(6, "0")]));
  // Like an item with no unit, a task with no item is the whole building's.
  const itemOf = ({ itemId }) => view.get("items", itemId) ?? {};
  return sortedBy(
    propertyId ? tasks.filter((task) => isInUnit(itemOf(task), unit)) : tasks,
    (task) => task.nextDueDate + (doors.get(itemOf(task).unitId) ?? ""),
  );
};

/** Returns the `places` to choose from, and the `place` and `tasks` that a route's params select. */
export const usePlaceTasks = (params) => {
  const { t } = useTranslation();
  const { workspace, workspaces } = useWorkspace();
  const places = useMemo(() => placesOf(t, workspaces), [t, workspaces]);
  const place = placeToShow(places, params.place, workspace) ?? places[0];
  return { places, place, tasks: useRecords(selectTasksAt, place, params.unit) };
};
