import { useTranslation } from "react-i18next";
import { FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient, useRow } from "../../../context/RecordsContext";
import { usePermission } from "../../../hooks/usePermission";
import UrgencyField from "./UrgencyField";

/** The form's `text`, with who will read it. */
function MessageField({ problem, label }) {
  const { t } = useTranslation();
  const isOwner = usePermission("edit", problem);
  const tenancy = useRow("tenancies", problem.tenancyId);
  const ownerHint = tenancy && !tenancy.endDate ? "timeline.tenantReads" : "timeline.noTenantReads";
  const hint = t(isOwner ? ownerHint : "timeline.landlordReads");
  return <TextField name="text" kind="multiline" autoFocus label={label} hint={hint} />;
}

export function ReplySheet({ problem, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("reply", { text: "" }, { id: problem.id });
  return (
    <FormSheet
      form={form}
      title={t("timeline.reply")}
      saveLabel={t("timeline.send")}
      onSave={({ text }) => client.run("replyToProblem", { problemId: problem.id, text })}
      onClose={onClose}
    >
      <MessageField problem={problem} label={t("timeline.yourReply")} />
    </FormSheet>
  );
}

export function ReopenSheet({ problem, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("reopen", { text: "" }, { id: problem.id });
  return (
    <FormSheet
      form={form}
      title={t("timeline.reopenTitle")}
      saveLabel={t("problem.reopen")}
      onSave={({ text }) => client.run("reopenProblem", { id: problem.id, text })}
      onClose={onClose}
    >
      <MessageField problem={problem} label={t("timeline.stillWrong")} />
    </FormSheet>
  );
}

export function UrgencySheet({ problem, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("urgency", { urgency: "normal" }, problem);
  const save = ({ urgency }, { seen }) =>
    client.run("setProblemUrgency", { id: problem.id, urgency }, { seen });
  return (
    <FormSheet form={form} title={t("urgency.change")} onSave={save} onClose={onClose}>
      <UrgencyField />
    </FormSheet>
  );
}
