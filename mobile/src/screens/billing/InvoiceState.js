import { hasBalanceDue } from "@tendbook/domain/features/billing/balance.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import PaymentPill from "../../components/Billing/PaymentPill";
import { Pill, Text } from "../../components/Common";
import MailStatus from "../../components/Mail/MailStatus";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectLastReminder } from "../../selectors/billing";

function ReminderStatus({ mail, showsFailureReason }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (mail.status === "sent") {
    return (
      <Text variant="small" tone="muted">
        {t("unpaid.reminded", { date: format.day(mail.sentAt) })}
      </Text>
    );
  }
  if (mail.status === "failed" && !showsFailureReason) {
    return <Pill tone="danger" icon="email-alert-outline" label={t("unpaid.reminderFailed")} />;
  }
  return <MailStatus mail={mail} failedTitle={t("unpaid.reminderFailed")} />;
}

/** Whether an invoice is paid or how long it is overdue, and how its last reminder stands. */
export default function InvoiceState({ invoice, showsFailureReason }) {
  const reminder = useRecords(selectLastReminder, invoice);
  return (
    <View style={styles.state}>
      <PaymentPill invoice={invoice} />
      {reminder && hasBalanceDue(invoice) && (
        <ReminderStatus mail={reminder} showsFailureReason={showsFailureReason} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ state: { gap: 4, marginTop: 2 } });
