import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useReceivedFiles } from "../../context/ReceivedFilesContext";

export function ReceivedFilesOpener({ navigation }) {
  const { hasUnseen, markSeen } = useReceivedFiles();
  useEffect(() => {
    if (!hasUnseen) return;
    markSeen();
    navigation.navigate("ReceivedFiles", undefined, { pop: true });
  }, [hasUnseen, markSeen, navigation]);
  return null;
}

export function ReceivedFilesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useReceivedFiles();
  if (!entries.length) return null;
  return (
    <Notice
      icon="tray-arrow-down"
      title={t("received.waiting")}
      message={entries.map(({ name }) => name).join("\n")}
      actions={[
        { label: t("received.chooseItem"), onPress: () => navigation.navigate("ReceivedFiles") },
      ]}
    />
  );
}
