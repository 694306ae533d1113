import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row } from "../../components/Common";
import { withRecord } from "../../components/Page";
import { useRecords } from "../../context/RecordsContext";
import { selectHistory } from "../../selectors/equipment";
import SearchList from "./SearchList";

const selectRepairHits = (view, itemId) =>
  selectHistory(view, "itemId", itemId)
    .filter(({ kind }) => kind === "repair")
    .map((row) => ({ table: "serviceRecords", row }));

const selectHasAnswers = (view, itemId) =>
  view.find("documents", { itemId, type: "manual" }).length > 0 ||
  view.find("serviceRecords", { itemId, kind: "repair" }).length > 0;

/** On an item that has a manual or a past repair. */
export function TroubleshootLink({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useRecords(selectHasAnswers, item.id) || item.deletedAt) return null;
  return (
    <Card rows>
      <Row
        icon="book-search-outline"
        title={t("troubleshoot.title")}
        subtitle={t("troubleshoot.help")}
        onPress={() => navigation.navigate("Troubleshoot", { id: item.id })}
      />
    </Card>
  );
}

function Troubleshoot({ row: item }) {
  const { t } = useTranslation();
  return (
    <SearchList
      title={item.name}
      label={t("troubleshoot.hint")}
      itemId={item.id}
      initialHits={useRecords(selectRepairHits, item.id)}
      intro={{ title: t("troubleshoot.title"), message: t("troubleshoot.startHelp") }}
    />
  );
}

export default withRecord("items", Troubleshoot);
