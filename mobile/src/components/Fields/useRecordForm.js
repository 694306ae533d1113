import { useRef, useState } from "react";
import { get, useForm } from "react-hook-form";

const pick = (source, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

const toTyped = (blank, record) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => {
      const value = record?.[name] ?? empty;
      return [name, typeof empty === "string" ? String(value) : value];
    }),
  );

/**
 * A react-hook-form form that starts from `record`, or from `blank` where that has no value.
 * It has no rules of its own: the command's are the only ones.
 *
 * `attempt(save)` calls `save(values, { changes, seen })`, where `changes` holds only the edited
 * fields and `seen` their earlier values, and puts each error of a refusal beside its field.
 * `waitFor(promise)` delays the next attempt until input that is still loading has arrived.
 */
export const useRecordForm = (blank, record) => {
  const [opened] = useState({ record: record ?? {}, typed: toTyped(blank, record) });
  const form = useForm({ defaultValues: opened.typed });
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
    const edited = Object.keys(values).filter(
      (name) => JSON.stringify(values[name]) !== JSON.stringify(opened.typed[name]),
    );
    try {
      await save(values, { changes: pick(values, edited), seen: pick(opened.record, edited) });
    } catch (error) {
      showErrors(error);
    } finally {
      saving.current = false;
    }
  };

  return { ...form, attempt, waitFor };
};
