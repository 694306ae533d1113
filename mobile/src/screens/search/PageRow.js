import { buildSnippet } from "@tendbook/domain/features/search/matches.js";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { describeDocumentTitle } from "../../components/Equipment/describeDocument";
import { useDocumentText } from "../../hooks/useDocumentText";
import { dotted, useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { DOCUMENT_ICONS } from "../../styles/equipmentIcons";

/** A `page` of a document, with the passage that matches a parsed `query`. */
export default function PageRow({ row: document, page, query, alone, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parent = useParentLabel(document);
  const text = useDocumentText(document.mediaKey);
  const pageText = query.text && text?.pages[page - 1];
  const excerpt = useMemo(() => pageText && buildSnippet(pageText, query), [pageText, query]);
  const pageLabel = text?.pageCount !== 1 && t("viewer.page", { number: page });
  const name = describeDocumentTitle(t, format, document, parent.name);
  return (
    <Row
      icon={DOCUMENT_ICONS[document.type]}
      title={dotted(!alone && parent.label, pageLabel) || name}
      subtitle={(!alone || pageLabel) && name}
      excerpt={excerpt}
      onPress={onPress}
    />
  );
}
