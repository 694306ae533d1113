import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard, WarrantyRow } from "../../components/Cards";
import { Section } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { iconOfItem } from "../../styles/equipmentIcons";

function ExpiringRow({ row }) {
  const navigation = useNavigation();
  const item = useRow("items", row.itemId);
  return (
    item && (
      <WarrantyRow
        row={row}
        icon={iconOfItem(item)}
        title={item.name}
        onPress={() => navigation.navigate("Item", { id: item.id })}
      />
    )
  );
}

/** The first `limit` of `warranties`, and a button that shows the rest. */
export default function ExpiringWarranties({ warranties, limit }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!warranties.length) return null;
  const shown = isExpanded ? warranties : warranties.slice(0, limit);
  const seeAll = { label: t("common.seeAll"), onPress: () => setIsExpanded(true) };
  return (
    <Section title={t("home.expiring")} action={shown.length < warranties.length && seeAll}>
      <RowCard rows={shown} Row={ExpiringRow} />
    </Section>
  );
}
