import { LINE_KINDS } from "@tendbook/domain/features/business/inputRules.js";
import { isSigned } from "@tendbook/domain/features/business/jobStatus.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice } from "../../../components/Common";
import {
  ChoiceField,
  FieldPair,
  SelectField,
  TextField,
  useRecordForm,
} from "../../../components/Fields";
import { FormScreen } from "../../../components/Page";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { selectJobItems } from "../../../selectors/business";
import { LINE_ICONS } from "../jobs/looks";
import PastLines from "./PastLines";
import { withJobPart } from "./withJobPart";

const BLANK = { kind: "part", description: "", quantity: "1", unitPrice: "", itemId: "" };

/** Hours can be typed as 1:30, and a decimal keypad has no colon. */
const HOURS_KEYPAD = { inputMode: undefined, keyboardType: "numbers-and-punctuation" };

function QuantityField() {
  const { t } = useTranslation();
  const isLabour = useWatch({ name: "kind" }) === "labour";
  return (
    <TextField
      name="quantity"
      kind="decimal"
      label={t("line.quantity")}
      selectTextOnFocus
      {...(isLabour && { ...HOURS_KEYPAD, hint: t("line.hoursHint") })}
    />
  );
}

function LineEditor({ job, row: line, params }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const items = useRecords(selectJobItems, job);
  const form = useRecordForm(BLANK, line ?? { kind: params.kind });
  const editing = {
    title: t("line.edit"),
    onSave: (values, { changes, seen }) =>
      client.run("editJobLine", { ...changes, id: line.id }, { seen }),
    onDelete: () =>
      confirmedRun(
        "deleteJobLine",
        { id: line.id },
        { title: t("common.deleteThis", { name: line.description }) },
      ),
  };
  const adding = {
    title: t("line.add"),
    onSave: (values) => client.run("addJobLine", { ...values, jobId: job.id }),
  };
  const kinds = LINE_KINDS.map((value) => ({
    value,
    icon: LINE_ICONS[value],
    label: t(`line.kinds.${value}`),
  }));
  const owners = [
    { value: "", label: t("line.wholeJob") },
    ...items.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormScreen form={form} {...(line ? editing : adding)}>
      {isSigned(job) && <Notice tone="warning" message={t("line.signedWarning")} />}
      <Card>
        <ChoiceField name="kind" label={t("line.kind")} options={kinds} />
        <TextField name="description" label={t("line.description")} autoFocus={!line} />
        {!line && <PastLines job={job} />}
        <FieldPair minWidth={120}>
          <QuantityField />
          <TextField
            name="unitPrice"
            kind="decimal"
            label={t("line.unitPrice")}
            unit={job.currency}
          />
        </FieldPair>
        {items.length > 1 && (
          <SelectField
            name="itemId"
            label={t("line.item")}
            hint={t("line.itemHint")}
            options={owners}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export default withJobPart("jobLines", LineEditor);
