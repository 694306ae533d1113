import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row, Section } from "../../../components/Common";
import { tenureOf } from "../../../components/Properties/tenures";
import { useClient, useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { usePermission } from "../../../hooks/usePermission";
import { useToday } from "../../../hooks/useToday";
import { selectRentedUnits } from "../../../selectors/rentals";
import InspectionRow, { INSPECTION_ICONS } from "../inspections/InspectionRow";
import { selectLatestStay } from "./selectors";
import StartRecordSheet from "./StartRecordSheet";

function RecordRow({ kind, inspection, onStart }) {
  const { t } = useTranslation();
  if (inspection) return <InspectionRow row={inspection} alone />;
  return (
    <Row
      icon={INSPECTION_ICONS[kind]}
      title={t(`renter.start.${kind}`)}
      subtitle={t(`renter.startHelp.${kind}`)}
      onPress={() => onStart(kind)}
    />
  );
}

function StaySection({ home, hasTenancy, hadTenancy }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const date = useToday();
  const { checkIn, checkOut, problems } = useRecords(selectLatestStay, home.id);
  const [askedKind, setAskedKind] = useState(null);
  const hasRecords = Boolean(checkIn || checkOut || problems.length);
  const hasMovedOut = hasRecords ? Boolean(checkOut?.lockedAt) : hadTenancy;
  // A landlord who is on Tendbook holds the inspections, unless the renter's own are under way.
  if (hasTenancy && (!checkIn || hasMovedOut)) return null;

  const startRecord = async (kind) => {
    if (kind === "check_in" || !checkIn) return setAskedKind(kind);
    const { id } = await client.run("startRenterInspection", { propertyId: home.id, kind, date });
    navigation.navigate("Inspection", { id });
  };

  return (
    <Section title={t("renter.title")}>
      <Card rows>
        {!hasMovedOut && <RecordRow kind="check_in" inspection={checkIn} onStart={startRecord} />}
        {!hasMovedOut && !hasTenancy && (
          <Row
            icon="hammer-wrench"
            tone="accent"
            title={t("repairRequest.add")}
            subtitle={t("repairRequest.addHelp")}
            onPress={() => navigation.navigate("RequestRepair", { id: home.id })}
          />
        )}
        {hasRecords && <RecordRow kind="check_out" inspection={checkOut} onStart={startRecord} />}
        {hasMovedOut && (
          <>
            <Row
              icon="home-plus-outline"
              title={t("renter.nextHome")}
              onPress={() => navigation.navigate("PropertyEditor", { tenure: "rent" })}
            />
            <Row
              icon={INSPECTION_ICONS.check_in}
              title={t("renter.moveInAgain")}
              onPress={() => startRecord("check_in")}
            />
          </>
        )}
      </Card>
      {askedKind && (
        <StartRecordSheet home={home} kind={askedKind} onClose={() => setAskedKind(null)} />
      )}
    </Section>
  );
}

/** The steps that protect a renter's deposit, in a home that they rent and may edit. */
export default function RenterCard({ property, ...tenancyState }) {
  const editable = usePermission("edit", property);
  if (!editable || tenureOf(property) !== "rent") return null;
  return <StaySection home={property} {...tenancyState} />;
}

/** Only Home gives way to a tenancy, which may be that of the flat that the renter is leaving. */
export function HomeRenterCard() {
  const { id, scopes } = useWorkspace().workspace;
  const viewer = useViewer();
  const hasTenancy = useRecords(selectRentedUnits, viewer, scopes).length > 0;
  const hadTenancy = viewer.user.tenancyHomeId === id;
  return <RenterCard property={useRow("properties", id)} {...{ hasTenancy, hadTenancy }} />;
}
