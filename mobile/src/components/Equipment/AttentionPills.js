import {
  selectMainWarranty,
  warrantyStatus,
} from "@tendbook/domain/features/equipment/warranty.js";
import { lifespanOf } from "@tendbook/domain/features/outlook/lifespan.js";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { useToday } from "../../hooks/useToday";
import { Pill } from "../Common";
import { describeAge } from "./describeAge";

export const AGEING_TONES = { reached: "warning", past: "danger" };

const selectWarrantyStatus = (view, itemId, today) => {
  const warranty = selectMainWarranty(view.find("warranties", { itemId }), today);
  return warranty && warrantyStatus(warranty, today);
};

/** An item's age once it is due for replacement, and its warranty while one covers it. */
export default function AttentionPills({ item }) {
  const { t } = useTranslation();
  const today = useToday();
  const lifespan = lifespanOf(item, today);
  const ageTone = AGEING_TONES[lifespan?.stage];
  const status = useRecords(selectWarrantyStatus, item.id, today);
  return (
    <>
      {ageTone && (
        <Pill
          icon="timer-sand"
          tone={ageTone}
          label={joinDetails(
            describeAge(t, lifespan.age).value,
            t(`lifespan.stages.${lifespan.stage}`),
          )}
        />
      )}
      {status === "active" && (
        <Pill icon="shield-check-outline" tone="success" label={t("item.covered")} />
      )}
      {status === "expiring" && (
        <Pill icon="shield-alert-outline" tone="warning" label={t("item.coverEnding")} />
      )}
    </>
  );
}
