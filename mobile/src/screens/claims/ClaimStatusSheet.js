import { CLAIM_STATUSES, isClaimOpen } from "@tendbook/domain/features/claims/status.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ChoiceField,
  DateField,
  FieldPair,
  FormSheet,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";

const BLANK = { status: "", reference: "", sentDate: "", closedDate: "", notes: "" };

function StatusFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const today = useToday();
  const status = useWatch({ name: "status" });
  const options = CLAIM_STATUSES.map((value) => ({ value, label: t(`claim.statuses.${value}`) }));
  const fillDate = () => {
    const field = isClaimOpen(getValues()) ? "sentDate" : "closedDate";
    if (!getValues(field)) setValue(field, today, { shouldDirty: true });
  };
  return (
    <>
      <ChoiceField name="status" label={t("claim.status")} options={options} onChange={fillDate} />
      {status !== "draft" && (
        <FieldPair minWidth={150}>
          <DateField name="sentDate" label={t("claim.sentDate")} />
          {!isClaimOpen({ status }) && (
            <DateField name="closedDate" label={t("claim.closedDate")} />
          )}
        </FieldPair>
      )}
    </>
  );
}

export default function ClaimStatusSheet({ claim, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("claimStatus", BLANK, claim);
  const save = (values, { changes, seen }) =>
    client.run("editClaim", { ...changes, id: claim.id }, { seen });
  return (
    <FormSheet form={form} title={t("claim.update")} onSave={save} onClose={onClose}>
      <StatusFields />
      <TextField name="reference" kind="code" label={t("claim.reference")} />
      <TextField
        name="notes"
        kind="multiline"
        label={t("common.notes")}
        hint={t("claim.notesHint")}
      />
    </FormSheet>
  );
}
