import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, EmptyState } from "../../components/Common";
import { Screen } from "../../components/Page";
import { openTab } from "../../navigation/tabs";
import { countAdded } from "./statuses";
import Tally from "./Tally";

export default function ImportDone({ kind, place, flow: { counts, pick } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = countAdded(counts);
  const open = () =>
    kind === "customers"
      ? openTab(navigation, "Customers")
      : navigation.replace("PropertyItems", { id: place.id });

  return (
    <Screen
      title={t(`sheets.${kind}.title`)}
      footer={
        <>
          <Button kind="tonal" label={t("sheets.importAnother")} onPress={pick} />
          <Button label={t(`sheets.${kind}.open`)} onPress={open} />
        </>
      }
    >
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title={count ? t(`sheets.${kind}.added`, { count }) : t("sheets.filled")}
        message={t(`sheets.${kind}.next`)}
      />
      <Tally counts={counts} style={styles.tally} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tally: { justifyContent: "center" } });
