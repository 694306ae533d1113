import { setDecision } from "@tendbook/domain/access/disclosures.js";
import {
  careFacts,
  describePlace,
  labelFacts,
} from "@tendbook/domain/features/equipment/templates/itemFacts.js";
import { buildPublicItems } from "@tendbook/domain/features/sharing/publicItems.js";
import { buildItemQueries } from "@tendbook/domain/schema/selectRecords.js";
import { findAllSync } from "@tendbook/domain/store/queries.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../components/Cards";
import { Notice, Sheet, Text } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { RADIUS } from "../../styles/theme";
import { NEW_LINK } from "./useItemChoice";

/** Returns `row` with the consents that creating the link would give it. */
const applyChoices = (row, { disclosures, choices }) =>
  disclosures
    .filter((disclosure) => disclosure.row.id === row.id)
    .reduce((result, disclosure) => {
      const { shown, rewording } = choices.getChoice(disclosure);
      return setDecision(result, disclosure, shown && (rewording ?? true));
    }, row);

const selectPublicItem = (view, itemId, choice, today, language) => {
  const items = view.find("items", { id: itemId });
  const records = {
    items,
    units: view.find("units"),
    ...findAllSync(view, buildItemQueries(items)),
  };
  for (const [table, rows] of Object.entries(records)) {
    records[table] = rows.map((row) => applyChoices(row, choice));
  }
  return buildPublicItems(records, NEW_LINK, { today, language })[0];
};

const showFact = ({ label, value, detail, code }, index) => (
  <View key={index} style={styles.fact}>
    <Text variant="small" tone="muted">
      {label}
    </Text>
    <Text variant="strong" ltr={code}>
      {value}
    </Text>
    {detail ? <Text>{detail}</Text> : null}
  </View>
);

function PublicItem({ row: { id }, choice }) {
  const { colors, language } = useLook();
  const item = useRecords(selectPublicItem, id, choice, useToday(), language);
  if (!item) return null;
  const place = describePlace(item, language);
  return (
    <View style={styles.item}>
      <Text variant="heading" aria-level={3}>
        {item.name}
      </Text>
      {place ? <Text tone="muted">{place}</Text> : null}
      <View style={styles.label}>{labelFacts(item, language).map(showFact)}</View>
      <View style={[styles.care, { backgroundColor: colors.tint }]}>
        {careFacts(item, language).map(showFact)}
      </View>
    </View>
  );
}

/** What a link to these items would show, in the page's own words. */
export default function Preview({ choice, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("share.previewTitle")} onClose={onClose}>
      <Notice icon="eye-off-outline" message={t("share.neverShown")} />
      <RowCard rows={choice.chosenIds.map((id) => ({ id }))} Row={PublicItem} choice={choice} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: 12, padding: 10 },
  label: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  fact: { minWidth: "45%", maxWidth: "100%" },
  care: { gap: 10, padding: 14, borderRadius: RADIUS.control },
});
