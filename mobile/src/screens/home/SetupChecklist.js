import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Pill, Row, Section } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { findItems, findOfItems } from "../../selectors/equipment";

const selectProgress = (view, { id, scopes }) => ({
  item: findItems(view, { propertyId: id }).find(({ retiredDate }) => !retiredDate),
  hasDocument: findOfItems(view, "documents", { scope: scopes }).length > 0,
  hasTask: findOfItems(view, "tasks", { scope: scopes }).length > 0,
});

function Step({ name, icon, isDone, onPress }) {
  const { t } = useTranslation();
  const title = t(`home.setup.${name}`);
  if (!isDone)
    return (
      <Row icon={icon} title={title} subtitle={t(`home.setup.${name}Help`)} onPress={onPress} />
    );
  const donePill = <Pill tone="success" label={t("common.done")} />;
  return <Row icon="check" tone="success" title={title} trailing={donePill} />;
}

/** The first steps in the home of `workspace`, shown until it has a maintenance task. */
export default function SetupChecklist({ workspace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, hasDocument, hasTask } = useRecords(selectProgress, workspace);
  if (hasTask) return null;

  const addItem = () => navigation.navigate("ItemEditor", { propertyId: workspace.id });
  const addDocument = () => navigation.navigate("Item", { id: item.id, tab: "documents" });
  const buildPlan = () => navigation.navigate("PlanBuilder", { id: item.id });
  return (
    <Section title={t("home.setup.title")}>
      <Card rows>
        <Step name="item" icon="toolbox-outline" isDone={Boolean(item)} onPress={addItem} />
        <Step name="document" icon="paperclip" isDone={hasDocument} onPress={item && addDocument} />
        <Step name="plan" icon="calendar-check-outline" onPress={item && buildPlan} />
      </Card>
    </Section>
  );
}
