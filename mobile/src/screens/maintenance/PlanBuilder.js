import { useNavigation } from "@react-navigation/native";
import { suggestTasks } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { getSuggestionKey } from "@tendbook/domain/features/equipment/catalog/taskTitles.js";
import { DEFAULT_LEAD_DAYS, firstDueFrom } from "@tendbook/domain/features/maintenance/dueDates.js";
import { isTaskCompleted } from "@tendbook/domain/features/maintenance/taskState.js";
import { getFirstDueDate } from "@tendbook/domain/features/setup/firstDueDate.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeRepeat, RowCard } from "../../components/Cards";
import { Button, Card, Inline, Notice, Section, Text } from "../../components/Common";
import PlannedRow from "../../components/Maintenance/PlannedRow";
import { Screen, withRecord } from "../../components/Page";
import LastDoneSheet from "../../components/Setup/LastDoneSheet";
import TaskGuidance from "../../components/Setup/TaskGuidance";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { selectItemTasks } from "../../selectors/equipment";

function SuggestionActions({ item, suggestion, title, dueDate }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const today = useToday();
  const [isAskingLastDone, setIsAskingLastDone] = useState(false);
  const { key: suggestionKey, intervalDays, intervalMonths } = suggestion;
  const input = { itemId: item.id, suggestionKey, title };

  const accept = (lastDoneDate) => client.run("acceptSuggestion", { ...input, lastDoneDate });
  const adjust = () =>
    navigation.navigate("TaskEditor", {
      ...input,
      ...(intervalMonths ? { intervalMonths, repeat: "intervalMonths" } : { intervalDays }),
      // A blank date follows the interval that the user types.
      ...(dueDate !== firstDueFrom(suggestion, today) && { nextDueDate: dueDate }),
    });

  return (
    <Inline>
      <Button
        size="small"
        icon="check"
        label={t("plan.accept")}
        aria-label={t("plan.acceptThis", { title })}
        onPress={() => accept()}
      />
      <Button
        size="small"
        kind="tonal"
        label={t("plan.adjust")}
        aria-label={t("plan.adjustThis", { title })}
        onPress={adjust}
      />
      <Button
        size="small"
        kind="plain"
        label={t("suggestion.lastDone")}
        aria-label={t("suggestion.lastDoneOf", { title })}
        onPress={() => setIsAskingLastDone(true)}
      />
      {isAskingLastDone && (
        <LastDoneSheet
          item={item}
          suggestion={suggestion}
          saveLabel={t("plan.accept")}
          onSave={accept}
          onClose={() => setIsAskingLastDone(false)}
        />
      )}
    </Inline>
  );
}

/** An accepted one keeps its place, so that a double tap cannot land on the next. */
function Suggestion({ item, suggestion, acceptedTask }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useViewer().user;
  const task = acceptedTask ?? {
    ...suggestion,
    title: t(`suggestions.${suggestion.key}`),
    leadDays: DEFAULT_LEAD_DAYS,
    nextDueDate: getFirstDueDate(suggestion, { item, today, timeZone }),
  };
  const { title, nextDueDate } = task;
  return (
    <Card>
      <View>
        <Text variant="strong">
          {t("plan.suggestion", { title, how: describeRepeat(t, task) })}
        </Text>
        <Text variant="small" tone="muted">
          {joinDetails(
            t("suggestion.dueOn", { date: format.date(nextDueDate) }),
            t("task.remindsBefore", { count: task.leadDays }),
          )}
        </Text>
      </View>
      <TaskGuidance suggestion={suggestion} />
      {acceptedTask ? (
        <Notice tone="success" message={t("plan.accepted")} />
      ) : (
        <SuggestionActions
          item={item}
          suggestion={suggestion}
          title={title}
          dueDate={nextDueDate}
        />
      )}
    </Card>
  );
}

function PlanBuilder({ row: item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemId = item.id;
  const tasks = useRecords(selectItemTasks, itemId).filter((task) => !isTaskCompleted(task));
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
        {suggestTasks(item).map((suggestion) => (
          <Suggestion
            key={suggestion.key}
            item={item}
            suggestion={suggestion}
            acceptedTask={tasksByKey.get(suggestion.key)}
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

export default withRecord("items", PlanBuilder, { capability: "edit" });
