import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords } from "../../context/RecordsContext";
import { selectItemsInService, selectUnplannedItems } from "../../selectors/setup";

/** The fields of the `itemFields` slot, which apply to every item that a form adds. */
export const BLANK_PLACEMENT = { unitId: "", sharedWithTenant: false };

/** Returns the property's recorded items in the unit that `form` has selected. */
export const useUnitItems = (form, property) => {
  const items = useRecords(selectItemsInService, property.id);
  const unitId = useWatch({ control: form.control, name: "unitId" });
  return useMemo(() => items.filter((item) => (item.unitId ?? "") === unitId), [items, unitId]);
};

/** For a `form` with `BLANK_PLACEMENT` that adds `items`, each of which has its `id`. */
export const useNewItems = (form, property, items) => {
  const { view } = useClient();
  const navigation = useNavigation();
  const { id: propertyId, scope } = property;
  // `useFormDisclosures` needs a target for its scope, even before there is an item.
  const rows = items.length ? items : [{ id: propertyId }];
  const { notice, listDecisions } = useFormDisclosures(
    form,
    ...rows.map((row) => ({ table: "items", row: { ...row, propertyId, scope } })),
  );

  const createRequests = () => {
    const { unitId, sharedWithTenant } = form.getValues();
    const decisions = listDecisions();
    return items.map((item) => {
      const disclosures = decisions.filter(({ id }) => id === item.id);
      return {
        name: "addItem",
        input: { ...item, propertyId, unitId, sharedWithTenant, disclosures },
      };
    });
  };

  const openNextStep = () =>
    selectUnplannedItems(view, propertyId).length
      ? navigation.replace("HousePlan", { id: propertyId })
      : navigation.goBack();

  return { notice, createRequests, openNextStep };
};
