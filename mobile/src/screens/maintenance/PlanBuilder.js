import { useNavigation } from "@react-navigation/native";
import { suggestTasks } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { getSuggestionKey } from "@tendbook/domain/features/equipment/catalog/taskTitles.js";
import { DEFAULT_LEAD_DAYS } from "@tendbook/domain/features/maintenance/dueDates.js";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeRepeat, RowCard } from "../../components/Cards";
import { Button, Card, Inline, Notice, Section, Text } from "../../components/Common";
import PlannedRow from "../../components/Maintenance/PlannedRow";
import { Screen, withRecord } from "../../components/Page";
import { useClient, useRecords } from "../../context/RecordsContext";
import { selectItemTasks } from "../../selectors/equipment";

/** An accepted one keeps its place, so that a double tap cannot land on the next. */
function Suggestion({ suggestion, acceptedTask }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { itemId, suggestionKey } = suggestion;
  const task = acceptedTask ?? suggestion;
  const { title } = task;
  return (
    <Card>
      <View>
        <Text variant="strong">
          {t("plan.suggestion", { title, how: describeRepeat(t, task) })}
        </Text>
        <Text variant="small" tone="muted">
          {t("task.remindsBefore", { count: task.leadDays ?? DEFAULT_LEAD_DAYS })}
        </Text>
      </View>
      {acceptedTask ? (
        <Notice tone="success" message={t("plan.accepted")} />
      ) : (
        <Inline>
          <Button
            size="small"
            icon="check"
            label={t("plan.accept")}
            aria-label={t("plan.acceptThis", { title })}
            onPress={() => client.run("acceptSuggestion", { itemId, suggestionKey, title })}
          />
          <Button
            size="small"
            kind="tonal"
            label={t("plan.adjust")}
            aria-label={t("plan.adjustThis", { title })}
            onPress={() => navigation.navigate("TaskEditor", suggestion)}
          />
        </Inline>
      )}
    </Card>
  );
}

function PlanBuilder({ row: item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemId = item.id;
  const tasks = useRecords(selectItemTasks, itemId);
  const suggestions = suggestTasks(item).map(({ key, intervalDays }) => ({
    itemId,
    suggestionKey: key,
    title: t(`suggestions.${key}`),
    intervalDays,
  }));
  const tasksByKey = new Map(tasks.map((task) => [getSuggestionKey(task), task]));

  const footer = (
    <Inline>
      <Button
        grow
        kind="tonal"
        icon="plus"
        label={t("plan.addOwn")}
        onPress={() => navigation.navigate("TaskEditor", { itemId })}
      />
      <Button grow label={t("common.done")} onPress={navigation.goBack} />
    </Inline>
  );

  return (
    <Screen title={t("plan.title")} footer={footer}>
      <Section title={t("plan.suggestedFor", { name: item.name })}>
        <Text variant="small" tone="muted">
          {t("plan.guidance")}
        </Text>
        {suggestions.map((suggestion) => (
          <Suggestion
            key={suggestion.suggestionKey}
            suggestion={suggestion}
            acceptedTask={tasksByKey.get(suggestion.suggestionKey)}
          />
        ))}
      </Section>
      {tasks.length > 0 && (
        <Section title={t("plan.yours")}>
          <RowCard rows={tasks} Row={PlannedRow} trailing={undefined} />
        </Section>
      )}
    </Screen>
  );
}

export default withRecord("items", PlanBuilder);
