import { useNavigation } from "@react-navigation/native";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  EmptyState,
  IconButton,
  Row,
  Section,
  Text,
  VirtualRows,
} from "../../../components/Common";
import { ListScreen, withRecord } from "../../../components/Page";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { getWeekEnd, selectWeek, WEEK_DAYS } from "../../../selectors/visits";
import WeekRow from "./WeekRow";

const ICON = "calendar-week-outline";

/** Returns each technician's `{ id, heading }`, followed by their entries. */
const useWeekRows = (scope, startDate) => {
  const { t } = useTranslation();
  const groups = useRecords(selectWeek, scope, useClient().user.id, startDate, useToday());
  return useMemo(
    () =>
      groups.flatMap(({ id, name, entries }) => {
        const count = t("visit.count", { count: entries.length });
        return [
          { id: `/${id}`, heading: joinDetails(name || t("job.unassigned"), count) },
          ...entries,
        ];
      }),
    [groups, t],
  );
};

function NoVisits() {
  const { t } = useTranslation();
  return <EmptyState icon={ICON} title={t("week.empty")} message={t("week.emptyHelp")} />;
}

const renderRow = (row) =>
  row.heading ? (
    <Text role="heading" aria-level={3} variant="strong" style={styles.heading}>
      {row.heading}
    </Text>
  ) : (
    <WeekRow entry={row} />
  );

/** The week from today, for a wide Home. */
export function WeekSection({ business: { id, scope } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useWeekRows(scope, useToday());
  const action = { label: t("week.others"), onPress: () => navigation.navigate("Week", { id }) };
  return (
    <Section title={t("week.title")} action={action}>
      <Card rows>{rows.length ? <VirtualRows {...{ rows, renderRow }} /> : <NoVisits />}</Card>
    </Section>
  );
}

export function WeekLink({ business: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card rows>
      <Row
        icon={ICON}
        title={t("week.title")}
        subtitle={t("week.help")}
        onPress={() => navigation.navigate("Week", { id })}
      />
    </Card>
  );
}

function Week({ row: business }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [offset, setOffset] = useState(0);
  const startDate = plusDays(useToday(), offset * WEEK_DAYS);
  const rows = useWeekRows(business.scope, startDate);
  const header = (
    <View style={styles.pager}>
      <IconButton
        tinted
        icon="chevron-left"
        label={t("week.previous")}
        onPress={() => setOffset(offset - 1)}
      />
      <Text variant="strong" center style={styles.dates}>
        {t("week.dates", {
          start: format.date(startDate),
          end: format.date(getWeekEnd(startDate)),
        })}
      </Text>
      <IconButton
        tinted
        icon="chevron-right"
        label={t("week.next")}
        onPress={() => setOffset(offset + 1)}
      />
    </View>
  );
  return (
    <ListScreen
      title={t("week.title")}
      header={header}
      rows={rows}
      renderRow={renderRow}
      empty={<NoVisits />}
    />
  );
}

export default withRecord("businesses", Week);

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 10, paddingTop: 12, paddingBottom: 2 },
  pager: { flexDirection: "row", alignItems: "center", gap: 8 },
  dates: { flex: 1 },
});
