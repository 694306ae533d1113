import { obstacleToSending } from "@tendbook/domain/rules/reportSheet.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Inline, Notice } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import ReviewButton from "./ReviewButton";
import SharePdfButton from "./SharePdfButton";
import { useSending } from "./useSending";

/** How each state looks, and the button that sends from it. */
const STATES = {
  noEmail: { icon: "email-off-outline" },
  unsent: { icon: "email-outline", action: "sending.send" },
  transcripts: { tone: "warning", icon: "microphone-message" },
  offline: { icon: "cloud-clock-outline" },
  queued: { icon: "email-fast-outline" },
  sent: { tone: "success", action: "sending.sendAgain" },
  moved: { tone: "warning", action: "sending.send" },
  failed: { tone: "danger", action: "common.retry" },
};

export default function ReportDelivery({ job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, email, report, send } = useSending(job);
  if (obstacleToSending(job)) return null;

  const { action, ...look } = STATES[state];
  const facts = { email, sentTo: report?.email, date: report?.sentAt && format.day(report.sentAt) };
  const message =
    state === "failed"
      ? [format.errorCode(report.failure), report.reason].filter(Boolean).join("\n")
      : t(`sending.${state}.message`, facts);

  return (
    <View style={styles.delivery}>
      <Notice {...look} title={t(`sending.${state}.title`)} message={message} />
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
    </View>
  );
}

const styles = StyleSheet.create({ delivery: { gap: 8 } });
