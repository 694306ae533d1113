import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useSyncStatus } from "../../context/RecordsContext";

const countParked = ({ outbox }) => outbox.filter(({ failure }) => failure).length;

const isServerOutdated = ({ errorCode, outbox, stalled }) =>
  [errorCode, ...outbox.map(({ id }) => stalled[id])].includes("protocol_too_new");

/** Tells on Home what will not be sent until someone acts. */
export default function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSyncStatus(countParked);
  const needsServerUpdate = useSyncStatus(isServerOutdated);
  return (
    <>
      {needsServerUpdate && <Notice tone="warning" message={t("errors.protocol_too_new")} />}
      {count > 0 && (
        <Notice
          tone="danger"
          title={t("outbox.refused", { count })}
          message={t("outbox.refusedHelp")}
          actions={[{ label: t("outbox.open"), onPress: () => navigation.navigate("Outbox") }]}
        />
      )}
    </>
  );
}
