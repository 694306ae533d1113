import { unique } from "@tendbook/domain/utils/lists.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../components/Fields";
import { useRecords } from "../../context/RecordsContext";
import { selectAssignees } from "../../selectors/assignees";

// Neither field appears for someone who looks after a place alone.

export function AssigneeField({ scope }) {
  const { t } = useTranslation();
  const members = useRecords(selectAssignees, scope);
  const assigneeId = useWatch({ name: "assigneeId" });
  if (members.length < 2 && !assigneeId) return null;
  const options = [
    { value: "", label: t("task.unassigned") },
    ...members.map(({ userId, name }) => ({ value: userId, label: name })),
  ];
  return (
    <SelectField
      name="assigneeId"
      label={t("task.assignee")}
      hint={assigneeId && t("task.assigneeHint")}
      options={options}
    />
  );
}

/** Work that has a provider was done by no member. */
export function DoneByField({ scope }) {
  const { t } = useTranslation();
  const members = useRecords(selectAssignees, scope);
  const [doneBy, provider] = useWatch({ name: ["doneBy", "provider"] });
  if (members.length < 2 || provider.trim()) return null;
  const names = unique([...members.map(({ name }) => name), doneBy]).filter(Boolean);
  const options = names.map((name) => ({ value: name, label: name }));
  return <SelectField name="doneBy" label={t("entry.doneBy")} options={options} />;
}
