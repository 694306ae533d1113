import { parse } from "@tendbook/domain/schema/parse.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { DateField, FormSheet, useRecordForm } from "../Fields";
import { checkWorkDate } from "../Maintenance/checkWorkDate";
import TaskGuidance from "./TaskGuidance";

const LAST_DONE_SCHEMA = ENTITIES.serviceRecords.inputSchema.pick({ date: true });

/**
 * Explains a `suggestion` for an item, and asks when it was last done. `onSave` gets that date, or
 * undefined if the user does not know it.
 */
export default function LastDoneSheet({ item, suggestion, lastDoneDate, onSave, ...sheet }) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm(
    "lastDone",
    { date: "" },
    { id: `${item.id}/${suggestion.key}`, date: lastDoneDate },
  );
  const save = (values) => {
    checkWorkDate(values.date, today);
    return onSave(values.date ? parse(LAST_DONE_SCHEMA, values).date : undefined);
  };
  return (
    <FormSheet form={form} title={t(`suggestions.${suggestion.key}`)} onSave={save} {...sheet}>
      <TaskGuidance suggestion={suggestion} />
      <DateField name="date" label={t("suggestion.lastDone")} hint={t("suggestion.lastDoneHint")} />
    </FormSheet>
  );
}
