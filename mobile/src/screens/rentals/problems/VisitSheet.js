import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField, FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { BLANK_VISIT, parseScheduledAt, toVisitValues } from "../../../components/Visits/visitForm";
import VisitTimeFields from "../../../components/Visits/VisitTimeFields";
import { useClient, useRecords, useViewer } from "../../../context/RecordsContext";
import { usePermission } from "../../../hooks/usePermission";
import { selectAssignees } from "../../../selectors/assignees";

const BLANK = { assigneeId: "", visitorName: "", date: "", time: BLANK_VISIT.time };

function VisitorFields({ problem }) {
  const { t } = useTranslation();
  const { user } = useViewer();
  const members = useRecords(selectAssignees, problem.scope);
  const isOutsider = useWatch({ name: "assigneeId" }) === "";
  const options = [
    ...members.map(({ userId, name }) => ({
      value: userId,
      label: userId === user.id ? t("timeline.me") : name,
    })),
    { value: "", label: t("timeline.someoneElse") },
  ];
  return (
    <>
      <ChoiceField
        name="assigneeId"
        label={t("timeline.who")}
        hint={problem.tenancyId && t("timeline.tenantSeesVisit")}
        options={options}
      />
      {isOutsider && <TextField name="visitorName" label={t("common.name")} />}
    </>
  );
}

const getStartValues = ({ id, assigneeId }, visit, user) => {
  if (!visit) return { id, assigneeId: assigneeId ?? user.id };
  return { ...toVisitValues(visit), id, assigneeId, ...(assigneeId && { visitorName: null }) };
};

/** Says who is coming and when, starting from the current `visit`. A maintainer says only when. */
export default function VisitSheet({ problem, visit, title, onClose }) {
  const client = useClient();
  const { user } = useViewer();
  const isOwner = usePermission("edit", problem);
  const form = useRecordForm("problemVisit", BLANK, getStartValues(problem, visit, user));

  const save = ({ assigneeId, visitorName, ...values }) => {
    if (!assigneeId && !visitorName.trim()) throw invalidField("visitorName", "required");
    const visitor = assigneeId ? { assigneeId } : { visitorName };
    const scheduledAt = parseScheduledAt(values);
    return client.run("planProblemVisit", { ...visitor, id: problem.id, scheduledAt });
  };

  return (
    <FormSheet form={form} title={title} onSave={save} onClose={onClose}>
      {isOwner && <VisitorFields problem={problem} />}
      <VisitTimeFields />
    </FormSheet>
  );
}
