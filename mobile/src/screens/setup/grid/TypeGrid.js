import { TYPE_GROUPS } from "@tendbook/domain/features/equipment/catalog/types.js";
import { KIND_WORDS } from "@tendbook/domain/features/equipment/catalog/words/kinds.js";
import { toCompactKey } from "@tendbook/domain/features/search/search.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchBox, Section, Text } from "../../../components/Common";
import { useLayout } from "../../../hooks/useLayout";
import TypeTile from "./TypeTile";

const GROUP_TONES = {
  kitchen: "warning",
  climate: "accent",
  safety: "danger",
  power: "warning",
  outdoors: "success",
};

const getColumnCount = ({ wide, largeText }) => {
  if (largeText) return 2;
  return wide ? 6 : 3;
};

/** Every type of the catalog as a checkbox with a picture. `recordedItems` are counted on theirs. */
export default function TypeGrid({ checkedTypes, recordedItems, onToggle }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const width = `${Math.floor(1000 / getColumnCount(useLayout())) / 10}%`;
  const itemsByType = groupBy(recordedItems, ({ type }) => type);

  const matchesQuery = (type) =>
    !query ||
    [t(`types.${type}`), ...KIND_WORDS[type].split(",")].some((name) =>
      toCompactKey(name).includes(toCompactKey(query)),
    );
  const groups = Object.entries(TYPE_GROUPS)
    .map(([group, types]) => ({ group, types: Object.keys(types).filter(matchesQuery) }))
    .filter(({ types }) => types.length);

  return (
    <>
      <SearchBox label={t("setup.search")} value={query} onChange={setQuery} />
      {groups.map(({ group, types }) => (
        <Section key={group} title={t(`setup.groups.${group}`)}>
          <View style={styles.grid}>
            {types.map((type) => (
              <View key={type} style={[styles.cell, { width }]}>
                <TypeTile
                  type={type}
                  tone={GROUP_TONES[group]}
                  recordedCount={itemsByType.get(type)?.length ?? 0}
                  isChecked={checkedTypes.includes(type)}
                  onToggle={onToggle}
                />
              </View>
            ))}
          </View>
        </Section>
      ))}
      {groups.length === 0 && (
        <Text tone="muted" center>
          {t("search.nothing")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { padding: 4 },
});
