import { createNameAllocator } from "@tendbook/domain/features/setup/itemNames.js";
import { getUsualRoom } from "@tendbook/domain/features/setup/roomTypes.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { useCallback } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/Common";
import { useRecordForm } from "../../../components/Fields";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { BLANK_PLACEMENT, useNewItems, useUnitItems } from "../useNewItems";
import TypeGrid from "./TypeGrid";

/** A selection is `{ id, type }`. Its id is in the draft, so saving twice adds one item. */
const BLANK = { ...BLANK_PLACEMENT, selections: [] };

const createItems = (t, selections, recordedItems) => {
  const allocateName = createNameAllocator(recordedItems);
  return selections.map(({ id, type }) => {
    const room = getUsualRoom(type);
    return { id, type, name: allocateName(t(`types.${type}`)), room: room && t(`rooms.${room}`) };
  });
};

function SetupGrid({ row: property }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("setupGrid", BLANK);
  const { control, getValues, setValue } = form;
  const selections = useWatch({ control, name: "selections" });
  const recordedItems = useUnitItems(form, property);
  const items = createItems(t, selections, recordedItems);
  const { notice, createRequests, openNextStep } = useNewItems(form, property, items);

  const toggleType = useCallback(
    (type) => {
      const previous = getValues("selections");
      const others = previous.filter((selection) => selection.type !== type);
      const next = others.length < previous.length ? others : [...previous, { id: newId(), type }];
      setValue("selections", next, { shouldDirty: true });
    },
    [getValues, setValue],
  );

  return (
    <FormScreen
      form={form}
      title={t("setup.title")}
      saveLabel={items.length ? t("setup.add", { count: items.length }) : t("setup.skip")}
      onSave={() => items.length && client.runAll(createRequests())}
      onSaved={items.length ? openNextStep : undefined}
    >
      <Text tone="muted">{t("setup.help")}</Text>
      <Slot name="itemFields" property={property} />
      <TypeGrid
        checkedTypes={selections.map(({ type }) => type)}
        recordedItems={recordedItems}
        onToggle={toggleType}
      />
      {notice}
    </FormScreen>
  );
}

export default withRecord("properties", SetupGrid, { capability: "edit" });
