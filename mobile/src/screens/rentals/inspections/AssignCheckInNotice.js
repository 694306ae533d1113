import { findUnassignedCheckIn } from "@tendbook/domain/features/rentals/inspections.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Common";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { dotted, useFormat } from "../../../hooks/useFormat";

/** Offers to link a check-in that predates the invitation to the unit's open `tenancy`. */
export default function AssignCheckInNotice({ tenancy, inspections }) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const checkIn = findUnassignedCheckIn(inspections, tenancy.id);
  if (!checkIn) return null;

  const title = t("inspection.assign.question");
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
      message={dotted(format.date(checkIn.date), checkIn.tenantSigning?.name)}
      actions={[{ label, onPress: assignCheckIn }]}
    />
  );
}
