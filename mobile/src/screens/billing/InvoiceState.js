import { hasBalanceDue } from "@tendbook/domain/features/billing/balance.js";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import PaymentPill from "../../components/Billing/PaymentPill";
import { Inline, Pill } from "../../components/Common";
import MailStatus from "../../components/Mail/MailStatus";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectLastReminder } from "../../selectors/billing";

/** Whether an invoice is paid or how long it is overdue, and how its last reminder stands. */
export default function InvoiceState({ invoice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lastReminder = useRecords(selectLastReminder, invoice);
  const reminder = hasBalanceDue(invoice) ? lastReminder : null;
  const isSent = reminder?.status === "sent";
  return (
    <>
      <Inline style={styles.pills}>
        <PaymentPill invoice={invoice} />
        {isSent && (
          <Pill
            tone="neutral"
            icon="email-check-outline"
            label={t("unpaid.reminded", { date: format.day(reminder.sentAt) })}
          />
        )}
      </Inline>
      {!isSent && <MailStatus mail={reminder} failedTitle={t("unpaid.reminderFailed")} />}
    </>
  );
}

const styles = StyleSheet.create({ pills: { gap: 4, marginVertical: 2 } });
