import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { CATEGORY_ICONS } from "../../styles/equipmentIcons";
import { CATEGORY_COLORS } from "./categoryColors";

/** Each category's share of a period's total, largest first. It is also the columns' legend. */
export default function CategoryBars({ period, money }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  return sortedBy(period.categories, ({ total }) => -total).map(({ category, total }) => {
    const color = colors[CATEGORY_COLORS[category]];
    const width = `${(100 * total) / period.total}%`;
    return (
      <View key={category} accessible style={styles.category}>
        <View style={styles.line}>
          <Icon name={CATEGORY_ICONS[category]} size={18} tone={color} />
          <Text variant="small" style={styles.name}>
            {t(`categories.${category}`)}
          </Text>
          <Text variant="label">{money(total)}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.edge }]}>
          <View style={[styles.bar, { width, backgroundColor: color }]} />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  category: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1 },
  bar: { minWidth: 8, height: 8, borderRadius: 4 },
});
