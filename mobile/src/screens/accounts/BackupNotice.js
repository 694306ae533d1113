import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useClient, useViewer } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";

export default function BackupNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useClient();
  const { restoredBackupAt } = useViewer().user;
  if (!restoredBackupAt) return null;

  const values = { date: format.day(restoredBackupAt), time: format.time(restoredBackupAt) };
  const dismiss = () =>
    client.run("editProfile", { restoredBackupAt: null }, { seen: { restoredBackupAt } });
  return (
    <Notice
      tone="warning"
      icon="backup-restore"
      title={t("backupRestored.title")}
      message={t("backupRestored.help", values)}
      actions={[{ label: t("backupRestored.dismiss"), onPress: dismiss }]}
    />
  );
}
