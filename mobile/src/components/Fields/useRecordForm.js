import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useRef, useState } from "react";
import { get, useForm } from "react-hook-form";
import { useDraftStore } from "../../context/DraftsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { createFormDraft } from "../../services/drafts/formDraft";
import { logIfUnexpected } from "../../services/errorLog";

const toTyped = (blank, record) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => {
      const value = record?.[name] ?? empty;
      return [name, typeof empty === "string" ? String(value) : value];
    }),
  );

const useDraftLocation = (formName) => {
  const store = useDraftStore();
  const route = useContext(NavigationRouteContext);
  const workspaceId = useWorkspace()?.workspace.id;
  return store && route ? { store, route, workspaceId, formName } : null;
};

/** A field that fills itself in until it is touched must not overwrite a restored choice. */
const useTouchRestoredFields = ({ setValue }, draft) =>
  useEffect(() => {
    for (const [name, value] of Object.entries(draft.getEdits(draft.startValues).changes))
      setValue(name, value, { shouldTouch: true });
  }, [draft, setValue]);

/**
 * A react-hook-form form that starts from `record`, or from `blank` where that has no value.
 * It has no rules of its own: the command's are the only ones.
 *
 * `attempt(save)` calls `save(values, { changes, seen })`, where `changes` holds only the edited
 * fields and `seen` their earlier values, and puts each error of a refusal beside its field.
 * `waitFor(promise)` delays the next attempt until input that is still loading has arrived.
 *
 * FormScreen and FormSheet keep a draft of the edited fields, which is restored on top of `record`.
 * Stored drafts are found by `formName`, so it is unique and never changes.
 * `restoredAt` is when that draft was written, and `startOver()` drops it. `pinnedFields` are
 * restored even if unedited, for defaults that would differ later, such as today's date.
 */
export const useRecordForm = (formName, blank, record, { pinnedFields } = {}) => {
  const location = useDraftLocation(formName);
  const [draft] = useState(() =>
    createFormDraft(location, record ?? {}, toTyped(blank, record), pinnedFields),
  );
  const form = useForm({ defaultValues: draft.startValues });
  useTouchRestoredFields(form, draft);
  const [restoredAt, setRestoredAt] = useState(draft.restoredAt);
  const [saveCount, setSaveCount] = useState(0);
  const saving = useRef(false);
  const pendingInputs = useRef([]);
  const waitFor = (promise) => pendingInputs.current.push(promise);

  const showErrors = (error) => {
    // Only a local refusal has a `reason`; the API words its fields in English.
    const fields = Object.entries(error.reason ? (error.fields ?? {}) : {});
    const own = fields.filter(([name]) => get(form.getValues(), name) !== undefined);
    own.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    form.setError("root", {
      message: String(own.length ? error.code : (error.reason ?? error.code)),
    });
  };

  const attempt = async (save) => {
    if (saving.current) return;
    saving.current = true;
    if (pendingInputs.current.length) await Promise.allSettled(pendingInputs.current.splice(0));
    form.clearErrors();
    const values = form.getValues();
    try {
      await draft.submit(() => save(values, draft.getEdits(values)));
      setSaveCount((count) => count + 1);
    } catch (error) {
      logIfUnexpected(error);
      showErrors(error);
    } finally {
      saving.current = false;
    }
  };

  const startOver = () => {
    form.reset(draft.initialValues);
    setRestoredAt(null);
    return draft.reset();
  };

  const isDirty = form.formState.isDirty || Boolean(restoredAt);
  return { ...form, record, attempt, waitFor, isDirty, draft, restoredAt, saveCount, startOver };
};
