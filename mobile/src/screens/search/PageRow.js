import { useNavigation } from "@react-navigation/native";
import { PDF } from "@tendbook/domain/features/media/files.js";
import { buildSnippet } from "@tendbook/domain/features/search/matches.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { describeDocumentTitle } from "../../components/Equipment/describeDocument";
import { useDocumentText } from "../../hooks/useDocumentText";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";

/** Returns how the file of a hit is shown and opened. It is a document, or a history entry's bill. */
const describeFile = (t, format, { table, row, mediaKey }, parent) => {
  if (table === "documents") {
    const name = describeDocumentTitle(t, format, row, parent.name);
    return { name, icon: DOCUMENT_ICONS[row.type], screen: "Document", params: { id: row.id } };
  }
  const name = joinDetails(t("entry.bill"), row.summary);
  const params = { mediaKey, name, mime: PDF };
  return { name, icon: DOCUMENT_ICONS.receipt, screen: "Viewer", params };
};

/** A `hit` on a page of a file, with the passage that matches a parsed `query`. */
export default function PageRow({ hit, query, alone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { row, mediaKey, page } = hit;
  const parent = useParentLabel(row);
  const text = useDocumentText(mediaKey);
  const pageText = query.text && text?.pages[page - 1];
  const excerpt = useMemo(() => pageText && buildSnippet(pageText, query), [pageText, query]);
  const pageLabel = text?.pageCount !== 1 && t("viewer.page", { number: page });
  const { name, icon, screen, params } = describeFile(t, format, hit, parent);
  const openPage = () =>
    navigation.navigate(screen, { ...params, page, ...(query.text && { find: query.text }) });
  return (
    <Row
      icon={icon}
      title={joinDetails(!alone && parent.label, pageLabel) || name}
      subtitle={(!alone || pageLabel) && name}
      excerpt={excerpt}
      onPress={openPage}
    />
  );
}
