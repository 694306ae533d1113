import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { useAccountStatus } from "../../hooks/useAccountStatus";
import { useFormat } from "../../hooks/useFormat";
import { useSignOut } from "../../hooks/useSignOut";
import { Notice } from "../Common";

export default function SessionEnded() {
  const { t } = useTranslation();
  const { signOut } = useSignOut();
  const ended = useSyncStatus(({ connection }) => connection === "signedOut");
  const format = useFormat();
  const { restoredBackupAt: backupAt } = useAccountStatus();
  if (!ended) return null;

  const backup = backupAt && { date: format.day(backupAt), time: format.time(backupAt) };
  return (
    <Notice
      tone="warning"
      title={backup ? t("backupRestored.title") : t("sync.sessionEnded")}
      message={backup ? t("backupRestored.signIn", backup) : t("sync.sessionEndedHelp")}
      actions={[{ label: t("sync.signInAgain"), onPress: signOut }]}
    />
  );
}
