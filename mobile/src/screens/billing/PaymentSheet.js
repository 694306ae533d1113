import { newId } from "@tendbook/domain/utils/ids.js";
import { readAmount } from "@tendbook/domain/utils/money.js";
import { useTranslation } from "react-i18next";
import { Button, Text } from "../../components/Common";
import { DateField, FieldPair, FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";

const BLANK = { amount: "", date: "" };

function PaymentFields({ currency, ...amountProps }) {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TextField
        name="amount"
        kind="decimal"
        label={t("payment.amount")}
        unit={currency}
        selectTextOnFocus
        {...amountProps}
      />
      <DateField name="date" label={t("payment.date")} />
    </FieldPair>
  );
}

const buildRequest = ({ jobId, invoice, balance }, paymentId, { date, amount }) => {
  if (!invoice) return { name: "addPayment", input: { id: paymentId, jobId, date, amount } };
  const isFullPayment = readAmount(amount).value === balance;
  const input = { id: invoice.id, paymentId, date, amount, isFullPayment };
  return { name: "markInvoicePaid", input };
};

/**
 * Records money for the job `jobId`: a deposit or, with a `balance`, a payment of that. A job that
 * was invoiced offline has no `invoice` yet.
 */
export function NewPaymentSheet({ currency, onClose, ...target }) {
  const { jobId, invoice, balance } = target;
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  // `id` is part of the draft's key, and a deposit's draft must not fill in a later payment.
  const start = {
    id: `${jobId}/${balance ? "balance" : "deposit"}`,
    amount: balance,
    date: useToday(),
  };
  const form = useRecordForm("newPayment", BLANK, start, { pinnedFields: ["date"] });
  const save = async (values) => {
    const id = newId();
    await client.runAll([buildRequest(target, id, values)]);
    toast(t("payment.recorded"), {
      label: t("common.undo"),
      onPress: () => client.run("deletePayment", { id }),
    });
  };
  const title = t(balance ? "payment.markPaid" : "payment.addDeposit");
  return (
    <FormSheet form={form} title={title} onSave={save} onClose={onClose}>
      {invoice && (
        <Text tone="muted">{joinDetails(invoice.content.customer.name, invoice.number)}</Text>
      )}
      <PaymentFields
        currency={currency}
        hint={t(balance ? "payment.partHint" : "payment.depositHint")}
        autoFocus={!balance}
      />
    </FormSheet>
  );
}

export function EditPaymentSheet({ payment, currency, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const form = useRecordForm("editPayment", BLANK, payment);
  const { id } = payment;
  const save = (values, { changes, seen }) =>
    client.run("editPayment", { ...changes, id }, { seen });
  const question = { title: t("payment.deleteQuestion"), message: t("payment.deleteHelp") };
  const remove = async () => {
    if (await confirmedRun("deletePayment", { id }, question)) form.draft.close();
  };
  return (
    <FormSheet form={form} title={t("payment.edit")} onSave={save} onClose={onClose}>
      <PaymentFields currency={currency} />
      <Button
        kind="danger"
        size="small"
        icon="trash-can-outline"
        label={t("payment.delete")}
        onPress={remove}
      />
    </FormSheet>
  );
}
