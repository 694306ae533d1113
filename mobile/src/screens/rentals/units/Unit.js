import { useNavigation } from "@react-navigation/native";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { membershipAt } from "@tendbook/domain/features/rentals/parties.js";
import { hasLabel } from "@tendbook/domain/features/rentals/units.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, Headline, Section, SyncMark } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import SoldPill from "../../../components/Handovers/SoldPill";
import { Screen, useClose, withRecord } from "../../../components/Page";
import { useClient, useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { usePermission, useRole } from "../../../hooks/usePermission";
import {
  describeUnit,
  selectProblems,
  selectTenancies,
  selectUnits,
} from "../../../selectors/rentals";
import UnitInspections from "../inspections/UnitInspections";
import { LandlordCard } from "../landlord/LandlordContact";
import ProblemRow from "../problems/ProblemRow";
import { OpenTenancies, PastTenancies } from "./Tenancies";
import UnitLinks from "./UnitLinks";

function RenameSheet({ unit, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const others = useRecords(selectUnits, unit.propertyId).filter(({ id }) => id !== unit.id);
  const form = useRecordForm("renameUnit", { label: "" }, unit);
  const save = ({ label }, { changes, seen }) => {
    if (hasLabel(others, label)) throw invalidField("label", "unit_exists");
    return client.run("editUnit", { ...changes, id: unit.id }, { seen });
  };
  return (
    <FormSheet form={form} title={t("unit.rename")} onSave={save} onClose={onClose}>
      <TextField name="label" autoFocus label={t("common.name")} />
    </FormSheet>
  );
}

function UnitProblems({ unit, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rents = membershipAt(useViewer(), unit.id);
  const problems = useRecords(selectProblems, "unitId", unit.id);
  const canReport = editable || Boolean(rents);
  if (!canReport && !problems.length) return null;
  return (
    <Section title={t("problem.many")}>
      <RowCard rows={problems} Row={ProblemRow} alone />
      {canReport && (
        <Button
          kind="tonal"
          icon="plus"
          label={t(rents ? "problem.report" : "problem.addRepair")}
          onPress={() => navigation.navigate("ReportProblem", { id: unit.id })}
        />
      )}
    </Section>
  );
}

function Unit({ row: unit }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const close = useClose();
  const editable = usePermission("edit", unit);
  const isTenant = useRole(unit) === "tenant";
  const hasTenants = useRecords(selectTenancies, unit.id).some(({ people }) => people.length);
  const building = useRow("properties", unit.propertyId);
  const [renaming, setRenaming] = useState(false);
  const name = describeUnit(unit.label);

  const question = { title: t("common.deleteThis", { name }), message: t("unit.deleteHelp") };
  const actions = [
    { icon: "pencil-outline", label: t("unit.rename"), onPress: () => setRenaming(true) },
    !hasTenants && {
      icon: "trash-can-outline",
      label: t("common.delete"),
      onPress: async () => (await confirmedRun("deleteUnit", { id: unit.id }, question)) && close(),
    },
  ];

  return (
    <Screen title={t("unit.one")} actions={editable ? actions : []}>
      <Headline icon="door" title={name} subtitle={building?.name}>
        {building?.soldAt && <SoldPill />}
        <SyncMark id={unit.id} />
      </Headline>
      <OpenTenancies unit={unit} editable={editable} />
      <LandlordCard unitId={unit.id} />
      {!isTenant && <UnitLinks unit={unit} editable={editable} />}
      <UnitInspections unit={unit} editable={editable} />
      <UnitProblems unit={unit} editable={editable} />
      <PastTenancies unit={unit} editable={editable} />
      {renaming && <RenameSheet unit={unit} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

export default withRecord("units", Unit);
