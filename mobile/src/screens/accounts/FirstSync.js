import { useTranslation } from "react-i18next";
import SessionEnded from "../../components/Accounts/SessionEnded";
import { EmptyState, Loading, Lobby } from "../../components/Common";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useSignOut } from "../../hooks/useSignOut";

/** Stands in until this device has the user's records. */
export default function FirstSync() {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useClient();
  const { signOut } = useSignOut();
  const connection = useSyncStatus((status) => status.connection);
  const errorCode = useSyncStatus((status) => status.errorCode);
  if (["connecting", "online"].includes(connection)) return <Loading />;

  const actions = [
    { label: t("common.retry"), onPress: client.sync },
    { label: t("signOut.action"), onPress: signOut },
  ];
  return (
    <Lobby>
      <SessionEnded />
      {connection !== "signedOut" && (
        <EmptyState
          icon="cloud-off-outline"
          title={t("sync.firstTitle")}
          message={connection === "offline" ? t("sync.firstHelp") : format.errorCode(errorCode)}
          actions={actions}
        />
      )}
    </Lobby>
  );
}
