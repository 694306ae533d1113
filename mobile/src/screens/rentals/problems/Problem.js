import { useNavigation } from "@react-navigation/native";
import { mayWithdraw } from "@tendbook/domain/features/rentals/parties.js";
import { isRenterRequest } from "@tendbook/domain/features/rentals/renterRecords.js";
import { useTranslation } from "react-i18next";
import { EntryRow } from "../../../components/Cards";
import {
  Button,
  Card,
  Facts,
  Headline,
  Notice,
  Photos,
  SyncMark,
} from "../../../components/Common";
import ItemLink from "../../../components/Equipment/ItemLink";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import UnitRow from "../../../components/Rentals/UnitRow";
import { useClient, useRow, useViewer } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { dotted, useFormat } from "../../../hooks/useFormat";
import { usePermission } from "../../../hooks/usePermission";
import { useUnitName } from "../../../hooks/useUnitName";
import InspectionRow from "../inspections/InspectionRow";
import RepairRequest from "../renter/RepairRequest";
import { lookOfProblem, ProblemPill } from "./ProblemRow";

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

function Problem({ row: problem }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const format = useFormat();
  const viewer = useViewer();
  const canEdit = usePermission("edit", problem);
  const canResolve = usePermission("logWork", problem);
  const { id, resolvedDate, cost, currency } = problem;
  const title = useRow("items", problem.itemId)?.name ?? problem.room ?? t("problem.one");
  const withdraw = useDeleteAction("withdrawProblem", id, t("problem.one"));

  return (
    <Screen
      title={t("problem.one")}
      actions={[!resolvedDate && mayWithdraw(viewer, problem) && withdraw]}
    >
      <Headline {...lookOfProblem(problem)} title={title} subtitle={useUnitName(problem.unitId)}>
        <ProblemPill problem={problem} />
        <SyncMark id={id} />
      </Headline>
      {resolvedDate && (
        <Notice
          tone="success"
          title={t("problem.resolvedOn", { date: format.date(resolvedDate) })}
          message={problem.resolution}
        />
      )}
      <Facts
        facts={[
          { label: t("problem.description"), value: problem.description },
          {
            label: t("problem.reportedBy"),
            value: dotted(problem.reporterName, format.day(problem.createdAt)),
          },
          ...(problem.earlierRepairs ?? []).map((repair) => ({
            label: dotted(format.date(repair.date), repair.summary),
            value: dotted(
              repair.cost && format.money(repair.cost, repair.currency),
              repair.provider,
              repair.notes,
            ),
          })),
          { label: t("entry.cost"), value: cost && format.money(cost, currency) },
          { label: t("entry.provider"), value: problem.provider },
          { label: t("common.notes"), value: problem.notes },
        ]}
      />
      <Photos keys={problem.photoKeys} />
      {canResolve && !resolvedDate && (
        <Button
          icon="check"
          label={t("problem.resolve")}
          onPress={() => navigation.navigate("ResolveProblem", { id })}
        />
      )}
      {canEdit && resolvedDate && (
        <Button
          kind="tonal"
          icon="restore"
          label={t("problem.reopen")}
          onPress={() => client.run("reopenProblem", { id })}
        />
      )}
      <Slot name="problemControls" problem={problem} />
      <ItemLink id={problem.itemId} />
      <Related problem={problem} />
    </Screen>
  );
}

export default withRecord("problems", function ProblemOrRequest({ row }) {
  return isRenterRequest(row) ? <RepairRequest row={row} /> : <Problem row={row} />;
});
