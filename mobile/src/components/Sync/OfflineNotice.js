import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { Notice } from "../Common";

/** Warns, while the device is offline, that the screen's action needs the server. */
export default function OfflineNotice({ message }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus(({ connection }) => connection === "offline");
  if (!isOffline) return null;
  return (
    <Notice tone="warning" icon="cloud-off-outline" message={message ?? t("errors.offline")} />
  );
}
