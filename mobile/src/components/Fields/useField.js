import { useController, useFormContext } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat";

/** One field of the enclosing Form. Changing it clears its error. */
export const useField = (name, onChange) => {
  const format = useFormat();
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });
  return {
    value: field.value,
    attach: field.ref,
    error: fieldState.error && format.errorCode(fieldState.error.message),
    change: (value) => {
      field.onChange(value);
      onChange?.(value);
      if (fieldState.error) clearErrors([name, "root"]);
    },
  };
};
