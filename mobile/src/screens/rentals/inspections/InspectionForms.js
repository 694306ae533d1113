import { isBelowCheckIn, METERS, READINGS } from "@tendbook/domain/features/rentals/inspections.js";
import { useWatch } from "react-hook-form";
import { Card } from "../../../components/Common";
import { DateField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { LowReadingPill } from "./Readings";
import { ClearsSignatures } from "./Signatures";
import { useInspectionWording } from "./useInspectionWording";

const BLANK = Object.fromEntries(
  ["date", "tenantComments", ...READINGS].map((field) => [field, ""]),
);

function InspectionForm({ inspection, title, children }) {
  const client = useClient();
  const form = useRecordForm("inspection", BLANK, inspection);
  const save = (values, { changes, seen }) =>
    client.run("editInspection", { ...changes, id: inspection.id }, { seen });
  return (
    <FormScreen form={form} title={title} onSave={save}>
      <ClearsSignatures inspection={inspection} />
      <Card>{children}</Card>
    </FormScreen>
  );
}

function ReadingField({ name, inspection }) {
  const { checkIn } = inspection;
  const t = useInspectionWording(inspection);
  const value = checkIn?.[name];
  const hint = value && t("inspection.atCheckIn", { value });
  const isLower = isBelowCheckIn({ checkIn, [name]: useWatch({ name }) }, name);
  return (
    <TextField
      name={name}
      kind={METERS.includes(name) ? "decimal" : "text"}
      label={t(`inspection.readings.${name}`)}
      placeholder={name === "keys" ? t("inspection.keysExample") : undefined}
      hint={hint}
      warning={isLower && <LowReadingPill inspection={inspection} />}
    />
  );
}

export const ReadingsEditor = withRecord("inspections", function Readings({ row: inspection }) {
  const t = useInspectionWording(inspection);
  return (
    <InspectionForm inspection={inspection} title={t("inspection.keysAndMeters")}>
      {READINGS.map((field) => (
        <ReadingField key={field} name={field} inspection={inspection} />
      ))}
      <DateField name="date" label={t("inspection.date")} />
    </InspectionForm>
  );
});

export const CommentsEditor = withRecord("inspections", function Comments({ row: inspection }) {
  const t = useInspectionWording(inspection);
  return (
    <InspectionForm inspection={inspection} title={t(`inspection.kinds.${inspection.kind}`)}>
      <TextField
        name="tenantComments"
        kind="multiline"
        autoFocus
        label={t("inspection.comments")}
        hint={t("inspection.commentsHint")}
      />
    </InspectionForm>
  );
});
