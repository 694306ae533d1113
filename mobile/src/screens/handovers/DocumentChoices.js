import { needsSellerChoice } from "@tendbook/domain/features/equipment/entities/documents.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { CheckRow, Section, Text } from "../../components/Common";
import {
  describeDocumentFacts,
  describeDocumentTitle,
} from "../../components/Equipment/describeDocument";
import { useField } from "../../components/Fields";
import { useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { useParentLabel } from "../../hooks/useParentLabel";
import { alphabetical, findOfItems } from "../../selectors/equipment";

const selectChoices = (view, scope) =>
  alphabetical(findOfItems(view, "documents", { scope }).filter(needsSellerChoice));

function DocumentChoice({ row: document, chosenIds, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parent = useParentLabel(document);
  const otherIds = chosenIds.filter((id) => id !== document.id);
  return (
    <CheckRow
      title={describeDocumentTitle(t, format, document, parent.name)}
      subtitle={describeDocumentFacts(t, format, document)}
      checked={chosenIds.includes(document.id)}
      onChange={(isChecked) => onChange(isChecked ? [...otherIds, document.id] : otherIds)}
    />
  );
}

/** The documents that the buyer gets only if each is ticked. */
export default function DocumentChoices({ property }) {
  const { t } = useTranslation();
  const documents = useRecords(selectChoices, property.scope);
  const { value, change } = useField("documentIds");
  if (!documents.length) return null;
  return (
    <Section title={t("handover.documents")}>
      <Text variant="small" tone="muted">
        {t("handover.documentsHelp")}
      </Text>
      <RowCard rows={documents} Row={DocumentChoice} chosenIds={value} onChange={change} />
    </Section>
  );
}
