import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { useRow } from "../../context/RecordsContext";
import { dotted, useFormat } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";
import { Row, SyncMark, Text, Thumbnail } from "../Common";

export default function DocumentRow({ row: document, alone, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const item = useRow("items", document.itemId);
  const placeName = usePlaceName(item);
  return (
    <Row
      icon={DOCUMENT_ICONS[document.type]}
      leading={document.mime === PDF ? undefined : <Thumbnail mediaKey={document.mediaKey} />}
      title={document.name}
      subtitle={!alone && dotted(item?.name, placeName)}
      onPress={() => navigation.navigate("Document", { id: document.id })}
      {...props}
    >
      <Text variant="small" tone="muted">
        {dotted(
          format.day(document.createdAt),
          t(`document.types.${document.type}`),
          format.size(document.sizeBytes),
        )}
      </Text>
      <SyncMark id={document.id} />
    </Row>
  );
}
