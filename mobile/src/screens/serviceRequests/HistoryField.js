import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, CheckRow, Section, Text } from "../../components/Common";
import { useField } from "../../components/Fields";
import { useFormat } from "../../hooks/useFormat";

const FIRST_ENTRY_COUNT = 3;

/** Edits `historyIds`: those of `entries` that go with the request. None starts ticked. */
export default function HistoryField({ entries }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: chosenIds, change } = useField("historyIds");
  const [showsAll, setShowsAll] = useState(false);
  if (!entries.length) return null;
  const shownEntries = entries.filter(
    ({ id }, index) => showsAll || index < FIRST_ENTRY_COUNT || chosenIds.includes(id),
  );
  const showAll = { label: t("serviceRequest.allHistory"), onPress: () => setShowsAll(true) };
  const setChosen = (id, isChosen) =>
    change(isChosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id));
  return (
    <Section
      title={t("serviceRequest.history")}
      action={shownEntries.length < entries.length && showAll}
    >
      <Text variant="small" tone="muted">
        {t("serviceRequest.historyHelp")}
      </Text>
      <Card rows>
        {shownEntries.map((entry) => (
          <CheckRow
            key={entry.id}
            title={entry.summary}
            subtitle={format.dateOf(entry, "date")}
            checked={chosenIds.includes(entry.id)}
            onChange={(isChosen) => setChosen(entry.id, isChosen)}
          />
        ))}
      </Card>
    </Section>
  );
}
