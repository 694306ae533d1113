import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSyncStatus } from "../../context/RecordsContext";
import { openTab } from "../../navigation/tabs";
import EmptyState from "../Common/EmptyState";
import Loading from "../Common/Loading";
import Screen from "./Screen";

/** The screen of a record that this device does not have. */
export default function Missing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connection = useSyncStatus((status) => status.connection);
  const home = { label: t("missing.home"), onPress: () => openTab(navigation, "Home") };
  const message = t(connection === "online" ? "missing.gone" : "missing.offline");
  return (
    <Screen title={t("missing.header")}>
      {connection === "connecting" ? (
        <Loading />
      ) : (
        <EmptyState
          icon="file-question-outline"
          title={t("missing.title")}
          message={message}
          actions={[home]}
        />
      )}
    </Screen>
  );
}
