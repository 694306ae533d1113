import { getInvoiceBalance } from "@tendbook/domain/features/billing/balance.js";
import { daysBetween } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { Pill } from "../Common";

const LOOKS = {
  void: { tone: "danger", icon: "cancel" },
  paid: { tone: "success", icon: "check" },
  overpaid: { tone: "warning", icon: "alert-outline" },
  partlyPaid: { tone: "warning", icon: "clock-outline" },
  overdue: { tone: "danger", icon: "alert-circle-outline" },
  dueToday: { tone: "warning", icon: "clock-outline" },
  due: { tone: "brand", icon: "clock-outline" },
};

/** Returns the `state` of `invoice`, and for some a `count` of days. One with no record has none. */
const getPaymentState = (invoice, today) => {
  if (invoice.voidedAt) return { state: "void" };
  if (!invoice.paidAmount) return {};
  const balance = Number(getInvoiceBalance(invoice));
  if (balance <= 0) return { state: balance < 0 ? "overpaid" : "paid" };
  if (!invoice.dueDate) return { state: "partlyPaid" };
  const days = daysBetween(today, invoice.dueDate);
  if (days === 0) return { state: "dueToday" };
  return { state: days < 0 ? "overdue" : "due", count: Math.abs(days) };
};

export default function PaymentPill({ invoice }) {
  const { t } = useTranslation();
  const { state, count } = getPaymentState(invoice, useToday());
  return state ? <Pill {...LOOKS[state]} label={t(`payment.states.${state}`, { count })} /> : null;
}
