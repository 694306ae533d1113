import { getGuidance } from "@tendbook/domain/features/equipment/catalog/guidance/index.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../Common";
import SuggestionPills from "./SuggestionPills";

/** Why and how to do a `suggestion` of the catalog. */
export default function TaskGuidance({ suggestion }) {
  const { i18n } = useTranslation();
  const { why, how } = getGuidance(suggestion.key, i18n.language);
  return (
    <View style={styles.guidance}>
      <Text>{why}</Text>
      <Text tone="muted">{how}</Text>
      <SuggestionPills suggestion={suggestion} />
    </View>
  );
}

const styles = StyleSheet.create({ guidance: { gap: 6 } });
