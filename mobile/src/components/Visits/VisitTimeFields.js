import { plusDays } from "@tendbook/domain/utils/dates.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "../../hooks/useToday";
import { Chips } from "../Common";
import { DateField, Field, FieldPair, useField } from "../Fields";
import TimeInput from "../Fields/TimeInput";
import { useFieldDescription } from "../Fields/useFieldDescription";
import { useInputStyle } from "../Fields/useInputStyle";
import { NEAR_DAYS } from "./useVisitFormat";
import { suggestTime } from "./visitForm";

function TimeField({ name, label, onChange }) {
  const { value, error, change } = useField(name, onChange);
  useFieldDescription(name, { label });
  return (
    <Field label={label} error={error}>
      <TimeInput label={label} value={value} onChange={change} style={useInputStyle(error)} />
    </Field>
  );
}

/**
 * The form's `date` and `time`. The time follows the date until the user sets it. `children` are
 * fields that stand beside the time.
 */
export default function VisitTimeFields({ requiresDate, children }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formState, getFieldState, setValue } = useFormContext();
  const handleDateChange = (day) => {
    if (getFieldState("time").isTouched) return;
    setValue("time", suggestTime(day, formState.defaultValues.time, new Date()));
  };
  const handleTimeChange = (time) => setValue("time", time, { shouldTouch: true });
  const date = useField("date", handleDateChange);
  const days = [
    ...(requiresDate ? [] : [{ value: "", label: t("job.notYet") }]),
    ...NEAR_DAYS.map((name, offset) => ({ value: plusDays(today, offset), label: t(name) })),
  ];

  return (
    <>
      <Field label={t("job.when")}>
        <Chips label={t("job.when")} options={days} value={date.value} onChange={date.change} />
      </Field>
      <DateField name="date" label={t("entry.date")} onChange={handleDateChange} />
      {date.value !== "" && (
        <FieldPair minWidth={150}>
          <TimeField name="time" label={t("job.time")} onChange={handleTimeChange} />
          {children}
        </FieldPair>
      )}
    </>
  );
}
