import {
  isRenterInspection,
  summarizeRepairRequests,
} from "@tendbook/domain/features/rentals/renterRecords.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Pill, Section, Text } from "../../../components/Common";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { selectStayOf } from "./selectors";
import { describeSending } from "./Sendings";

/** A draft follows the renter's log, and a signed check-out keeps what that said. */
const selectRequests = (view, inspection) => {
  if (!isRenterInspection(inspection) || inspection.kind !== "check_out") return [];
  if (inspection.lockedAt) return inspection.repairRequests;
  return summarizeRepairRequests(selectStayOf(view, inspection).problems);
};

/** The repair requests that a renter's move-out record lists. */
export default function RequestSummary({ inspection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const requests = useRecords(selectRequests, inspection);
  if (!requests.length) return null;
  return (
    <Section title={t("repairRequest.many")}>
      <Card>
        {requests.map(({ description, sendings, resolvedDate }, index) => (
          <View key={index} style={styles.request}>
            <Text variant="strong">{description}</Text>
            <Text variant="small" tone="muted">
              {joinDetails(...sendings.map((sending) => describeSending(t, format, sending)))}
            </Text>
            {resolvedDate ? (
              <Pill
                tone="success"
                label={t("repairRequest.fixedOn", { date: format.date(resolvedDate) })}
              />
            ) : (
              <Pill tone="warning" label={t("repairRequest.notFixed")} />
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ request: { gap: 4 } });
