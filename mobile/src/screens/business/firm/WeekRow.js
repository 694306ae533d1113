import { useNavigation } from "@react-navigation/native";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pill, Text, Touchable } from "../../../components/Common";
import { useVisitFormat } from "../../../components/Visits/useVisitFormat";
import { useLook } from "../../../context/LookContext";
import { useRow } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useLayout } from "../../../hooks/useLayout";
import { RADIUS, TOUCH_TARGET } from "../../../styles/theme";
import { STATUS_LOOKS } from "../jobs/looks";

function Details({ job }) {
  return joinDetails(useRow("properties", job.propertyId)?.address, job.problem);
}

/** A visit that is simply booked has none. */
function StatePill({ job: { status }, hasClash, isOverdue, isUpcoming }) {
  const { t } = useTranslation();
  if (hasClash) return <Pill tone="danger" icon="alert-outline" label={t("visit.clash")} />;
  if (status === "scheduled" || isUpcoming) {
    return (
      isOverdue && <Pill tone="danger" icon="alert-circle-outline" label={t("week.overdue")} />
    );
  }
  const shownStatus = status === "invoiced" ? "completed" : status;
  return <Pill {...STATUS_LOOKS[shownStatus]} label={t(`job.statuses.${shownStatus}`)} />;
}

/** An `entry` of `selectWeek`, on one line where there is room. */
export default function WeekRow({ entry }) {
  const { job, visit } = entry;
  const navigation = useNavigation();
  const format = useFormat();
  const visitFormat = useVisitFormat();
  const { direction } = useLook();
  const { wide } = useLayout();
  const customer = useRow("customers", job.customerId);
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate("Job", { id: job.id })}>
      <View style={wide && styles.line}>
        <Text variant="small" tone="muted" style={DAY_STYLES[direction]}>
          {visitFormat.weekday(visit.scheduledAt)}
        </Text>
        <Text variant="label" tone="onTint" style={styles.time}>
          {format.time(visit.scheduledAt)}
        </Text>
      </View>
      <View style={[styles.fill, wide && styles.line]}>
        <Text variant="label" lines={1} style={wide && styles.customer}>
          {customer?.name}
        </Text>
        <Text variant="small" tone="muted" lines={wide ? 1 : 2} style={wide && styles.fill}>
          <Suspense fallback={job.problem}>
            <Details job={job} />
          </Suspense>
        </Text>
        <View>
          <StatePill {...entry} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    padding: 10,
    borderRadius: RADIUS.control,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  time: { minWidth: 68 },
  customer: { width: "30%" },
});

// Arabic does not abbreviate weekdays.
const DAY_STYLES = StyleSheet.create({ ltr: { minWidth: 84 }, rtl: { minWidth: 112 } });
