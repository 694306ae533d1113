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

function RemindButton({ invoice, ...props }) {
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
  return (
    <Button icon="email-outline" label={t("unpaid.remind")} onPress={sendReminder} {...props} />
  );
}

/** Remind and Mark paid. The props are those of `NewPaymentSheet`. */
export default function CollectButtons(target) {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(false);
  const look = { grow: true, kind: "tonal", size: "small" };
  return (
    <>
      <Inline style={styles.buttons}>
        {target.invoice && <RemindButton invoice={target.invoice} {...look} />}
        <Button
          icon="check"
          label={t("payment.markPaid")}
          onPress={() => setIsPaying(true)}
          {...look}
        />
      </Inline>
      {isPaying && <NewPaymentSheet {...target} onClose={() => setIsPaying(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { paddingHorizontal: 10, paddingBottom: 10 } });
