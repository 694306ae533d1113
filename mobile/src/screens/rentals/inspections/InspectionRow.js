import { useNavigation } from "@react-navigation/native";
import { stageOf } from "@tendbook/domain/features/rentals/inspections.js";
import { Pill, Row, SyncMark } from "../../../components/Common";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { describeUnit } from "../../../selectors/rentals";
import { useInspectionWording } from "./useInspectionWording";

export const INSPECTION_ICONS = {
  check_in: "home-import-outline",
  check_out: "home-export-outline",
};

const STAGE_LOOKS = {
  draft: { icon: "pencil-outline", tone: "neutral" },
  landlord: { icon: "draw", tone: "warning" },
  tenant: { icon: "draw", tone: "warning" },
  locked: { icon: "lock-outline", tone: "success" },
  tenantUnsigned: { icon: "lock-alert-outline", tone: "warning" },
  landlordUnsigned: { icon: "lock-outline", tone: "success" },
};

/** From the inspection's own names, which are all that a former tenant has. */
export const describePlace = ({ buildingName, unitLabel, address }) =>
  unitLabel ? joinDetails(buildingName, describeUnit(unitLabel)) : (address ?? buildingName);

/** As in "Check-out for Noor Haddad". */
export const describeInspection = (t, { kind, tenantNames }) =>
  tenantNames.length
    ? t(`inspection.titles.${kind}`, { names: joinDetails(...tenantNames) })
    : t(`inspection.kinds.${kind}`);

const BASELINE_KEYS = {
  draft: "inspection.besideUnsigned",
  tenantUnsigned: "inspection.besideTenantUnsigned",
};

/** Says which `checkIn` a check-out is compared with, if there is one, and who did not sign it. */
export const describeBaseline = (t, format, checkIn) =>
  checkIn &&
  t(BASELINE_KEYS[stageOf(checkIn)] ?? "inspection.beside", { date: format.date(checkIn.date) });

export function StagePill({ inspection }) {
  const t = useInspectionWording(inspection);
  const stage = stageOf(inspection);
  const format = useFormat();
  if (stage === "landlordUnsigned" && !inspection.mailing) {
    return <Pill icon="email-alert-outline" tone="warning" label={t("renter.notSent")} />;
  }
  const label =
    stage === "landlordUnsigned"
      ? t("renter.sentOn", { date: format.date(inspection.mailing.date) })
      : t(`inspection.stages.${stage}`);
  return <Pill {...STAGE_LOOKS[stage]} label={label} />;
}

/** An inspection. Under its own unit (`alone`) it names its tenants instead of the unit. */
export default function InspectionRow({ row: inspection, alone, ...props }) {
  const t = useInspectionWording(inspection);
  const navigation = useNavigation();
  const format = useFormat();
  const { id, kind, date, tenantNames } = inspection;
  return (
    <Row
      icon={INSPECTION_ICONS[kind]}
      title={t(`inspection.kinds.${kind}`)}
      subtitle={joinDetails(
        format.date(date),
        ...(alone ? tenantNames : [describePlace(inspection)]),
      )}
      onPress={() => navigation.navigate("Inspection", { id })}
      {...props}
    >
      <StagePill inspection={inspection} />
      <SyncMark id={id} />
    </Row>
  );
}
