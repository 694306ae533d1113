import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, EmptyState } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useFormat } from "../../hooks/useFormat";
import { openTab } from "../../navigation/tabs";
import ProblemRow from "./ProblemRow";
import { countAdded } from "./statuses";
import Tally from "./Tally";

const openItems = (navigation, params) => navigation.replace("PropertyItems", params);

const OPENERS = {
  equipment: openItems,
  history: openItems,
  customers: (navigation) => openTab(navigation, "Customers"),
  prices: (navigation, params) => navigation.popTo("PriceList", params),
};

export default function ImportDone({ kind, place, flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts, problems = [] } = flow.result;
  const format = useFormat();
  const count = countAdded(counts);

  return (
    <Screen
      title={t(`sheets.${kind}.title`)}
      footer={
        <>
          <Button kind="tonal" label={t("sheets.importAnother")} onPress={flow.pick} />
          <Button
            label={t(`sheets.${kind}.open`)}
            onPress={() => OPENERS[kind](navigation, { id: place.id })}
          />
        </>
      }
    >
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={
          count
            ? t(`sheets.${kind}.added`, { count, n: format.number(count) })
            : t(counts.updated ? "sheets.updated" : "sheets.filled")
        }
        message={t(`sheets.${kind}.next`)}
      />
      <Tally counts={counts} style={styles.tally} />
      {problems.length > 0 && (
        <Card rows>
          {problems.map((problem, index) => (
            <ProblemRow key={index} row={problem} flow={flow} />
          ))}
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: "center" } });
