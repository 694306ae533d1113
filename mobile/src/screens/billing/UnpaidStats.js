import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Stats } from "../../components/Common";
import { useFormat } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { sumBalances } from "../../selectors/billing";

/** What the unpaid `invoices` come to, and how much of that is overdue. */
function UnpaidStats({ invoices }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const overdue = invoices.filter(({ dueDate }) => dueDate && dueDate < today);
  const describe = (rows, look) =>
    rows.length > 0 && {
      ...look,
      value: format.totals(sumBalances(rows)),
      detail: t("unpaid.count", { count: rows.length }),
    };
  return (
    <Stats
      stats={[
        describe(invoices, { icon: "cash-clock", label: t("unpaid.owed") }),
        describe(overdue, {
          icon: "alert-circle-outline",
          tone: "danger",
          label: t("unpaid.overdue"),
        }),
      ]}
    />
  );
}

export default memo(UnpaidStats);
