import { newId } from "@tendbook/domain/utils/ids.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import { useRecordForm } from "../../components/Fields";
import { BLANK_SCAN, useScannedLabel } from "../../components/Labels/useScannedLabel";
import { FormScreen, Missing, PermissionGate } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useRow } from "../../context/RecordsContext";
import { Slot } from "../../context/SlotContext";
import { useCurrency } from "../../hooks/useCurrency";
import { useFeedback } from "../../hooks/useFeedback";
import { KindFields, LabelFields, NameField, PurchaseFields, RoomField } from "./ItemFields";

const BLANK = {
  name: "",
  category: "other",
  type: "",
  brand: "",
  model: "",
  serial: "",
  room: "",
  installDate: "",
  purchaseDate: "",
  manufactureDate: "",
  price: "",
  notes: "",
  unitId: "",
  sharedWithTenant: false,
  ...BLANK_SCAN,
};

function ItemForm({ item, property, params, navigation }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [id] = useState(() => item?.id ?? newId());
  const form = useRecordForm("item", BLANK, item ?? { room: params.room, unitId: params.unitId });
  const { scanner, save } = useScannedLabel(form, id, { atOnce: params.scan });
  const propertyId = property.id;
  const currency = useCurrency(propertyId);

  const row = item ?? { id, scope: property.scope };
  const { notice, listDecisions } = useFormDisclosures(form, { table: "items", row });

  const add = (values) =>
    save({ name: "addItem", input: { ...values, id, propertyId, disclosures: listDecisions() } });
  const edit = (values, { changes, seen }) =>
    save({ name: "editItem", input: { ...changes, id, disclosures: listDecisions() }, seen });
  const addAnother = () =>
    form.attempt(async (values) => {
      const { name, room, unitId } = await add(values);
      toast(t("item.saved", { name }));
      // The next form starts in the same place, also when its draft is restored.
      navigation.setParams({
        previousId: id,
        room: room ?? undefined,
        unitId: unitId ?? undefined,
        scan: undefined,
      });
    });

  const mode = item
    ? { title: t("item.edit"), onSave: edit }
    : {
        title: t("item.add"),
        onSave: add,
        onSaved: params.returnsOnSave ? undefined : () => navigation.replace("Item", { id }),
        extraButton: { label: t("item.saveAndAdd"), onPress: addAnother },
      };

  return (
    <FormScreen form={form} {...mode}>
      {scanner}
      <Card>
        <NameField isNew={!item} />
        {notice}
        <KindFields />
        <RoomField propertyId={propertyId} />
        <Slot name="itemFields" property={property} />
      </Card>
      <LabelFields id={id} propertyId={propertyId} />
      <PurchaseFields
        currency={item?.currency ?? currency}
        estimated={Boolean(item?.manufactureDate)}
      />
    </FormScreen>
  );
}

/** Edits the item `id`, or adds one at `propertyId` and, optionally, `unitId`. */
export default function ItemEditor({ route: { params = {} }, navigation }) {
  const item = useRow("items", params.id);
  const property = useRow("properties", item?.propertyId ?? params.propertyId);
  if (!property || (params.id && !item)) return <Missing />;
  return (
    <PermissionGate capability="edit" row={property}>
      <ItemForm key={params.previousId} {...{ item, property, params, navigation }} />
    </PermissionGate>
  );
}
