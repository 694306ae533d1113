import { createContext } from "react";
import { FormProvider } from "react-hook-form";

export const SubmitContext = createContext(undefined);

/** Connects the fields inside to `form`. Enter in any of them calls `onSubmit`. */
export default function Form({ form, onSubmit, children }) {
  return (
    <FormProvider {...form}>
      <SubmitContext value={onSubmit}>{children}</SubmitContext>
    </FormProvider>
  );
}
