import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { Notice, Pill, Text } from "../Common";
import { useMailFailure } from "./useMailFailure";

const PILLS = {
  queued: { tone: "brand", icon: "email-fast-outline" },
  delayed: { tone: "warning", icon: "email-sync-outline" },
  sent: { tone: "success", icon: "email-check-outline" },
};

/** The state of a `mail`, if there is one. `actions` are the buttons of one that has failed. */
export default function MailStatus({ mail, failedTitle, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const failure = useMailFailure(mail);
  if (!mail || mail.status === "cancelled") return null;
  if (mail.status === "failed") {
    const title = failedTitle ?? t("mail.status.failed", { context: mail.failure });
    return <Notice tone="danger" title={title} message={failure} actions={actions} />;
  }

  const state = failure ? "delayed" : mail.status;
  const date = mail.sentAt && format.day(mail.sentAt);
  return (
    <View style={styles.status}>
      <Pill {...PILLS[state]} label={t(`mail.status.${state}`, { date })} />
      {failure && (
        <Text variant="small" tone="muted">
          {failure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: 4 } });
