import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row, Section, Text } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { selectWaitingReports } from "../../selectors/reports";
import VoidPill from "./VoidPill";

/** On Home: the reports that firms have sent to the user's address. */
export default function WaitingReports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const waiting = useRecords(selectWaitingReports);
  if (!waiting.length) return null;

  return (
    <Section title={t("delivery.waiting", { count: waiting.length })}>
      <Card rows>
        {waiting.map(({ id, sheet }) => (
          <Row
            key={id}
            icon="file-document-plus-outline"
            tone="accent"
            title={sheet.firm.name}
            subtitle={joinDetails(
              format.date(sheet.date),
              ...sheet.equipment.map(({ name }) => name),
            )}
            onPress={() => navigation.navigate("Delivery", { id })}
          >
            <Text variant="label" tone="onTint">
              {joinDetails(sheet.number, format.money(sheet.totals.total, sheet.currency))}
            </Text>
            <VoidPill sheet={sheet} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
