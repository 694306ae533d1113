import { useTranslation } from "react-i18next";
import { Card, Section } from "../../../components/Common";
import ReadingRow from "./ReadingRow";

export default function EntryReadings({ entry: { readings } }) {
  const { t } = useTranslation();
  if (!readings) return null;
  return (
    <Section title={t("reading.many")}>
      <Card>
        {readings.map((reading, index) => (
          <ReadingRow key={index} title={reading.label} reading={reading} />
        ))}
      </Card>
    </Section>
  );
}
