import { useNavigation } from "@react-navigation/native";
import { isEquipmentOutdated } from "@tendbook/domain/features/rentals/inspectionEquipment.js";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Notice, Text } from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { selectUnitItems } from "../../../selectors/rentals";

/** Returns the equipment to show. With `showsPrivate`, the unit's unshared items are among it. */
export const selectShownEquipment = (view, { equipment, unitId }, showsPrivate) => [
  ...(equipment ?? []),
  ...(showsPrivate ? selectUnitItems(view, unitId) : [])
    .filter(({ sharedWithTenant }) => !sharedWithTenant)
    .map((item) => ({ ...item, isPrivate: true })),
];

export function EquipmentList({ entries, showsRoom }) {
  const { t } = useTranslation();
  return entries.map(({ name, room, brand, model, serial, isPrivate }, index) => {
    const details = joinDetails(
      showsRoom && room,
      [brand, model].filter(Boolean).join(" "),
      serial,
    );
    const subtitle = joinDetails(details, isPrivate && t("inspection.equipment.private"));
    return (
      <View key={index} style={styles.entry}>
        <Icon name={isPrivate ? "eye-off-outline" : "toolbox-outline"} tone="muted" />
        <View style={styles.text}>
          <Text variant="label">{name}</Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
    );
  });
}

/** Tells the landlord where a draft's list differs from the unit's equipment. */
export function EquipmentNotice({ inspection }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const { id, unitId, propertyId, landlordSig, tenantSig } = inspection;
  const items = useRecords(selectUnitItems, unitId);
  // Either remedy would clear a signature.
  if (landlordSig || tenantSig) return null;
  if (isEquipmentOutdated(inspection, items)) {
    const update = {
      label: t("inspection.equipment.update"),
      onPress: () => client.run("updateInspectionEquipment", { id }),
    };
    return (
      <Notice tone="warning" message={t("inspection.equipment.outdated")} actions={[update]} />
    );
  }
  if (items.every(({ sharedWithTenant }) => sharedWithTenant)) return null;
  const share = {
    label: t("tenantSharing.title"),
    onPress: () => navigation.navigate("TenantSharing", { id: propertyId }),
  };
  return (
    <Notice
      icon="eye-off-outline"
      message={t("inspection.equipment.onlyShared")}
      actions={[share]}
    />
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
