import { findCheckInSource } from "@tendbook/domain/features/rentals/tenancies.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { describeTenancy } from "../../../selectors/rentals";

/** Offers to give an open tenancy a check-in that its tenant had under an earlier one. */
export default function AssignCheckInNotice({ tenancies }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const tenancy = tenancies.findLast((target) => findCheckInSource(tenancies, target));
  const checkIn = tenancy && findCheckInSource(tenancies, tenancy)?.checkIn;
  if (!checkIn) return null;

  const title = t("inspection.assign.question", { name: describeTenancy(tenancy) });
  const label = t("inspection.assign.action");
  const assignCheckIn = () =>
    confirmedRun(
      "assignCheckIn",
      { id: tenancy.id, inspectionId: checkIn.id },
      { title, message: t("inspection.assign.help"), action: label, danger: false },
    );
  return (
    <Notice
      icon="home-import-outline"
      title={title}
      message={joinDetails(
        format.date(checkIn.date),
        ...checkIn.tenantNames,
        checkIn.unsignedParty && t("inspection.stages.tenantUnsigned"),
      )}
      actions={[{ label, onPress: assignCheckIn }]}
    />
  );
}
