import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords } from "../../context/RecordsContext";
import { memberName, selectTeam } from "../../selectors/business";
import { Card } from "../Common";
import { ChoiceField, SelectField, SwitchField, useField } from "../Fields";
import ClashWarning from "./ClashWarning";
import { useVisitFormat } from "./useVisitFormat";
import VisitTimeFields from "./VisitTimeFields";

const MAX_CHIPS = 5;
const DURATIONS = [30, 60, 90, 120, 180, 240, 360, 480];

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

/** The fields of `BLANK_VISIT`. With the customer's `email`, a confirmation is offered. */
export default function VisitFields({ scope, visitId, email, requiresDate }) {
  const { t } = useTranslation();
  const hasDate = useWatch({ name: "date" }) !== "";

  return (
    <Card>
      <VisitTimeFields requiresDate={requiresDate}>
        <DurationField name="durationMinutes" label={t("visit.duration")} />
      </VisitTimeFields>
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
