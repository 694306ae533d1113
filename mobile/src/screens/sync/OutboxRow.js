import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Inline, Progress, Row, Text } from "../../components/Common";
import { useClient, useRecords, useSyncStatus } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { dotted, useFormat } from "../../hooks/useFormat";
import { selectJobOfEntry } from "../../selectors/business";

const TYPED_FIELDS = [
  "name",
  "title",
  "summary",
  "description",
  "text",
  "brand",
  "model",
  "serial",
  "provider",
  "price",
  "cost",
  "note",
  "notes",
];

const selectJobName = (view, entry) => {
  const job = selectJobOfEntry(view, entry);
  return job && dotted(view.get("customers", job.customerId)?.name, job.problem);
};

/** A refused change, with its words and files still within reach. */
function Parked({ entry }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const typed = dotted(...TYPED_FIELDS.map((field) => entry.input[field]));

  const discard = async () => {
    const question = {
      title: t("outbox.discardQuestion"),
      message: t("common.cannotUndo"),
      action: t("form.discard"),
      danger: true,
    };
    if (await confirm(question)) await client.discard(entry);
  };

  return (
    <>
      {typed && typed !== entry.subject.label ? (
        <Text variant="small" selectable>
          {typed}
        </Text>
      ) : null}
      <Inline>
        <Button
          size="small"
          kind="tonal"
          label={t("common.retry")}
          onPress={() => client.retry(entry)}
        />
        <Button size="small" kind="plain" label={t("form.discard")} onPress={discard} />
        {entry.files.map(({ key, name, mime }) => (
          <Button
            key={key}
            size="small"
            kind="plain"
            icon="paperclip"
            label={key === entry.input.signatureKey ? t("signaturePad.signature") : name}
            onPress={() => navigation.navigate("Viewer", { mediaKey: key, name, mime })}
          />
        ))}
      </Inline>
    </>
  );
}

export default function OutboxRow({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fraction = useSyncStatus(({ upload, connection }) =>
    connection === "online" && upload?.id === entry.id ? upload.fraction : null,
  );
  const stalledBy = useSyncStatus(({ stalled }) => stalled?.id === entry.id && stalled.code);
  const jobName = useRecords(selectJobName, entry);
  const problem = entry.failure ?? stalledBy;
  const look = problem
    ? { icon: "alert-circle-outline", tone: "danger" }
    : { icon: "cloud-clock-outline" };

  return (
    <Row {...look} title={t(`commands.${entry.name}`)} subtitle={entry.subject.label}>
      {jobName ? (
        <Text variant="small" lines={2}>
          {jobName}
        </Text>
      ) : null}
      <Text variant="small" tone="muted">
        {dotted(format.day(entry.editedAt), format.time(entry.editedAt))}
      </Text>
      {problem && (
        <Text variant="small" tone="danger">
          {format.errorCode(problem)}
        </Text>
      )}
      {fraction !== null && <Progress fraction={fraction} label={t("sync.uploading")} />}
      {entry.failure && <Parked entry={entry} />}
    </Row>
  );
}
