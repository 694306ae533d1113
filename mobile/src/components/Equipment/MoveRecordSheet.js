import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { canMoveBetween } from "@tendbook/domain/features/equipment/moves.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { findItems } from "../../selectors/equipment";
import { Notice } from "../Common";
import { FormSheet, SelectField, useRecordForm } from "../Fields";
import { listItemOptions } from "./itemOptions";

const selectDestinations = (view, viewer, record) => {
  const { propertyId } = view.get("items", record.itemId) ?? {};
  const items = findItems(view).filter(
    (item) =>
      item.id !== record.itemId &&
      canMoveBetween(record, item) &&
      isPermitted(viewer, "edit", item),
  );
  return [
    ...listItemOptions(
      view,
      items.filter((item) => item.propertyId === propertyId),
    ),
    ...listItemOptions(
      view,
      items.filter((item) => item.propertyId !== propertyId),
    ),
  ];
};

/** Asks for the item to which `command` moves an entry or a document. */
export default function MoveRecordSheet({ command, record, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const options = useRecords(selectDestinations, useViewer(), record);
  const form = useRecordForm({ itemId: "" });
  const item = useRow("items", useWatch({ control: form.control, name: "itemId" }));

  const move = async ({ itemId }) => {
    await client.run(command, { id: record.id, itemId });
    toast(t("move.done", { name: item.name }));
  };

  return (
    <FormSheet
      form={form}
      title={t("move.toItem")}
      saveLabel={t("move.action")}
      onSave={move}
      onClose={onClose}
    >
      <SelectField
        name="itemId"
        label={t("item.one")}
        hint={!options.length && t("move.noOtherItem")}
        options={options}
      />
      {item && item.scope !== record.scope && (
        <Notice tone="warning" message={t("move.recordLeavesHome")} />
      )}
    </FormSheet>
  );
}
