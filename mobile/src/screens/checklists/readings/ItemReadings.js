import { groupReadings } from "@tendbook/domain/features/checklists/readings.js";
import { describeRange } from "@tendbook/domain/features/checklists/templates/describePoint.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chips, Section, Text } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { useReportWording } from "../../../hooks/useReportWording";
import ReadingChart from "./ReadingChart";
import ReadingRow from "./ReadingRow";

/** Older ones are in the chart, and each is on its entry in the history. */
const MAX_LISTED = 3;

const selectSeries = (view, itemId) => groupReadings(view.find("serviceRecords", { itemId }));

/** What was measured on an item, one kind of reading at a time. */
export default function ItemReadings({ item }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const series = useRecords(selectSeries, item.id);
  const [chosenKey, setChosenKey] = useState(null);
  if (!series.size) return null;

  const options = [...series].map(([value, [{ label }]]) => ({ value, label }));
  const key = series.has(chosenKey) ? chosenKey : options[0].value;
  const readings = series.get(key);
  const range = describeRange(readings[0], wording);
  return (
    <Section title={t("reading.many")}>
      <Chips
        scroll
        label={t("reading.which")}
        options={options}
        value={key}
        onChange={setChosenKey}
      />
      <Card>
        {readings.length > 1 && <ReadingChart readings={readings} />}
        {readings.slice(0, MAX_LISTED).map((reading, index) => (
          <ReadingRow key={index} title={wording.format.date(reading.date)} reading={reading} />
        ))}
        {range ? (
          <Text variant="small" tone="muted">
            {range}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
