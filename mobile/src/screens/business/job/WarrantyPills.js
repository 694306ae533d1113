import { getWorkWarrantyMonths } from "@tendbook/domain/features/business/jobWarranties.js";
import { selectSignature } from "@tendbook/domain/features/business/signatures.js";
import { isInForce } from "@tendbook/domain/features/equipment/warranty.js";
import {
  describeMonths,
  describeStatement,
} from "@tendbook/domain/features/reports/templates/describeStatement.js";
import { useTranslation } from "react-i18next";
import { Pill } from "../../../components/Common";
import { useRecords, useRow } from "../../../context/RecordsContext";
import { useReportWording } from "../../../hooks/useReportWording";
import { useToday } from "../../../hooks/useToday";

const ICON = "shield-check-outline";

/** Returns when the last warranty on the firm's earlier work on an item ends, if one is in force. */
const selectEarlierCoverEnd = (view, itemId, today) =>
  view
    .find("warranties", { itemId })
    .filter((warranty) => warranty.coversWork && warranty.endDate && isInForce(warranty, today))
    .map(({ endDate }) => endDate)
    .sort()
    .at(-1);

/** The warranty that a job's `work` gives an item and, while there is work to do, any earlier one. */
export function ItemWarrantyPills({ job, itemId, work }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const endDate = useRecords(selectEarlierCoverEnd, itemId, useToday());
  const months = work?.equipmentWarrantyMonths;
  return (
    <>
      {endDate && !job.completedDate ? (
        <Pill
          tone="success"
          icon={ICON}
          label={t("jobWarranty.workUntil", { date: wording.format.date(endDate) })}
        />
      ) : null}
      {months ? (
        <Pill icon={ICON} label={describeStatement({ kind: "warranty", value: months }, wording)} />
      ) : null}
    </>
  );
}

export function WorkWarrantyPill({ file: { job, signatures } }) {
  const { t } = useTranslation();
  const wording = useReportWording();
  const business = useRow("businesses", job.businessId);
  const months = getWorkWarrantyMonths(
    job,
    business,
    selectSignature(signatures, job.contentDigest),
  );
  if (!months || (job.status === "cancelled" && !job.completedDate)) return null;
  const length = describeMonths(months, wording.t);
  return <Pill icon={ICON} label={t("jobWarranty.workFor", { length })} />;
}
