import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DuePill, TaskRow } from "../../components/Cards";
import { IconButton, Row } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { dotted } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { usePlaceName } from "../../hooks/usePlaceName";
import { LogSheet } from "./MarkSeveral";

function FoldRow({ fold: { tasks, unitCount }, isExpanded, onToggle, onMarkDone }) {
  const { t } = useTranslation();
  const [soonest] = tasks;
  const placeName = usePlaceName({ propertyId: useRow("items", soonest.itemId)?.propertyId });
  const markDoneButton = usePermission("logWork", soonest) && (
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
      subtitle={dotted(t("several.units", { count: unitCount }), placeName)}
      trailing={markDoneButton}
      aria-expanded={isExpanded}
      onPress={onToggle}
    >
      <DuePill task={soonest} />
    </Row>
  );
}

/**
 * Shows the result of `foldTasks`. Returns a list's `rows` and `renderRow`, and the `logSheet` that
 * marks all of a fold done. `getRowProps(task)` returns more props for a task's row.
 */
export const useFoldedRows = (foldedRows, getRowProps) => {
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

  const renderTask = (task) => <TaskRow row={task} {...getRowProps?.(task)} />;
  const renderRow = (row) => {
    if (row.nestedTask) return <View style={styles.nested}>{renderTask(row.nestedTask)}</View>;
    if (!row.tasks) return renderTask(row);
    const isExpanded = Boolean(isExpandedById[row.id]);
    return (
      <FoldRow
        fold={row}
        isExpanded={isExpanded}
        onToggle={() => setIsExpandedById({ ...isExpandedById, [row.id]: !isExpanded })}
        onMarkDone={() => setLoggedTasks(row.tasks)}
      />
    );
  };
  const logSheet = loggedTasks && (
    <LogSheet tasks={loggedTasks} onClose={() => setLoggedTasks(null)} />
  );
  return { rows, renderRow, logSheet };
};

const styles = StyleSheet.create({ nested: { paddingStart: 20 } });
