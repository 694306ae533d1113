import { useTranslation } from "react-i18next";
import SessionEnded from "../../components/Accounts/SessionEnded";
import { Button, EmptyState, Notice } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import OutboxRow from "./OutboxRow";

const group = (heading, entries) => (entries.length ? [heading, ...entries] : []);

export default function Outbox() {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useClient();
  const entries = useSyncStatus(({ outbox }) => outbox);
  const offline = useSyncStatus(({ connection }) => connection === "offline");
  const errorCode = useSyncStatus((status) => status.connection === "failed" && status.errorCode);
  const waiting = entries.filter(({ failure }) => !failure);
  const rows = [
    ...group(
      { heading: t("outbox.failed"), tone: "danger" },
      entries.filter(({ failure }) => failure),
    ),
    ...group({ heading: t("outbox.waiting") }, waiting),
  ];

  const header = (
    <>
      <SessionEnded />
      {offline && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t("outbox.offline")}
          message={t("outbox.offlineHelp")}
        />
      )}
      {errorCode && (
        <Notice
          tone="danger"
          title={t("outbox.syncFailed")}
          message={format.errorCode(errorCode)}
        />
      )}
      {waiting.length > 0 && (
        <Button
          kind="tonal"
          icon="refresh"
          label={t("outbox.retryNow")}
          onPress={() => client.retry()}
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon="cloud-check-outline"
      tone="success"
      title={t("outbox.empty")}
      message={t("outbox.emptyHelp")}
    />
  );

  return (
    <ListScreen
      title={t("outbox.title")}
      header={header}
      rows={rows}
      renderRow={(entry) => <OutboxRow entry={entry} />}
      empty={empty}
    />
  );
}
