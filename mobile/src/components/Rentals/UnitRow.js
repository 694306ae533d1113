import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRecords, useRow } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { describeTenancy, describeUnit, selectOpenTenancies } from "../../selectors/rentals";
import { Pill, Row, SyncMark } from "../Common";

export const listUnitOptions = (units) =>
  units.map(({ id, label }) => ({ value: id, label: describeUnit(label), icon: "door" }));

const countOpenProblems = (view, unitId) =>
  view.find("problems", { unitId, status: "open" }).length;

export default function UnitRow({ row: { id, label, propertyId }, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tenancies = useRecords(selectOpenTenancies, id);
  const count = useRecords(countOpenProblems, id);
  // A seller's read-only copy has no current occupancy, and a maintainer sees no tenancies.
  const property = useRow("properties", propertyId);
  const knowsOccupancy = usePermission("readAll", property) && !property.soldAt;
  const vacancyLabel = knowsOccupancy ? t("unit.vacant") : undefined;
  const statuses = tenancies.flatMap(({ people }) => people.map(({ status }) => status));
  const isOnlyInvited = statuses.length > 0 && !statuses.includes("active");
  const occupied = tenancies.length > 0 && !isOnlyInvited;
  return (
    <Row
      icon={occupied ? "account-outline" : "door-open"}
      tone={occupied ? "success" : "neutral"}
      title={describeUnit(label)}
      subtitle={joinDetails(...tenancies.map(describeTenancy)) || vacancyLabel}
      onPress={() => navigation.navigate("Unit", { id })}
      {...props}
    >
      {isOnlyInvited && <Pill icon="email-outline" label={t("people.invited")} />}
      {count > 0 && (
        <Pill
          tone="warning"
          icon="alert-circle-outline"
          label={t("problem.openCount", { count })}
        />
      )}
      <SyncMark id={id} />
    </Row>
  );
}
