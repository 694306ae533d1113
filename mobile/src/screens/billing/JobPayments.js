import { calculateBalance, sumPayments } from "@tendbook/domain/features/billing/balance.js";
import { negateAmount } from "@tendbook/domain/utils/money.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row, SyncMark } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import { CollectButtonRow } from "./CollectButtons";
import InvoiceState from "./InvoiceState";
import { EditPaymentSheet } from "./PaymentSheet";

function PaymentRow({ payment, job: { currency, archived } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row
        icon="cash-check"
        tone="success"
        title={t("payment.received", { amount: format.money(payment.amount, currency) })}
        subtitle={format.date(payment.date)}
        onPress={!archived && (() => setIsEditing(true))}
      >
        <SyncMark id={payment.id} />
      </Row>
      {isEditing && (
        <EditPaymentSheet
          payment={payment}
          currency={currency}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function BalanceRow({ invoice, balance, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getTitle = () => {
    if (invoice && !invoice.paidAmount) return t("payment.noneRecorded");
    if (Number(balance) === 0) return t("payment.nothingOwed");
    return Number(balance) > 0
      ? t("payment.owed", { amount: format.money(balance, currency) })
      : t("payment.toRefund", { amount: format.money(negateAmount(balance), currency) });
  };
  return (
    <Row icon="receipt-text-outline" title={getTitle()}>
      {invoice && <InvoiceState invoice={invoice} showsFailureReason />}
    </Row>
  );
}

/** A job's payments and, once it is invoiced, what is still owed. */
export default function JobPayments({ file: { job, invoices, payments } }) {
  const isInvoiced = job.status === "invoiced";
  const invoice = invoices.find(({ id }) => id === job.invoiceId);
  const balance = calculateBalance(job.total, sumPayments(payments));
  const target = { invoice, balance, currency: job.currency };
  if (!payments.length && Number(balance) === 0) return null;
  return (
    <Card rows>
      {isInvoiced && <BalanceRow {...target} />}
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} job={job} />
      ))}
      {isInvoiced && !job.archived && Number(balance) > 0 && (
        <CollectButtonRow jobId={job.id} {...target} />
      )}
    </Card>
  );
}
