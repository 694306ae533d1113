import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Button, EmptyState } from "../../components/Common";
import PlannedRow from "../../components/Maintenance/PlannedRow";
import { useRecords } from "../../context/RecordsContext";
import { selectItemTasks } from "../../selectors/equipment";

export default function ItemPlan({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasks = useRecords(selectItemTasks, item.id);
  return (
    <>
      <RowCard rows={tasks} Row={PlannedRow} />
      {!tasks.length && (
        <EmptyState
          icon="calendar-check-outline"
          title={t("plan.empty")}
          message={editable && t("plan.emptyHelp")}
        />
      )}
      {editable && (
        <Button
          icon="plus"
          label={t(tasks.length ? "plan.addTasks" : "plan.build")}
          onPress={() => navigation.navigate("PlanBuilder", { id: item.id })}
        />
      )}
    </>
  );
}
