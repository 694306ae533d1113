import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentRow, EntryRow, RowCard } from "../../components/Cards";
import { Row, Section } from "../../components/Common";
import AddRecordSheet, { useRecordForms } from "../../components/Equipment/AddRecordSheet";
import PlannedRow from "../../components/Maintenance/PlannedRow";
import { useRecords } from "../../context/RecordsContext";
import { selectHistory, selectPlan } from "../../selectors/equipment";

const selectRecords = (view, propertyId) => ({
  documents: sortedBy(
    view.find("documents", { propertyId }),
    ({ date, createdAt }) => date ?? createdAt,
  ).reverse(),
  tasks: selectPlan(view, { propertyId }),
  entries: selectHistory(view, "propertyId", propertyId),
});

export function AddRecordRow({ property }) {
  const { t } = useTranslation();
  const forms = useRecordForms(property);
  const [isAdding, setIsAdding] = useState(false);
  if (!forms.length) return null;
  return (
    <>
      <Row
        icon="folder-plus-outline"
        title={t("records.add")}
        subtitle={t("property.addRecordHint")}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddRecordSheet forms={forms} propertyId={property.id} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}

/** The documents, tasks and history that belong to the property itself. */
export default function PropertyRecords({ property }) {
  const { t } = useTranslation();
  const { documents, tasks, entries } = useRecords(selectRecords, property.id);
  return (
    <>
      {documents.length > 0 && (
        <Section title={t("item.tabs.documents")}>
          <RowCard rows={documents} Row={DocumentRow} alone />
        </Section>
      )}
      {tasks.length > 0 && (
        <Section title={t("tabs.Tasks")}>
          <RowCard rows={tasks} Row={PlannedRow} />
        </Section>
      )}
      {entries.length > 0 && (
        <Section title={t("item.tabs.history")}>
          <RowCard rows={entries} Row={EntryRow} alone />
        </Section>
      )}
    </>
  );
}
