import { createContext, useState } from "react";
import { FormProvider } from "react-hook-form";

export const FormContext = createContext(undefined);

/** Connects the fields inside to `form`. See `useReturnKey` for when they call `onSubmit`. */
export default function Form({ form, onSubmit, children }) {
  const [inputs] = useState(() => new Set());
  return (
    <FormProvider {...form}>
      <FormContext value={{ inputs, onSubmit, form }}>{children}</FormContext>
    </FormProvider>
  );
}
