import { useNavigation } from "@react-navigation/native";
import { wasRemindedOn } from "@tendbook/domain/features/billing/reminders.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Inline } from "../../components/Common";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useToday } from "../../hooks/useToday";
import { selectLastReminder } from "../../selectors/billing";
import { NewPaymentSheet } from "./PaymentSheet";

function RemindButton({ invoice, ActionButton }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { id, name, email } = useRow("customers", invoice.customerId);
  const lastReminder = useRecords(selectLastReminder, invoice);
  const { timeZone } = useViewer().user;
  const date = useToday();
  const sendReminder = async () => {
    if (!email) {
      const editCustomer = () => navigation.navigate("CustomerEditor", { id });
      const action = { label: t("sending.addAddress"), onPress: editCustomer };
      return toast(t("unpaid.noEmail", { name }), action);
    }
    if (wasRemindedOn(lastReminder, { email, date, timeZone })) {
      return toast(t("unpaid.remindedToday", { name }));
    }
    await client.run("sendPaymentReminder", { id: invoice.id });
    return toast(t("unpaid.reminderQueued", { email }));
  };
  return <ActionButton icon="email-outline" label={t("unpaid.remind")} onPress={sendReminder} />;
}

/** Remind and Mark paid, each an `ActionButton`. The other props go to `NewPaymentSheet`. */
export default function CollectButtons({ ActionButton, ...target }) {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(false);
  return (
    <>
      {target.invoice && <RemindButton invoice={target.invoice} ActionButton={ActionButton} />}
      <ActionButton icon="check" label={t("payment.markPaid")} onPress={() => setIsPaying(true)} />
      {isPaying && <NewPaymentSheet {...target} onClose={() => setIsPaying(false)} />}
    </>
  );
}

function WideButton(props) {
  return <Button grow kind="tonal" size="small" {...props} />;
}

/** The same buttons, across the foot of a card. */
export function CollectButtonRow(target) {
  return (
    <Inline style={styles.row}>
      <CollectButtons {...target} ActionButton={WideButton} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 10, paddingBottom: 10 } });
