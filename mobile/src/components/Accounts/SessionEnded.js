import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { useSignOut } from "../../hooks/useSignOut";
import { Notice } from "../Common";

export default function SessionEnded() {
  const { t } = useTranslation();
  const { signOut } = useSignOut();
  const ended = useSyncStatus(({ connection }) => connection === "signedOut");
  if (!ended) return null;
  return (
    <Notice
      tone="warning"
      title={t("sync.sessionEnded")}
      message={t("sync.sessionEndedHelp")}
      actions={[{ label: t("sync.signInAgain"), onPress: signOut }]}
    />
  );
}
