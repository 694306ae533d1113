import { useEffect, useRef, useState } from "react";
import { useSession } from "../../context/SessionContext";
import { createTransfers } from "../../device/transfers";

/**
 * The state of one long transfer, which is aborted on unmount. `start(runTransfer)` calls
 * `runTransfer(transfers, { signal, onProgress })` and exposes its `fraction`, `result` or `error`.
 */
export const useTransfer = () => {
  const session = useSession();
  const [state, setState] = useState({});
  const abortController = useRef(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const start = async (runTransfer) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    // The last progress event can arrive after the response.
    const onProgress = (fraction) =>
      setState((current) =>
        current.running && !signal.aborted
          ? { ...current, fraction: Math.min(fraction, 1) }
          : current,
      );
    setState({ running: true, fraction: 0 });
    const finalState = await runTransfer(createTransfers(session), { signal, onProgress }).then(
      (result) => ({ done: true, result }),
      (error) => ({ error }),
    );
    if (!signal.aborted) setState(finalState);
  };

  // On Android a cancelled download task may never settle, so the state is reset here.
  const cancel = () => {
    abortController.current.abort();
    setState({});
  };

  return { ...state, start, cancel };
};
