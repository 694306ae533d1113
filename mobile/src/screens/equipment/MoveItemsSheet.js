import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { canMoveBetween } from "@tendbook/domain/features/equipment/moves.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice, Text } from "../../components/Common";
import { FormSheet, SelectField, useRecordForm } from "../../components/Fields";
import { listUnitOptions } from "../../components/Rentals/UnitRow";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { joinDetails } from "../../hooks/useFormat";
import { alphabetical } from "../../selectors/equipment";

/** Returns a picker's options for the properties where `item` can be, its own included. */
const selectPropertyOptions = (view, viewer, item) => {
  const properties = view
    .find("properties")
    .filter((property) => canMoveBetween(item, property) && isPermitted(viewer, "edit", property));
  const options = properties.map(({ id, name, address, customerId }) => ({
    value: id,
    label: joinDetails(view.get("customers", customerId)?.name, name),
    detail: address,
  }));
  return alphabetical(options, ({ label }) => label);
};

/** True if the items of `propertyId` have another property or a unit to move to. */
export const selectHasDestination = (view, viewer, propertyId) => {
  const source = view.get("properties", propertyId);
  const isDestination = (property) =>
    property !== source &&
    canMoveBetween(source, property) &&
    isPermitted(viewer, "edit", property);
  return (
    Boolean(source) &&
    (view.find("units", { propertyId }).length > 0 || view.find("properties").some(isDestination))
  );
};

const selectUnitOptions = (view, propertyId) =>
  listUnitOptions(alphabetical(view.find("units", { propertyId }), ({ label }) => label));

/** Asks for the property and the unit to which `items`, all of one property, move. */
export default function MoveItemsSheet({ items, onMoved, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const [source] = items;
  const form = useRecordForm("moveItems", { propertyId: "", unitId: "" }, source);
  const propertyId = useWatch({ control: form.control, name: "propertyId" });
  const property = useRow("properties", propertyId);
  const propertyOptions = useRecords(selectPropertyOptions, useViewer(), source);
  const unitOptions = useRecords(selectUnitOptions, propertyId);

  const move = async (place) => {
    await client.runAll(items.map(({ id }) => ({ name: "moveItem", input: { ...place, id } })));
    const unit = unitOptions.find(({ value }) => value === place.unitId);
    toast(t("move.done", { name: joinDetails(property.name, unit?.label) }));
    onMoved?.();
  };

  return (
    <FormSheet
      form={form}
      title={t("move.items", { count: items.length })}
      saveLabel={t("move.action")}
      onSave={move}
      onClose={onClose}
    >
      <Text tone="muted">{t("move.help")}</Text>
      <SelectField
        name="propertyId"
        label={t("property.one")}
        options={propertyOptions}
        onChange={() => form.setValue("unitId", "")}
      />
      {unitOptions.length > 0 && (
        <SelectField
          name="unitId"
          label={t("move.unit")}
          options={[{ value: "", label: t("move.noUnit") }, ...unitOptions]}
        />
      )}
      {property && property.scope !== source.scope && (
        <Notice tone="warning" message={t("move.itemsLeaveHome")} />
      )}
    </FormSheet>
  );
}
