import { useTranslation } from "react-i18next";
import { DocumentRow, RowCard } from "../../components/Cards";
import { EmptyState } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { selectDocuments } from "../../selectors/equipment";
import AddDocuments from "./AddDocuments";

export default function ItemDocuments({ item, editable }) {
  const { t } = useTranslation();
  const documents = useRecords(selectDocuments, item.id);
  return (
    <>
      <RowCard rows={documents} Row={DocumentRow} alone />
      {!documents.length && (
        <EmptyState
          icon="file-document-outline"
          title={t("document.empty")}
          message={editable && t("document.emptyHelp")}
        />
      )}
      {editable && <AddDocuments itemId={item.id} />}
    </>
  );
}
