import { plusDays } from "@tendbook/domain/utils/dates.js";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Chips } from "../../../components/Common";
import {
  ChoiceField,
  DateField,
  Field,
  FieldPair,
  SelectField,
  useField,
} from "../../../components/Fields";
import TimeInput from "../../../components/Fields/TimeInput";
import { useFieldDescription } from "../../../components/Fields/useFieldDescription";
import { useInputStyle } from "../../../components/Fields/useInputStyle";
import { useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { memberName, selectTeam } from "../../../selectors/business";
import { NEAR_DAYS } from "../jobs/useVisit";
import { suggestTime } from "./jobForm";

const MOST_CHIPS = 5;

function TimeField({ name, label, onChange }) {
  const { value, error, change } = useField(name, onChange);
  useFieldDescription(name, { label });
  return (
    <Field label={label} error={error}>
      <TimeInput label={label} value={value} onChange={change} style={useInputStyle(error)} />
    </Field>
  );
}

/** A job's `date`, `time` and `technicianId`. The time follows the date until the user sets it. */
export default function VisitFields({ scope }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formState, getFieldState, setValue } = useFormContext();
  const handleDateChange = (day) => {
    if (getFieldState("time").isTouched) return;
    setValue("time", suggestTime(day, formState.defaultValues.time, new Date()));
  };
  const handleTimeChange = (time) => setValue("time", time, { shouldTouch: true });
  const date = useField("date", handleDateChange);
  const team = useRecords(selectTeam, scope);
  const TeamField = team.length > MOST_CHIPS ? SelectField : ChoiceField;
  const days = [
    { value: "", label: t("job.notYet") },
    ...NEAR_DAYS.map((name, offset) => ({ value: plusDays(today, offset), label: t(name) })),
  ];
  const members = [
    { value: "", label: t("job.unassigned") },
    ...team.map((member) => ({ value: member.userId, label: memberName(member) })),
  ];

  return (
    <Card>
      <Field label={t("job.when")}>
        <Chips label={t("job.when")} options={days} value={date.value} onChange={date.change} />
      </Field>
      <FieldPair>
        <DateField name="date" label={t("entry.date")} onChange={handleDateChange} />
        {date.value !== "" && (
          <TimeField name="time" label={t("job.time")} onChange={handleTimeChange} />
        )}
      </FieldPair>
      <TeamField name="technicianId" label={t("people.roles.technician")} options={members} />
    </Card>
  );
}
