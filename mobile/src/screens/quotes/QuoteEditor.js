import { useNavigation } from "@react-navigation/native";
import { termsOf } from "@tendbook/domain/features/business/invoice.js";
import { DEFAULT_VALID_DAYS } from "@tendbook/domain/features/quotes/inputRules.js";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useTranslation } from "react-i18next";
import { Card, Headline, Notice } from "../../components/Common";
import { DateField, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen, withRecord } from "../../components/Page";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { selectJobLines } from "../../selectors/billing";
import { selectLastQuote } from "../../selectors/quotes";
import { useToday } from "../../hooks/useToday";
import { QUOTE_ICON } from "./QuoteStatePill";

/** It edits the job's own lines, so what is quoted is already on the job. */
function QuoteEditor({ row: job }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const customer = useRow("customers", job.customerId);
  const lines = useRecords(selectJobLines, job.id);
  const lastQuote = useRecords(selectLastQuote, job.id);
  const form = useRecordForm(
    "quote",
    { validUntil: plusDays(useToday(), DEFAULT_VALID_DAYS), note: "" },
    { note: lastQuote?.content.note },
  );

  const issue = async (values) => {
    const id = newId();
    await client.run("issueQuote", { ...values, id, jobId: job.id, terms: termsOf(job, lines) });
    return id;
  };

  return (
    <FormScreen
      form={form}
      title={t("quote.new")}
      saveLabel={t("quote.create")}
      onSave={issue}
      onSaved={(id) => navigation.replace("Quote", { id })}
    >
      <Headline icon={QUOTE_ICON} title={customer?.name} subtitle={job.problem} />
      {lastQuote?.status === "open" && <Notice message={t("quote.replacesOpen")} />}
      <Slot name="quoteLines" id={job.id} />
      <Card>
        <DateField name="validUntil" label={t("quote.validUntil")} />
        <TextField name="note" label={t("quote.note")} hint={t("quote.noteHint")} multiline />
      </Card>
    </FormScreen>
  );
}

export default withRecord("jobs", QuoteEditor, { capability: "edit" });
