import { useNavigation } from "@react-navigation/native";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Card, Notice, Row, Section } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useUnitName } from "../../hooks/useUnitName";
import { selectProblems, selectRentedUnits } from "../../selectors/rentals";
import ProblemRow from "./problems/ProblemRow";

const MOST_SHOWN = 3;

/** Inspections that the other party has signed, and that so wait for this user. */
const selectToSign = (view, viewer, scopes) =>
  view
    .find("inspections", { scope: scopes, lockedAt: null })
    .filter((one) =>
      isPermitted(viewer, "edit", one)
        ? one.tenantSig
        : one.landlordSig && membershipAt(viewer, one.unitId),
    );

function SignatureWanted({ inspection: { id, kind, unitId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="draw"
      title={t(`inspection.wantsYou.${kind}`)}
      message={useUnitName(unitId)}
      actions={[
        { label: t("inspection.review"), onPress: () => navigation.navigate("Inspection", { id }) },
      ]}
    />
  );
}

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
  const toSign = useRecords(selectToSign, viewer, scopes);
  const rented = useRecords(selectRentedUnits, viewer, scopes);
  const open = useRecords(selectProblems, "scope", scopes).filter(
    ({ status }) => status === "open",
  );
  // Nothing can be signed or resolved in a seller's read-only copy.
  if (sold) return null;
  const seeAll = { label: t("common.seeAll"), onPress: () => navigation.navigate("Problems") };
  return (
    <>
      {toSign.map((inspection) => (
        <SignatureWanted key={inspection.id} inspection={inspection} />
      ))}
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
