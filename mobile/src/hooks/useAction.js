import { useRef, useState } from "react";
import { useFeedback } from "./useFeedback";

/** Wraps a press handler: a second tap is ignored while it runs, and a failure is shown. */
export const useAction = (handler) => {
  const { showError } = useFeedback();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (...values) => {
    if (running.current) return;
    try {
      const result = handler(...values);
      if (!result?.then) return;
      running.current = true;
      setBusy(true);
      await result;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { run, busy };
};
