import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Notice } from "../../components/Common";
import { openAppSettings } from "../../device/appSettings";

const ANDROID_12_API_LEVEL = 31;

/** Android hibernates an app that is unused for months, as it may be between two yearly tasks. */
export default function HibernationNotice() {
  const { t } = useTranslation();
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return null;
  return (
    <Notice
      icon="sleep"
      title={t("reminders.hibernation")}
      message={t("reminders.hibernationHelp")}
      actions={[{ label: t("reminders.openAppInfo"), onPress: openAppSettings }]}
    />
  );
}
