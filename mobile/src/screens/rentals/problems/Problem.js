import { mayWithdraw } from "@tendbook/domain/features/rentals/parties.js";
import { isRenterRequest } from "@tendbook/domain/features/rentals/renterRecords.js";
import { findCurrentVisit, isAnswered } from "@tendbook/domain/features/rentals/problemTimeline.js";
import { abridgeText } from "@tendbook/domain/utils/abridgeText.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryRow } from "../../../components/Cards";
import { Card, Facts, Headline, SyncMark } from "../../../components/Common";
import ItemLink from "../../../components/Equipment/ItemLink";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import UnitRow from "../../../components/Rentals/UnitRow";
import { useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { usePermission } from "../../../hooks/usePermission";
import { useUnitName } from "../../../hooks/useUnitName";
import { selectProblemSteps } from "../../../selectors/rentals";
import InspectionRow from "../inspections/InspectionRow";
import RepairRequest from "../renter/RepairRequest";
import { LandlordCard } from "../landlord/LandlordContact";
import ProblemButtons from "./ProblemButtons";
import { lookOfProblem, ProblemPill } from "./ProblemRow";
import SentMailStatus from "./SentMailStatus";
import { UrgencySheet } from "./StepSheets";
import Timeline from "./Timeline";

function Related({ problem }) {
  const entry = useRow("serviceRecords", problem.serviceRecordId);
  const inspection = useRow("inspections", problem.inspectionId);
  const unit = useRow("units", problem.unitId);
  return (
    <Card rows>
      {entry && <EntryRow row={entry} />}
      {inspection && <InspectionRow row={inspection} alone />}
      {unit && <UnitRow row={unit} />}
    </Card>
  );
}

/** What the repairs cost and who did them. A tenant's row has none of these fields. */
function RepairFacts({ problem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatCost = ({ cost, currency }) => cost && format.money(cost, currency);
  return (
    <Facts
      facts={[
        ...(problem.earlierRepairs ?? []).map((repair) => ({
          label: joinDetails(format.date(repair.date), repair.summary),
          value: joinDetails(formatCost(repair), repair.provider, repair.notes),
        })),
        { label: t("entry.cost"), value: formatCost(problem) },
        { label: t("entry.provider"), value: problem.provider },
        { label: t("common.notes"), value: problem.notes },
      ]}
    />
  );
}

function Problem({ row: problem }) {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { id, unitId, description, room } = problem;
  const isOpen = problem.status === "open";
  const canReply = usePermission("reportProblems", problem);
  const steps = useRecords(selectProblemSteps, id);
  const [isEditingUrgency, setIsEditingUrgency] = useState(false);
  const title = abridgeText(description);
  const withdraw = useDeleteAction("withdrawProblem", id, title);
  const actions = [
    canReply && {
      icon: "alarm-light-outline",
      label: t("urgency.change"),
      onPress: () => setIsEditingUrgency(true),
    },
    mayWithdraw(viewer, problem) && !isAnswered(problem, steps) && withdraw,
  ];

  return (
    <Screen title={t("problem.one")} actions={isOpen ? actions : []}>
      <Headline
        {...lookOfProblem(problem)}
        title={title}
        subtitle={joinDetails(useUnitName(unitId), room)}
      >
        <ProblemPill problem={problem} />
        <SyncMark id={id} />
      </Headline>
      <Timeline problem={problem} steps={steps} showsDescription={title !== description} />
      <SentMailStatus problem={problem} steps={steps} />
      <ProblemButtons problem={problem} visit={findCurrentVisit(problem, steps)} />
      <Slot name="problemControls" problem={problem} />
      {isOpen && <LandlordCard unitId={unitId} />}
      <RepairFacts problem={problem} />
      <ItemLink id={problem.itemId} />
      <Related problem={problem} />
      {isEditingUrgency && (
        <UrgencySheet problem={problem} onClose={() => setIsEditingUrgency(false)} />
      )}
    </Screen>
  );
}

export default withRecord("problems", function ProblemOrRequest({ row }) {
  return isRenterRequest(row) ? <RepairRequest row={row} /> : <Problem row={row} />;
});
