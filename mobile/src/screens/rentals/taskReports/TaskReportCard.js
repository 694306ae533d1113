import { useNavigation } from "@react-navigation/native";
import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Inline, Pill, Row, SyncMark } from "../../../components/Common";
import { describeCompletion } from "../../../components/Maintenance/describeCompletion";
import { useClient, useRow, useViewer } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { usePermission } from "../../../hooks/usePermission";
import { useUnitName } from "../../../hooks/useUnitName";

function AnswerButtons({ report: { id, taskId } }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const { toast } = useFeedback();
  const acceptReport = async () => {
    await client.run("acceptTaskReport", { id });
    toast(describeCompletion(t, format, client.view.get("tasks", taskId)));
  };
  const declineReport = async () => {
    await client.run("declineTaskReport", { id });
    toast(t("taskReport.declined"), {
      label: t("taskReport.acceptInstead"),
      onPress: acceptReport,
    });
  };
  return (
    <Inline style={styles.buttons}>
      <Button
        grow
        size="small"
        kind="tonal"
        label={t("taskReport.decline")}
        onPress={declineReport}
      />
      <Button
        grow
        size="small"
        icon="check"
        label={t("taskReport.accept")}
        onPress={acceptReport}
      />
    </Inline>
  );
}

/** A report that waits for the landlord. On its task's screen (`alone`), a tenant can take it back. */
export default function TaskReportCard({ report, alone }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, taskId, unitId, reporterName: name, date } = report;
  const task = useRow("tasks", taskId);
  const place = joinDetails(useRow("items", task?.itemId)?.name, useUnitName(unitId));
  const canAnswer = usePermission("edit", report);
  const isTenant = Boolean(membershipAt(useViewer(), unitId));
  const claim = t("taskReport.doneBy", { name, date: format.date(date) });
  const rowProps = alone
    ? { title: claim }
    : {
        title: task?.title,
        subtitle: place,
        excerpt: claim,
        onPress: () => navigation.navigate("Task", { id: taskId }),
      };
  return (
    <Card rows>
      <Row icon="account-check-outline" tone="success" {...rowProps}>
        {!canAnswer && <Pill icon="clock-outline" label={t("taskReport.waiting")} />}
        <SyncMark id={id} />
      </Row>
      {canAnswer && <AnswerButtons report={report} />}
      {alone && isTenant && (
        <Button
          size="small"
          kind="plain"
          label={t("taskReport.withdraw")}
          onPress={() => client.run("withdrawTaskReport", { id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: 10, paddingTop: 0 } });
