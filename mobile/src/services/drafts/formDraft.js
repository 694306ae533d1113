import { newId } from "@tendbook/domain/utils/ids.js";
import { get } from "react-hook-form";
import { applyDraft, getRouteId, isSameValue, pickFields } from "./draftValues.js";

/** A route without params, such as a new job's, means something else in each workspace. */
const getDraftId = ({ route, workspaceId, formName }, record) =>
  [
    getRouteId(route),
    record.id ?? (Object.keys(route.params ?? {}).length ? "" : workspaceId),
    formName,
  ].join("/");

/** The edited fields as `{ label, value }` text, which is readable without the form. */
const summarizeEdits = (fields, values, initialValues) =>
  [...fields]
    .filter(([name]) => !isSameValue(get(values, name), get(initialValues, name)))
    .map(([name, { label, format = String }]) => ({ label, value: format(get(values, name)) }))
    .filter(({ value }) => value);

/**
 * The draft of one open form. `location` is `{ store, route, workspaceId, formName }`, or null
 * outside the signed-in screens, where nothing is stored. A stored draft has:
 * - `values`: the edited fields; `baseline` and `seen`: the form's and the record's earlier values
 * - `pinnedValues`: the values of `pinnedFields`, edited or not
 * - `choices`: what the owner has ticked or reworded for outsiders
 * - `route`, `workspaceId` and `opensWithRoute`: the way back to the form
 * - `title`, `summary` and `updatedAt`: what the user reads elsewhere
 * - `token`: also on the outbox entries that save it, since a kill can leave both stored
 * - `pendingField`: the list field for which a system picker is open
 */
export const createFormDraft = (location, record, initialValues, pinnedFields = []) => {
  const { store, route, workspaceId } = location ?? {};
  const id = location && getDraftId(location, record);
  const fields = new Map();
  let restored = store?.get(id);
  let state = { values: initialValues, choices: restored?.choices };
  let isClosed = false;
  let token = newId();

  const getEdits = (values) => {
    const names = Object.keys(values).filter(
      (name) => !isSameValue(values[name], initialValues[name]),
    );
    // A restored value hides later changes to its field, except in a list, which is merged.
    const hiddenNames = names.filter(
      (name) => restored && name in restored.values && !Array.isArray(values[name]),
    );
    return {
      changes: pickFields(values, names),
      seen: { ...pickFields(record, names), ...pickFields(restored?.seen, hiddenNames) },
    };
  };

  const remove = async () => store?.remove(id);

  /** Merges `{ values, choices, title, opensWithRoute, pendingField }` into the stored draft. */
  const update = async (newState) => {
    if (isClosed) return;
    state = { ...state, ...newState };
    const { changes, seen } = getEdits(state.values);
    const names = Object.keys(changes);
    const hasRewording = Object.values(state.choices ?? {}).some(({ rewording }) => rewording);
    const isEmpty = !names.length && !state.pendingField && !hasRewording;
    const hasSecret = [...fields.values()].some(({ isSecret }) => isSecret);
    if (isEmpty || hasSecret) return remove();
    const isUnchanged = isSameValue(changes, restored?.values);
    return store?.put({
      ...state,
      id,
      token,
      route: { name: route.name, params: route.params },
      workspaceId,
      values: changes,
      pinnedValues: pickFields(state.values, pinnedFields),
      baseline: pickFields(initialValues, names),
      seen,
      summary: summarizeEdits(fields, state.values, initialValues),
      updatedAt: isUnchanged ? restored.updatedAt : new Date().toISOString(),
    });
  };

  /** Calls `save`, and removes the draft if it succeeds. Later input belongs to another token. */
  const submit = async (save) => {
    try {
      await (store ? store.submit({ token, remove }, save) : save());
      token = newId();
      remove();
    } catch (error) {
      token = newId();
      // `useDraft` reports a storage failure at the next change.
      update({}).catch(() => {});
      throw error;
    }
  };

  const hasInput = Boolean(restored && Object.keys(restored.values).length);
  return {
    startValues: hasInput ? applyDraft(initialValues, restored) : initialValues,
    restoredAt: hasInput ? restored.updatedAt : null,
    restoredChoices: restored?.choices,
    initialValues,
    getEdits,
    update,
    submit,
    remove,
    open: () => {
      isClosed = false;
    },
    /** Removes the draft, and ignores input that arrives while its form closes. */
    close: () => {
      isClosed = true;
      return remove();
    },
    /** Forgets the restored draft, for a form that starts over. */
    reset: () => {
      restored = undefined;
      return update({ values: initialValues });
    },
    markVisible: () => store?.markVisible(id),
    describeField: (name, description) => void fields.set(name, description),
    releaseUnusedFiles: () => void store?.releaseUnusedFiles(),
  };
};
