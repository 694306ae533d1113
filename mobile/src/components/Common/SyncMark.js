import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import Pill from "./Pill";
import Progress from "./Progress";

/** "failed", "waiting", how much of its file has gone up, or null once the server has it. */
const stateOf = ({ outbox, upload, stalled, connection }, id) => {
  const entries = outbox.filter(({ subject }) => subject.id === id);
  if (entries.some((entry) => entry.failure || stalled[entry.id])) return "failed";
  if (connection === "online" && entries.some((entry) => entry.id === upload?.id))
    return upload.fraction;
  // Online, a change is gone within moments, and a mark would only flicker.
  return entries.length > 0 && connection !== "online" ? "waiting" : null;
};

/** Shows that a row has changes which the server does not have yet. */
export default function SyncMark({ id }) {
  const { t } = useTranslation();
  const state = useSyncStatus((status) => stateOf(status, id));
  if (state === null) return null;
  if (state === "failed")
    return <Pill tone="danger" icon="alert-circle-outline" label={t("sync.notSent")} />;
  if (state === "waiting")
    return <Pill tone="neutral" icon="cloud-clock-outline" label={t("sync.savedHere")} />;
  return <Progress fraction={state} label={t("sync.uploading")} />;
}
