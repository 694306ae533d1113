import { ageOf } from "@tendbook/domain/features/equipment/age.js";
import {
  selectMainWarranty,
  warrantyStatus,
} from "@tendbook/domain/features/equipment/warranty.js";
import { sumByCurrency } from "@tendbook/domain/utils/money.js";
import { selectAmount } from "@tendbook/domain/utils/precision.js";
import { useTranslation } from "react-i18next";
import { WARRANTY_LOOKS } from "../../components/Cards";
import { Stats } from "../../components/Common";
import { describeAge } from "../../components/Equipment/describeAge";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { useToday } from "../../hooks/useToday";
import { selectItemTasks } from "../../selectors/equipment";

const selectSummary = (view, item, today) => {
  const itemId = item.id;
  const costs = view.find("serviceRecords", { itemId }).map((entry) => selectAmount(entry, "cost"));
  return {
    warranty: selectMainWarranty(view.find("warranties", { itemId }), today),
    next: selectItemTasks(view, itemId).find(({ active }) => active),
    upkeep: sumByCurrency(costs),
    total: sumByCurrency([selectAmount(item, "price"), ...costs]),
  };
};

const describeTerm = ({ t, format }, warranty, status) => {
  if (status === "upcoming")
    return t("warranty.starts", { date: format.dateOf(warranty, "startDate") });
  if (warranty.lifetime) return t("warranty.lifetime");
  return t(status === "expired" ? "warranty.ended" : "warranty.until", {
    date: format.dateOf(warranty, "endDate"),
  });
};

const describeWarranty = ({ t, format, today }, warranty) => {
  if (!warranty) return { icon: "shield-outline", value: t("item.none") };
  const status = warrantyStatus(warranty, today);
  const detail = describeTerm({ t, format }, warranty, status);
  return { ...WARRANTY_LOOKS[status], value: t(`warranty.status.${status}`), detail };
};

/** Age, warranty, cost so far and what is due next, or when the item was retired. */
export default function ItemStats({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const own = usePermission("readAll", item);
  const { warranty, next, upkeep, total } = useRecords(selectSummary, item, today);

  const cost = {
    value: format.totals(total) || t("item.none"),
    detail:
      item.price && upkeep.length > 0 && t("item.ofWhichUpkeep", { amount: format.totals(upkeep) }),
  };
  const due = next
    ? {
        value: format.date(next.nextDueDate),
        detail: next.title,
        tone: next.nextDueDate < today ? "danger" : undefined,
      }
    : { value: t("item.nothingPlanned") };
  const retired = item.retiredDate && {
    icon: "archive-outline",
    label: t("replace.retiredDate"),
    value: format.dateOf(item, "retiredDate"),
  };

  return (
    <Stats
      stats={[
        { icon: "timer-sand", label: t("item.age"), ...describeAge(t, ageOf(item, today)) },
        own && { label: t("warranty.one"), ...describeWarranty({ t, format, today }, warranty) },
        own && { icon: "cash-multiple", label: t("item.costSoFar"), ...cost },
        retired || {
          icon: "calendar-clock-outline",
          label: t(due.tone ? "task.groups.overdue" : "item.dueNext"),
          ...due,
        },
      ]}
    />
  );
}
