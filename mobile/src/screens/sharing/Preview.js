import { careFacts, labelFacts } from "@tendbook/domain/features/equipment/templates/itemFacts.js";
import { buildPublicItems } from "@tendbook/domain/features/sharing/publicItems.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../components/Cards";
import { Notice, Sheet, Text } from "../../components/Common";
import { useLook } from "../../context/LookContext";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { RADIUS } from "../../styles/theme";

const selectPublic = (view, itemId, today) => {
  const records = {
    items: view.find("items", { id: itemId }),
    warranties: view.find("warranties", { itemId }),
    serviceRecords: view.find("serviceRecords", { itemId }),
  };
  return buildPublicItems({ ...records, units: view.find("units") }, {}, { today })[0];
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

function PublicItem({ row: { id } }) {
  const { colors, language } = useLook();
  const item = useRecords(selectPublic, id, useToday());
  if (!item) return null;
  return (
    <View style={styles.item}>
      <Text variant="heading" aria-level={3}>
        {item.name}
      </Text>
      <View style={styles.label}>{labelFacts(item, language).map(showFact)}</View>
      <View style={[styles.care, { backgroundColor: colors.tint }]}>
        {careFacts(item, language).map(showFact)}
      </View>
    </View>
  );
}

/** What a link to these items would show, in the page's own words. */
export default function Preview({ itemIds, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("share.previewTitle")} onClose={onClose}>
      <Notice icon="eye-off-outline" message={t("share.neverShown")} />
      <RowCard rows={itemIds.map((id) => ({ id }))} Row={PublicItem} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: { gap: 12, padding: 10 },
  label: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  fact: { minWidth: "45%", maxWidth: "100%" },
  care: { gap: 10, padding: 14, borderRadius: RADIUS.control },
});
