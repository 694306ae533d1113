import { selectSettings } from "@tendbook/domain/features/reminders/settings.js";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { usePush } from "../../context/PushContext";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { openAppSettings } from "../../device/appSettings";
import { usePermission } from "../../hooks/usePermission";
import { useStored } from "../../hooks/useStored";

/** Says when this device cannot show the notifications that the user wants, and how to mend it. */
export default function PermissionNotice({ onPostpone }) {
  const { t } = useTranslation();
  const { permission, ask } = usePush();
  const { onDevice } = useRecords(selectSettings, useClient().user);
  if (!onDevice || !["unasked", "denied"].includes(permission)) return null;

  const allow = ask && { label: t("notifying.allow"), onPress: ask };
  if (permission === "unasked") {
    const postpone = onPostpone && { label: t("start.notNow"), kind: "plain", onPress: onPostpone };
    return (
      <Notice
        icon="bell-ring-outline"
        message={t("notifying.offer")}
        actions={[allow, postpone].filter(Boolean)}
      />
    );
  }

  const remedy =
    allow ?? (openAppSettings && { label: t("notifying.openSettings"), onPress: openAppSettings });
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t("notifying.denied")}
      message={t(remedy ? "notifying.deniedHelp" : "notifying.deniedInBrowser")}
      actions={remedy ? [remedy] : []}
    />
  );
}

const hasTasks = (view) => view.find("tasks").length > 0;

/** On Tasks the offer waits for a task, and can be put off. A denial always shows. */
export function TasksPermissionNotice() {
  const { permission } = usePush();
  const [postponed, setPostponed] = useStored("postponedNotifying");
  const property = useRow("properties", useWorkspace().workspace.id);
  // A viewer, and the seller of a sold home, get no reminders of its tasks.
  const canLogWork = usePermission("logWork", property);
  const isWorthAsking = useRecords(hasTasks) && canLogWork && postponed === null;
  if (permission === "unasked" && !isWorthAsking) return null;
  return <PermissionNotice onPostpone={() => setPostponed(true)} />;
}
