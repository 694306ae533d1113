import { plusDays } from "@tendbook/domain/utils/dates.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { memberName, selectTeam } from "../../selectors/business";
import { Card, Chips } from "../Common";
import {
  ChoiceField,
  DateField,
  Field,
  FieldPair,
  SelectField,
  SwitchField,
  useField,
} from "../Fields";
import TimeInput from "../Fields/TimeInput";
import { useFieldDescription } from "../Fields/useFieldDescription";
import { useInputStyle } from "../Fields/useInputStyle";
import ClashWarning from "./ClashWarning";
import { NEAR_DAYS, useVisitFormat } from "./useVisitFormat";
import { suggestTime } from "./visitForm";

const MAX_CHIPS = 5;
const DURATIONS = [30, 60, 90, 120, 180, 240, 360, 480];

function TimeField({ name, label, onChange }) {
  const { value, error, change } = useField(name, onChange);
  useFieldDescription(name, { label });
  return (
    <Field label={label} error={error}>
      <TimeInput label={label} value={value} onChange={change} style={useInputStyle(error)} />
    </Field>
  );
}

function DurationField({ name, label }) {
  const visitFormat = useVisitFormat();
  const durations = sortedBy(unique([...DURATIONS, useField(name).value]), Number);
  const options = durations.map((value) => ({ value, label: visitFormat.duration(value) }));
  return <SelectField name={name} label={label} options={options} />;
}

function TechnicianField({ scope }) {
  const { t } = useTranslation();
  const team = useRecords(selectTeam, scope);
  const TeamField = team.length > MAX_CHIPS ? SelectField : ChoiceField;
  const options = [
    { value: "", label: t("job.unassigned") },
    ...team.map((member) => ({ value: member.userId, label: memberName(member) })),
  ];
  return <TeamField name="technicianId" label={t("people.roles.technician")} options={options} />;
}

/**
 * The fields of `BLANK_VISIT`. The time follows the date until the user sets it. With the
 * customer's `email`, a confirmation is offered.
 */
export default function VisitFields({ scope, visitId, email, requiresDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formState, getFieldState, setValue } = useFormContext();
  const handleDateChange = (day) => {
    if (getFieldState("time").isTouched) return;
    setValue("time", suggestTime(day, formState.defaultValues.time, new Date()));
  };
  const handleTimeChange = (time) => setValue("time", time, { shouldTouch: true });
  const date = useField("date", handleDateChange);
  const hasDate = date.value !== "";
  const days = [
    ...(requiresDate ? [] : [{ value: "", label: t("job.notYet") }]),
    ...NEAR_DAYS.map((name, offset) => ({ value: plusDays(today, offset), label: t(name) })),
  ];

  return (
    <Card>
      <Field label={t("job.when")}>
        <Chips label={t("job.when")} options={days} value={date.value} onChange={date.change} />
      </Field>
      <DateField name="date" label={t("entry.date")} onChange={handleDateChange} />
      {hasDate && (
        <FieldPair minWidth={150}>
          <TimeField name="time" label={t("job.time")} onChange={handleTimeChange} />
          <DurationField name="durationMinutes" label={t("visit.duration")} />
        </FieldPair>
      )}
      <TechnicianField scope={scope} />
      {hasDate && <ClashWarning scope={scope} visitId={visitId} />}
      {hasDate && Boolean(email) && (
        <SwitchField
          name="confirmsVisits"
          label={t("visit.confirm")}
          hint={t("visit.confirmHint", { email })}
        />
      )}
    </Card>
  );
}
