import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Card, Row, Section } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useUnitName } from "../../hooks/useUnitName";
import { selectOpenProblems, selectRentedUnits } from "../../selectors/rentals";
import InspectionNotices from "./inspections/InspectionNotices";
import { LandlordRow } from "./landlord/LandlordContact";
import ProblemRow from "./problems/ProblemRow";

const MOST_SHOWN = 3;

function RentedUnit({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card rows>
      <Row
        icon="key-outline"
        title={t("tenancy.yours")}
        subtitle={useUnitName(id)}
        onPress={() => navigation.navigate("Unit", { id })}
      />
      <LandlordRow unitId={id} />
      <Row
        icon="alert-circle-outline"
        tone="accent"
        title={t("problem.report")}
        onPress={() => navigation.navigate("ReportProblem", { id })}
      />
    </Card>
  );
}

export default function RentalNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { scopes, sold } = useWorkspace().workspace;
  const rented = useRecords(selectRentedUnits, viewer, scopes);
  const open = useRecords(selectOpenProblems, scopes);
  // Nothing can be signed or resolved in a seller's read-only copy.
  if (sold) return null;
  const seeAll = { label: t("common.seeAll"), onPress: () => navigation.navigate("Problems") };
  return (
    <>
      <InspectionNotices scopes={scopes} />
      {rented.map(({ id }) => (
        <RentedUnit key={id} id={id} />
      ))}
      {open.length > 0 && (
        <Section
          title={t("problem.openCount", { count: open.length })}
          action={open.length > MOST_SHOWN && seeAll}
        >
          <RowCard rows={open.slice(0, MOST_SHOWN)} Row={ProblemRow} />
        </Section>
      )}
    </>
  );
}
