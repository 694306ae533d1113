import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { canMoveBetween } from "@tendbook/domain/features/equipment/moves.js";
import { getParentId } from "@tendbook/domain/features/equipment/recordParent.js";
import { keepsOriginOnMove } from "@tendbook/domain/features/maintenance/origin.js";
import { useTranslation } from "react-i18next";
import { useClient, useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { findItems } from "../../selectors/equipment";
import { Notice } from "../Common";
import { FormSheet, SelectField, useRecordForm } from "../Fields";
import { listItemOptions, listPropertyOptions } from "./itemOptions";
import { useChosenParent } from "./ParentField";

const selectDestinations = (view, viewer, record) => {
  const { propertyId } = view.get("items", record.itemId) ?? record;
  const isDestination = (row) =>
    row.id !== getParentId(record) &&
    canMoveBetween(record, row) &&
    isPermitted(viewer, "edit", row);
  const items = findItems(view).filter(isDestination);
  const properties = view.find("properties").filter(isDestination);
  const listOptions = (matches) => [
    ...listPropertyOptions(
      view,
      properties.filter(({ id }) => matches(id)),
    ),
    ...listItemOptions(
      view,
      items.filter((item) => matches(item.propertyId)),
    ),
  ];
  return [...listOptions((id) => id === propertyId), ...listOptions((id) => id !== propertyId)];
};

/** Asks for the item or property to which `command` moves an entry or a document. */
export default function MoveRecordSheet({ command, record, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const options = useRecords(selectDestinations, useViewer(), record);
  const form = useRecordForm("moveRecord", { parentId: "" });
  const { parent, getParentInput } = useChosenParent(form);
  const source = { scope: record.scope, item: useRow("items", record.itemId) };

  const move = async () => {
    await client.run(command, { id: record.id, ...getParentInput() });
    toast(t("move.done", { name: parent.name }));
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
        name="parentId"
        label={t("item.one")}
        hint={!options.length && t("move.noOtherItem")}
        options={options}
      />
      {parent && parent.scope !== record.scope && (
        <Notice tone="warning" message={t("move.recordLeavesHome")} />
      )}
      {parent && record.origin && !keepsOriginOnMove(source, parent) && (
        <Notice
          tone="warning"
          message={t("origin.moveWarning", { origin: t(`origin.${record.origin}`) })}
        />
      )}
    </FormSheet>
  );
}
