import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EntryRow, RowCard } from "../../components/Cards";
import { Button, EmptyState } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { selectHistory } from "../../selectors/equipment";

export default function ItemHistory({ item, editable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useRecords(selectHistory, "itemId", item.id);
  return (
    <>
      {!entries.length && (
        <EmptyState
          icon="history"
          title={t("entry.empty")}
          message={editable && t("entry.emptyHelp")}
        />
      )}
      {editable && (
        <Button
          icon="plus"
          label={t("entry.add")}
          onPress={() => navigation.navigate("LogEntry", { itemId: item.id })}
        />
      )}
      <RowCard rows={entries} Row={EntryRow} alone />
    </>
  );
}
