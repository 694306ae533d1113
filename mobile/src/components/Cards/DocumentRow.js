import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";
import { Row, SyncMark, Text, Thumbnail } from "../Common";
import { describeDocumentFacts, describeDocumentTitle } from "../Equipment/describeDocument";

export default function DocumentRow({ row: document, alone, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const parent = useParentLabel(document);
  return (
    <Row
      icon={DOCUMENT_ICONS[document.type]}
      leading={document.mime === PDF ? undefined : <Thumbnail mediaKey={document.mediaKey} />}
      title={describeDocumentTitle(t, format, document, parent.name)}
      subtitle={!alone && parent.label}
      onPress={() => navigation.navigate("Document", { id: document.id })}
      {...props}
    >
      <Text variant="small" tone="muted">
        {describeDocumentFacts(t, format, document)}
      </Text>
      <SyncMark id={document.id} />
    </Row>
  );
}
