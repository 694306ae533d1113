import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card, IconButton, Row, Section } from "../../../components/Common";
import { FormSheet } from "../../../components/Fields";
import MailStatus from "../../../components/Mail/MailStatus";
import { useClient, useRow, useSyncStatus } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useFormat } from "../../../hooks/useFormat";
import { useSendingForm } from "./useSendingForm";

const METHOD_ICONS = {
  app: "email-fast-outline",
  phone: "phone-outline",
  text: "message-text-outline",
  in_person: "account-voice",
  letter: "mailbox-outline",
  email: "email-outline",
};

export const describeSending = (t, format, { method, date }) =>
  date ? t(`repairRequest.sent.${method}`, { date: format.date(date) }) : t("repairRequest.unsent");

/** Adds a sending to `problem`, in place of the undelivered one in `replaced` if that is given. */
function SendingSheet({ problem, replaced, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { id } = problem;
  const blank = replaced && { email: replaced.email };
  const { form, fields, saveLabel, listOperations } = useSendingForm(problem, blank);
  const save = (values) =>
    client.runAll([
      ...(replaced
        ? [{ name: "removeRequestSending", input: { id, sendingId: replaced.id } }]
        : []),
      ...listOperations(id, values),
    ]);
  return (
    <FormSheet
      form={form}
      title={t("repairRequest.again")}
      saveLabel={saveLabel}
      onSave={save}
      onClose={onClose}
    >
      {fields}
    </FormSheet>
  );
}

function SendingRow({ problemId, sending, editable, onReplace }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const mail = useRow("mails", sending.mailId);
  const isOnDevice = useSyncStatus(({ outbox }) =>
    outbox.some(({ input }) => input.sendingId === sending.id),
  );
  const title = describeSending(t, useFormat(), sending);
  const remove = () =>
    confirmedRun(
      "removeRequestSending",
      { id: problemId, sendingId: sending.id },
      { title: t("common.deleteThis", { name: title }) },
    );
  const remedies = [
    { label: t("mail.correctAddress"), onPress: onReplace },
    {
      label: t("common.retry"),
      kind: "plain",
      onPress: () => client.run("retryMail", { id: mail.id }),
    },
  ];
  const isMailing = !sending.date && !isOnDevice;
  const hasFailed = mail?.status === "failed";
  const mailStatus = <MailStatus mail={mail} actions={editable ? remedies : []} />;
  return (
    <>
      <Row
        icon={METHOD_ICONS[sending.method]}
        tone={sending.date ? "brand" : "neutral"}
        title={title}
        subtitle={mail && isOnDevice ? t("publicLink.unsentMail", sending) : sending.email}
        lines={0}
        trailing={
          editable && (
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={`${t("common.delete")}: ${title}`}
              onPress={remove}
            />
          )
        }
      >
        {isMailing && !hasFailed && mailStatus}
      </Row>
      {isMailing && hasFailed && mailStatus}
    </>
  );
}

/** Each time that the landlord was told about a renter's `problem`. */
export default function Sendings({ problem, editable }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const sendings = sortedBy(problem.sendings, ({ date }) => date ?? "unsent");
  const add = { label: t("repairRequest.again"), icon: "plus", onPress: () => setSheet({}) };
  return (
    <Section title={t("repairRequest.sendings")} action={editable && add}>
      <Card rows>
        {!sendings.length && <Row title={t("repairRequest.unsent")} />}
        {sendings.map((sending) => (
          <SendingRow
            key={sending.id}
            problemId={problem.id}
            {...{ sending, editable }}
            onReplace={() => setSheet({ replaced: sending })}
          />
        ))}
      </Card>
      {sheet && <SendingSheet problem={problem} {...sheet} onClose={() => setSheet(null)} />}
    </Section>
  );
}
