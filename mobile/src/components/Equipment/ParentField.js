import { isPermitted, listPermittedScopes } from "@tendbook/domain/access/permissions.js";
import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { findItems } from "../../selectors/equipment";
import { selectParent } from "../../selectors/recordParents";
import { SelectField } from "../Fields";
import { listItemOptions, listPropertyOptions } from "./itemOptions";

/**
 * Follows the `parentId` of `form`. Returns that `parent`, the `newRow` that a record of it starts
 * as, and `getParentInput()`, which refuses to save without one.
 */
export const useChosenParent = (form) => {
  const parent = useRecords(selectParent, useWatch({ control: form.control, name: "parentId" }));
  const getParentInput = () => {
    if (!parent) throw invalidField("parentId", "required");
    return pickParent(parent);
  };
  return {
    parent,
    newRow: parent && { ...pickParent(parent), scope: parent.scope },
    getParentInput,
  };
};

const selectOptions = (view, viewer, capability, workspace, parentScope) => {
  const scopes = workspace?.scopes ?? listPermittedScopes(viewer, capability);
  const scope = [...scopes, parentScope].filter((one) =>
    isPermitted(viewer, capability, { scope: one }),
  );
  return [
    ...listPropertyOptions(view, view.find("properties", { scope })),
    ...listItemOptions(view, findItems(view, { scope, retiredDate: null })),
  ];
};

/**
 * Picks the property or item that a new record is for, among those where the user has `capability`:
 * in the current workspace, unless it `spansWorkspaces`.
 */
export default function ParentField({ parent, capability, spansWorkspaces, onChange }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const listed = spansWorkspaces ? null : workspace;
  const options = useRecords(selectOptions, useViewer(), capability, listed, parent?.scope);
  return <SelectField name="parentId" label={t("property.recordFor")} {...{ options, onChange }} />;
}
