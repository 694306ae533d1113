import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Progress, Row, Text } from "../../components/Common";
import { useSyncStatus } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { useEntryText } from "./useEntryText";

export default function OutboxRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle, place, savedAt, cause, failedFileName } = useEntryText(entry);
  const fraction = useSyncStatus(({ upload, connection }) =>
    connection === "online" && upload?.id === entry.id ? upload.fraction : null,
  );
  const look = cause
    ? { icon: "alert-circle-outline", tone: "danger" }
    : { icon: "cloud-clock-outline" };

  return (
    <Row
      {...look}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate("OutboxEntry", { id: entry.id })}
    >
      {place ? (
        <Text variant="small" lines={2}>
          {place}
        </Text>
      ) : null}
      <Text variant="small" tone="muted">
        {savedAt}
      </Text>
      {cause && (
        <Text variant="small" tone="danger">
          {joinDetails(failedFileName, cause)}
        </Text>
      )}
      {fraction !== null && <Progress fraction={fraction} label={t("sync.uploading")} />}
    </Row>
  );
}
