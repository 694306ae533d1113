import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import { Button, Card, Toggle } from "../../components/Common";
import { SelectField, SwitchField } from "../../components/Fields";
import { listUnitOptions } from "../../components/Rentals/UnitRow";
import { useTenantSharing } from "../../components/Sharing/useTenantSharing";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { usePermission } from "../../hooks/usePermission";
import { selectProblems, selectRentedUnits, selectUnits } from "../../selectors/rentals";
import ProblemRow from "./problems/ProblemRow";

const sharingWords = (t, unitId) => ({
  label: t("tenantSharing.shared"),
  hint: t(unitId ? "tenantSharing.unitHint" : "tenantSharing.buildingHint"),
});

const isLet = (property, units) =>
  !property?.businessId && (property?.kind === "rental" || units.length > 0);

export function UnitFields({ property }) {
  const { t } = useTranslation();
  const units = useRecords(selectUnits, property.id);
  const unitId = useWatch({ name: "unitId" });
  if (!isLet(property, units)) return null;
  const wholeBuilding = {
    value: "",
    label: t("unit.wholeBuilding"),
    icon: "office-building-outline",
  };
  return (
    <>
      <SelectField
        name="unitId"
        label={t("unit.one")}
        hint={property.name}
        options={[wholeBuilding, ...listUnitOptions(units)]}
      />
      <SwitchField name="sharedWithTenant" {...sharingWords(t, unitId)} />
    </>
  );
}

const selectServedUnit = (view, viewer, { scope, unitId }) =>
  selectRentedUnits(view, viewer, [scope]).find(({ id }) => !unitId || id === unitId);

/** The landlord shares the item here, a tenant reports a problem, and both see the open ones. */
export function ItemTenancyCard({ item }) {
  const { t } = useTranslation();
  const { setShared, sheet } = useTenantSharing();
  const navigation = useNavigation();
  const editable = usePermission("edit", item) && !item.deletedAt && !item.retiredDate;
  const letOut = isLet(
    useRow("properties", item.propertyId),
    useRecords(selectUnits, item.propertyId),
  );
  const rented = useRecords(selectServedUnit, useViewer(), item);
  const problems = useRecords(selectProblems, "itemId", item.id);
  return (
    <>
      <RowCard rows={problems.filter(({ status }) => status === "open")} Row={ProblemRow} />
      {editable && letOut && (
        <Card>
          <Toggle
            {...sharingWords(t, item.unitId)}
            value={item.sharedWithTenant}
            onChange={(shared) => setShared([item], shared)}
          />
        </Card>
      )}
      {sheet}
      {rented && (
        <Button
          icon="alert-circle-outline"
          label={t("problem.report")}
          onPress={() => navigation.navigate("ReportProblem", { id: rented.id, itemId: item.id })}
        />
      )}
    </>
  );
}
