import { MAX_SHARED_ITEMS } from "@tendbook/domain/features/sharing/links.js";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CheckRow, EmptyState, Notice, SearchBox, Section, Text } from "../../components/Common";
import { ListScreen } from "../../components/Page";
import DisclosureRow from "../../components/Sharing/DisclosureRow";
import { getDisclosureKey } from "../../components/Sharing/useChoices";
import { useSyncStatus } from "../../context/RecordsContext";
import { joinDetails } from "../../hooks/useFormat";
import { usePlaceName } from "../../hooks/usePlaceName";
import { getSearchFields, useSearch } from "../../hooks/useSearch";
import { isPlainItemText } from "../../selectors/sharing";

const SEARCH_FROM_ITEMS = 10;

const getLocatedItemFields = (item) => [...getSearchFields("items")(item), item.location];

function ChoiceRow({ item, choice: { selection, disclosures, choices } }) {
  const { t } = useTranslation();
  const place = usePlaceName(item);
  const subtitle = joinDetails(item.retiredDate && t("item.retired"), place, item.room, item.brand);
  const texts = disclosures.filter(
    (one) => (one.row.itemId ?? one.row.id) === item.id && !isPlainItemText(one),
  );
  return (
    <>
      <CheckRow title={item.name} subtitle={subtitle} {...selection.boxOf(item)} />
      <View style={styles.texts}>
        {texts.map((disclosure) => (
          <DisclosureRow key={getDisclosureKey(disclosure)} {...{ disclosure, choices }} />
        ))}
      </View>
    </>
  );
}

/** A screen for ticking the items of a `useItemChoice`, under `children`. */
export default function ItemChooser({ title, choice, footer, children }) {
  const { t } = useTranslation();
  const offline = useSyncStatus(({ connection }) => connection === "offline");
  const [query, setQuery] = useState("");
  const { items, chosenIds, selection } = choice;
  const rows = useSearch(items, useDeferredValue(query), getLocatedItemFields);
  const hasItems = items.length > 0;

  const selectAll = rows.length > 1 && selection.allButtonOf(rows);
  const header = hasItems && (
    <>
      {children}
      <Section title={t("share.chosen", { count: chosenIds.length })} action={selectAll}>
        {!choice.disclosures.every(isPlainItemText) && (
          <Text variant="small" tone="muted">
            {t("disclosure.help")}
          </Text>
        )}
        {items.length >= SEARCH_FROM_ITEMS && (
          <SearchBox label={t("search.hint")} value={query} onChange={setQuery} />
        )}
      </Section>
    </>
  );
  const buttons = hasItems && (
    <>
      {offline && <Notice tone="warning" icon="cloud-off-outline" message={t("errors.offline")} />}
      {choice.tooMany && (
        <Notice tone="warning" message={t("share.tooMany", { limit: MAX_SHARED_ITEMS })} />
      )}
      {footer}
    </>
  );
  const empty = hasItems ? (
    <EmptyState icon="magnify" title={t("search.nothing")} message={t("search.nothingHelp")} />
  ) : (
    <EmptyState icon="toolbox-outline" title={t("share.empty")} message={t("share.emptyHelp")} />
  );

  return (
    <ListScreen
      {...{ title, header, rows, empty }}
      footer={buttons}
      renderRow={(item) => <ChoiceRow item={item} choice={choice} />}
    />
  );
}

const styles = StyleSheet.create({ texts: { paddingStart: 40 } });
