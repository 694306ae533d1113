import { useNavigation } from "@react-navigation/native";
import { isOpen } from "@tendbook/domain/features/business/jobStatus.js";
import { BOOKED_STATUSES, listVisits } from "@tendbook/domain/features/visits/visits.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useClient, useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { selectTechnicianName } from "../../selectors/business";
import { selectConfirmation, selectHasClash } from "../../selectors/visits";
import { IconButton, Pill, Row, Text } from "../Common";
import MailStatus from "../Mail/MailStatus";
import { useVisitFormat } from "./useVisitFormat";

const ICON = "calendar-clock-outline";

function UnscheduledRow({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRecords(selectTechnicianName, job);
  const edit = () => navigation.navigate("JobEditor", { id: job.id });
  return (
    <Row
      icon={ICON}
      title={t("job.notBooked")}
      subtitle={name ?? t("job.unassigned")}
      onPress={isOpen(job) ? edit : undefined}
    />
  );
}

function VisitRow({ job, visit, trailing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visitFormat = useVisitFormat();
  const name = useRecords(selectTechnicianName, job, visit);
  const hasClash = useRecords(selectHasClash, job, visit, useToday());
  const edit = () => navigation.navigate("VisitEditor", { jobId: job.id, id: visit.id });
  return (
    <Row
      icon={ICON}
      title={visitFormat.start(visit.scheduledAt)}
      subtitle={joinDetails(
        name ?? t("job.unassigned"),
        visitFormat.duration(visit.durationMinutes),
      )}
      trailing={trailing}
      onPress={isOpen(job) ? edit : undefined}
    >
      {hasClash && <Pill tone="danger" icon="alert-outline" label={t("visit.clash")} />}
    </Row>
  );
}

function ConfirmationStatus({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const mail = useRecords(selectConfirmation, job.id);
  if (!mail || job.completedDate) return null;
  const retry = {
    label: t("visit.retry"),
    onPress: () => client.run("retryMail", { id: mail.id }),
  };
  return (
    <View style={styles.status}>
      <Text variant="label" tone="muted">
        {t("visit.confirmation")}
      </Text>
      <MailStatus mail={mail} actions={[retry]} />
    </View>
  );
}

/** The rows of a job's visits, and how their confirmation stands. */
export default function VisitRows({ job, buttonSize }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useMemo(() => listVisits(job), [job]);
  const canAdd = BOOKED_STATUSES.includes(job.status);
  const addButton = (
    <IconButton
      tinted
      icon="calendar-plus"
      size={buttonSize}
      label={t("visit.add")}
      onPress={() => navigation.navigate("VisitEditor", { jobId: job.id })}
    />
  );
  return (
    <>
      {!visits.length && <UnscheduledRow job={job} />}
      {visits.map((visit) => (
        <VisitRow
          key={visit.id}
          job={job}
          visit={visit}
          trailing={canAdd && visit === visits.at(-1) ? addButton : undefined}
        />
      ))}
      <ConfirmationStatus job={job} />
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: 4, paddingHorizontal: 10, paddingVertical: 4 } });
