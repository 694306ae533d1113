import { useTranslation } from "react-i18next";
import { Button, Card, Facts, Notice, Photos, Section } from "../../components/Common";
import BillRow from "../../components/Maintenance/BillRow";
import { useClient } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";

/** What a contractor entered, for an owner to approve or turn down. */
export default function Submission({ request }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const confirmedRun = useConfirmedRun();
  const canDecide = usePermission("edit", request);
  const { submission } = request;
  const input = { id: request.id, submissionId: submission.id };
  const question = {
    title: t("serviceRequest.rejectQuestion"),
    message: t("serviceRequest.rejectHelp"),
    action: t("serviceRequest.reject"),
  };
  return (
    <Section title={t("serviceRequest.submitted", { name: submission.provider })}>
      <Facts
        facts={[
          { label: t("entry.summary"), value: submission.summary },
          { label: t("entry.date"), value: format.date(submission.date) },
          { label: t("entry.cost"), value: submission.cost && format.moneyOf(submission, "cost") },
          { label: t("common.notes"), value: submission.notes },
        ]}
      />
      <Photos keys={submission.photoKeys} />
      {submission.billKey && (
        <Card rows>
          <BillRow mediaKey={submission.billKey} />
        </Card>
      )}
      {!submission.origin && <Notice message={t("serviceRequest.unmarked")} />}
      {canDecide && (
        <>
          <Button
            icon="check"
            label={t("serviceRequest.approve")}
            onPress={() => client.run("approveSubmission", input)}
          />
          <Button
            kind="danger"
            label={question.action}
            onPress={() => confirmedRun("rejectSubmission", input, question)}
          />
        </>
      )}
    </Section>
  );
}
