import { getVisitEnd } from "@tendbook/domain/features/visits/visits.js";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectClashes } from "../../selectors/visits";
import { Notice } from "../Common";
import { readScheduledAt } from "./visitForm";

const MAX_LISTED_CLASHES = 3;

/** Names the visits that the one in the form overlaps. It does not keep the form from saving. */
export default function ClashWarning({ scope, visitId: id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, time, durationMinutes, technicianId] = useWatch({
    name: ["date", "time", "durationMinutes", "technicianId"],
  });
  const typedVisit = useMemo(
    () => ({ id, scheduledAt: readScheduledAt({ date, time }), durationMinutes, technicianId }),
    [id, date, time, durationMinutes, technicianId],
  );
  const clashes = useRecords(selectClashes, scope, typedVisit);
  if (!clashes.length) return null;
  const lines = clashes.slice(0, MAX_LISTED_CLASHES).map(({ visit, customer }) =>
    t("visit.clashLine", {
      customer: customer?.name,
      start: format.time(visit.scheduledAt),
      end: format.time(getVisitEnd(visit)),
    }),
  );
  const message = [...lines, t("visit.clashHelp")].join("\n");
  return <Notice tone="warning" title={t("visit.clashTitle")} message={message} />;
}
