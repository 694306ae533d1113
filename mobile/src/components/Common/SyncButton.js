import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import IconButton from "./IconButton";

const LOOKS = {
  failed: { icon: "cloud-alert-outline", tone: "danger" },
  offline: { icon: "cloud-off-outline", tone: "warning" },
  sending: { icon: "cloud-sync-outline", tone: "link" },
  synced: { icon: "cloud-check-outline", tone: "muted" },
};

const stateOf = ({ connection, outbox, stalled }) => {
  const hasFailedEntry = outbox.some(({ id, failure }) => failure || stalled[id]);
  if (hasFailedEntry || ["signedOut", "failed"].includes(connection)) return "failed";
  if (connection === "offline") return "offline";
  return outbox.length || connection === "connecting" ? "sending" : "synced";
};

/** The header's sync state, which opens the Outbox. */
export default function SyncButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSyncStatus(stateOf);
  const count = useSyncStatus(({ outbox }) => outbox.length);
  return (
    <IconButton
      {...LOOKS[state]}
      count={count}
      label={t(`sync.state.${state}`)}
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}
