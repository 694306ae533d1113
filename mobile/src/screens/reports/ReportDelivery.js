import { obstacleToSending } from "@tendbook/domain/rules/reportSheet.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Inline, Notice } from "../../components/Common";
import { useClient, useRecords, useSyncStatus } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectRecordings } from "./recordings";
import { selectSending, sendReportRequest, unsentReports } from "./requests";
import { useReportPdf } from "./useReportPdf";

/** How each state looks, and the button that sends from it. */
const STATES = {
  noEmail: { icon: "email-off-outline" },
  unsent: { icon: "email-outline", send: "sending.send" },
  transcripts: { tone: "warning", icon: "microphone-message" },
  offline: { icon: "cloud-clock-outline" },
  queued: { icon: "email-fast-outline" },
  sent: { tone: "success", send: "sending.sendAgain" },
  moved: { tone: "warning", send: "sending.send" },
  failed: { tone: "danger", send: "common.retry" },
};

/** A queued report may still be on this device, waiting for dictation or for a signal. */
const useSending = (job) => {
  const sending = useRecords(selectSending, job);
  const dictating = useRecords(selectRecordings, job.id).length > 0;
  const here = useSyncStatus((status) => unsentReports(status, job.id).length > 0);
  const online = useSyncStatus(({ connection }) => connection === "online");
  if (sending.state !== "queued" || !here) return sending;
  return { ...sending, state: dictating ? "transcripts" : online ? "queued" : "offline" };
};

export default function ReportDelivery({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const shareReport = useReportPdf();
  const { state, email, report } = useSending(job);
  if (obstacleToSending(job)) return null;

  const { send, ...look } = STATES[state];
  const facts = { email, sentTo: report?.email, date: report?.sentAt && format.day(report.sentAt) };
  const message =
    state === "failed"
      ? [format.errorCode(report.failure), report.reason].filter(Boolean).join("\n")
      : t(`sending.${state}.message`, facts);

  return (
    <View style={styles.delivery}>
      <Notice {...look} title={t(`sending.${state}.title`)} message={message} />
      <Inline>
        <Button
          grow
          kind={state === "noEmail" ? "filled" : "tonal"}
          icon="file-pdf-box"
          label={t("sending.sharePdf")}
          onPress={() => shareReport(job)}
        />
        {send && (
          <Button
            grow
            kind={state === "sent" ? "tonal" : "filled"}
            icon="send-outline"
            label={t(send)}
            onPress={() => client.runAll([sendReportRequest(job)])}
          />
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({ delivery: { gap: 8 } });
