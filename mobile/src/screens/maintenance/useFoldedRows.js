import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DuePill, TaskRow } from "../../components/Cards";
import { IconButton, Row } from "../../components/Common";
import { useRecords, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { usePlaceName } from "../../hooks/usePlaceName";
import { selectAssigneeName } from "../../selectors/assignees";
import { describeUnit } from "../../selectors/rentals";
import { LogSheet } from "./MarkSeveral";

function FoldRow({ fold: { tasks, unitCount }, isExpanded, onToggle, onMarkDone }) {
  const { t } = useTranslation();
  const [soonest] = tasks;
  const placeName = usePlaceName({ propertyId: useRow("items", soonest.itemId)?.propertyId });
  const markDoneButton = usePermission("logWork", soonest) && onMarkDone && (
    <IconButton
      tinted
      icon="check-all"
      label={t("several.markThese", { title: soonest.title })}
      onPress={onMarkDone}
    />
  );
  return (
    <Row
      icon={isExpanded ? "chevron-up" : "chevron-down"}
      title={soonest.title}
      subtitle={joinDetails(t("several.units", { count: unitCount }), placeName)}
      trailing={markDoneButton}
      aria-expanded={isExpanded}
      onPress={onToggle}
    >
      <DuePill task={soonest} />
    </Row>
  );
}

/** Its fold has the title and the building, so it is named by its unit. */
function NestedTaskRow({ row: task, ...props }) {
  const item = useRow("items", task.itemId);
  const unit = useRow("units", item?.unitId);
  const subtitle = joinDetails(item?.name, useRecords(selectAssigneeName, task));
  return (
    <View style={styles.nested}>
      <TaskRow
        row={task}
        title={unit ? describeUnit(unit.label) : task.title}
        subtitle={subtitle}
        {...props}
      />
    </View>
  );
}

/**
 * Shows the result of `foldTasks`. Returns a list's `rows` and `renderRow`, and the `logSheet` that
 * marks all of a fold done. `getRowProps(task)` returns more props for a task's row.
 */
export const useFoldedRows = (foldedRows, { getRowProps, canMarkDone = true }) => {
  const [isExpandedById, setIsExpandedById] = useState({});
  const [loggedTasks, setLoggedTasks] = useState(null);
  const rows = useMemo(
    () =>
      foldedRows.flatMap((row) =>
        isExpandedById[row.id]
          ? [row, ...row.tasks.map((task) => ({ id: task.id, nestedTask: task }))]
          : row,
      ),
    [foldedRows, isExpandedById],
  );

  const getProps = (task) => ({
    row: task,
    ...(!canMarkDone && { trailing: undefined }),
    ...getRowProps?.(task),
  });
  const renderRow = (row) => {
    if (row.nestedTask) return <NestedTaskRow {...getProps(row.nestedTask)} />;
    if (!row.tasks) return <TaskRow {...getProps(row)} />;
    const isExpanded = Boolean(isExpandedById[row.id]);
    return (
      <FoldRow
        fold={row}
        isExpanded={isExpanded}
        onToggle={() => setIsExpandedById({ ...isExpandedById, [row.id]: !isExpanded })}
        onMarkDone={canMarkDone && (() => setLoggedTasks(row.tasks))}
      />
    );
  };
  const logSheet = loggedTasks && (
    <LogSheet tasks={loggedTasks} onClose={() => setLoggedTasks(null)} />
  );
  return { rows, renderRow, logSheet };
};

const styles = StyleSheet.create({ nested: { paddingStart: 20 } });
