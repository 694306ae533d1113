import { useNavigation } from "@react-navigation/native";
import { obstacleToSending } from "@tendbook/domain/features/reports/reportSheet.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Inline, Notice } from "../../components/Common";
import ReviewButton from "../../components/Dictation/ReviewButton";
import MailStatus from "../../components/Mail/MailStatus";
import { useRecords } from "../../context/RecordsContext";
import { useDescribeChanges } from "../../hooks/useDescribeChanges";
import { useFormat } from "../../hooks/useFormat";
import SharePdfButton from "./SharePdfButton";
import { useSending } from "./useSending";

/** Notice props by sending state. `action` and `editLabel` are the buttons' translation keys. */
const STATES = {
  noEmail: { icon: "email-off-outline", editLabel: "sending.addAddress" },
  unsent: { icon: "email-outline", action: "sending.send" },
  transcripts: { tone: "warning", icon: "microphone-message" },
  offline: { icon: "cloud-clock-outline", editLabel: "sending.changeAddress" },
  syncFailed: { tone: "warning", icon: "sync-alert", editLabel: "sending.changeAddress" },
  queued: { icon: "email-fast-outline" },
  sent: { tone: "success", action: "sending.sendAgain" },
  changed: { tone: "warning", icon: "email-edit-outline", action: "sending.sendAgain" },
  moved: { tone: "warning", action: "sending.send" },
  failed: { tone: "danger", action: "common.retry", editLabel: "sending.changeAddress" },
};

const selectDelayedMail = (view, jobId) =>
  view.find("mails", { jobId, kind: "report", status: "queued" }).find(({ failure }) => failure);

export default function ReportDelivery({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const describeChanges = useDescribeChanges();
  const { state, email, report, changes, send } = useSending(job);
  const delayedMail = useRecords(selectDelayedMail, job.id);
  if (obstacleToSending(job)) return null;
  // Until there is an invoice, sending is part of the job's next step.
  if (job.status !== "invoiced" && !report) return <SharePdfButton job={job} />;

  const { action, editLabel, ...noticeProps } = STATES[state];
  const facts = { email, sentTo: report?.email, date: report?.sentAt && format.day(report.sentAt) };
  const lines = [
    ...(state === "failed" ? [format.errorCode(report.failure), report.reason] : []),
    t(`sending.${state}.message`, facts),
    state === "changed" && describeChanges(changes),
  ];

  return (
    <View style={styles.delivery}>
      <Notice
        {...noticeProps}
        title={t(`sending.${state}.title`)}
        message={lines.filter(Boolean).join("\n")}
      />
      {state === "queued" && <MailStatus mail={delayedMail} />}
      <Inline>
        <SharePdfButton grow job={job} kind={state === "noEmail" ? "filled" : "tonal"} />
        {state === "transcripts" && <ReviewButton job={job} />}
        {action && (
          <Button
            grow
            kind={state === "sent" ? "tonal" : "filled"}
            icon="send-outline"
            label={t(action)}
            onPress={send}
          />
        )}
      </Inline>
      {editLabel && (
        <Button
          kind="plain"
          size="small"
          icon="email-edit-outline"
          label={t(editLabel)}
          onPress={() => navigation.navigate("CustomerEditor", { id: job.customerId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ delivery: { gap: 8 } });
