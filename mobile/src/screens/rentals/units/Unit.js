import { useNavigation } from "@react-navigation/native";
import { membershipAt } from "@tendbook/domain/access/tenants.js";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { hasLabel } from "@tendbook/domain/rules/units.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Button, Headline, Section, SyncMark } from "../../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { Screen, useClose, withRecord } from "../../../components/Page";
import { useClient, useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { useCanManage } from "../../../hooks/useCanManage";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { selectProblems, selectUnits } from "../../../selectors/rentals";
import UnitInspections from "../inspections/UnitInspections";
import ProblemRow from "../problems/ProblemRow";
import { CurrentTenancy, PastTenancies } from "./Tenancies";
import UnitLinks from "./UnitLinks";

function RenameSheet({ unit, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const others = useRecords(selectUnits, unit.propertyId).filter(({ id }) => id !== unit.id);
  const form = useRecordForm({ label: "" }, unit);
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

function UnitProblems({ unit, own }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rents = membershipAt(useViewer(), unit.id);
  const problems = useRecords(selectProblems, "unitId", unit.id);
  return (
    <Section title={t("problem.many")}>
      <RowCard rows={problems} Row={ProblemRow} alone />
      {(own || rents) && (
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
  const own = useCanManage(unit);
  const building = useRow("properties", unit.propertyId);
  const [renaming, setRenaming] = useState(false);
  const name = t("item.unit", { label: unit.label });

  const question = { title: t("common.deleteThis", { name }), message: t("unit.deleteHelp") };
  const actions = [
    { icon: "pencil-outline", label: t("unit.rename"), onPress: () => setRenaming(true) },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      onPress: async () => (await confirmedRun("deleteUnit", { id: unit.id }, question)) && close(),
    },
  ];

  return (
    <Screen title={t("unit.one")} actions={own ? actions : []}>
      <Headline icon="door" title={name} subtitle={building?.name}>
        <SyncMark id={unit.id} />
      </Headline>
      <CurrentTenancy unit={unit} own={own} />
      {own && <UnitLinks unit={unit} />}
      <UnitInspections unit={unit} own={own} />
      <UnitProblems unit={unit} own={own} />
      <PastTenancies unit={unit} own={own} />
      {renaming && <RenameSheet unit={unit} onClose={() => setRenaming(false)} />}
    </Screen>
  );
}

export default withRecord("units", Unit);
