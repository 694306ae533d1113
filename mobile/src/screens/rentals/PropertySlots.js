import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Notice, PickerSheet, Row, Section } from "../../components/Common";
import UnitRow, { listUnitOptions } from "../../components/Rentals/UnitRow";
import { useRecords } from "../../context/RecordsContext";
import { usePermission, useRole } from "../../hooks/usePermission";
import { selectUnits } from "../../selectors/rentals";
import { EmergencyNumberLink } from "./landlord/EmergencyNumber";
import AddUnitsSheet from "./units/AddUnitsSheet";
import InviteTenantSheet from "./units/InviteTenantSheet";

export function UnitsCard({ property }) {
  const { t } = useTranslation();
  const editable = usePermission("edit", property);
  const isTenant = useRole(property) === "tenant";
  const units = useRecords(selectUnits, property.id);
  const [adding, setAdding] = useState(false);
  if (!units.length && !(editable && property.kind === "rental")) return null;
  const add = { label: t("unit.add"), icon: "plus", onPress: () => setAdding(true) };
  return (
    <Section title={t(isTenant ? "tenancy.yours" : "unit.andTenants")} action={editable && add}>
      <RowCard rows={units} Row={UnitRow} />
      {!units.length && (
        <Notice icon="door" title={t("unit.empty")} message={t("unit.emptyHelp")} />
      )}
      {adding && <AddUnitsSheet propertyId={property.id} onClose={() => setAdding(false)} />}
    </Section>
  );
}

export function LandlordLinks({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useRecords(selectUnits, property.id);
  const [picking, setPicking] = useState(false);
  const [unitId, setUnitId] = useState(null);
  if (!units.length) return null;
  return (
    <>
      <Row
        icon="account-plus-outline"
        title={t("tenancy.invite")}
        onPress={() => (units.length > 1 ? setPicking(true) : setUnitId(units[0].id))}
      />
      <Row
        icon="eye-outline"
        title={t("tenantSharing.title")}
        onPress={() => navigation.navigate("TenantSharing", { id: property.id })}
      />
      <EmergencyNumberLink property={property} />
      {picking && (
        <PickerSheet
          title={t("unit.choose")}
          options={listUnitOptions(units)}
          onPick={setUnitId}
          onClose={() => setPicking(false)}
        />
      )}
      {unitId && <InviteTenantSheet unitId={unitId} onClose={() => setUnitId(null)} />}
    </>
  );
}
