import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EntryRow, RowCard } from "../../components/Cards";
import { Button, EmptyState } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { selectHistory } from "../../selectors/equipment";

export default function ItemHistory({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLog = usePermission("logWork", item) && !item.deletedAt;
  const entries = useRecords(selectHistory, "itemId", item.id);
  return (
    <>
      {!entries.length && (
        <EmptyState
          icon="history"
          title={t("entry.empty")}
          message={canLog && t("entry.emptyHelp")}
        />
      )}
      {canLog && (
        <Button
          icon="plus"
          label={t("entry.add")}
          onPress={() => navigation.navigate("LogEntry", { itemId: item.id })}
        />
      )}
      <RowCard
        rows={entries}
        Row={EntryRow}
        alone
        showsOrigin={entries.some(({ origin }) => origin)}
      />
    </>
  );
}
