import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, DateField, FieldPair, TextField } from "../../components/Fields";

const REPEATS = ["intervalDays", "intervalMonths", "oneOff"];

/** Returns the form's `repeat` for `task`. */
export const getRepeat = (task) => REPEATS.find((field) => task[field]) ?? "oneOff";

/** The form holds both intervals, and `repeat` names the one that counts, if any. */
export const withChosenInterval = ({ repeat, intervalDays, intervalMonths, ...fields }, values) => {
  if ([repeat, intervalDays, intervalMonths].every((value) => value === undefined)) return fields;
  if (values.repeat === "oneOff") return { ...fields, oneOff: true };
  return { ...fields, [values.repeat]: values[values.repeat].trim() || "0" };
};

export default function ScheduleFields({ isNew, onIntervalChange }) {
  const { t } = useTranslation();
  const repeat = useWatch({ name: "repeat" });
  const leadDaysField = (
    <TextField
      name="leadDays"
      kind="integer"
      label={t("task.leadDays")}
      hint={t("task.leadDaysHint")}
    />
  );
  return (
    <>
      <ChoiceField
        name="repeat"
        label={t("task.repeat")}
        hint={t(`task.${repeat}.hint`)}
        options={REPEATS.map((value) => ({ value, label: t(`task.${value}.choice`) }))}
        onChange={onIntervalChange}
      />
      {repeat === "oneOff" ? (
        <>
          <DateField name="nextDueDate" label={t("task.due")} />
          {leadDaysField}
        </>
      ) : (
        <>
          <FieldPair>
            <TextField
              key={repeat}
              name={repeat}
              kind="integer"
              label={t(`task.${repeat}.label`)}
              onChange={onIntervalChange}
            />
            {leadDaysField}
          </FieldPair>
          <DateField
            name="nextDueDate"
            label={t(isNew ? "task.firstDue" : "task.nextDue")}
            hint={isNew && t("task.firstDueHint")}
          />
        </>
      )}
    </>
  );
}
