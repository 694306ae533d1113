import { useEffect, useRef, useState } from "react";
import { useSession } from "../../context/SessionContext";
import { createTransfers } from "../../device/transfers";

/**
 * One long transfer, which ends when its screen closes. `start(work)` runs
 * `work(transfers, { signal, onProgress })`; its `fraction`, `result` or `error` follow here.
 */
export const useTransfer = () => {
  const session = useSession();
  const [state, setState] = useState({});
  const control = useRef(null);
  useEffect(() => () => control.current?.abort(), []);

  const start = async (work) => {
    control.current = new AbortController();
    const { signal } = control.current;
    // The last report of progress can come after the reply.
    const onProgress = (part) =>
      setState((now) => (now.running ? { ...now, fraction: Math.min(part, 1) } : now));
    setState({ running: true, fraction: 0 });
    try {
      setState({
        done: true,
        result: await work(createTransfers(session), { signal, onProgress }),
      });
    } catch (error) {
      setState(signal.aborted ? {} : { error });
    }
  };

  return { ...state, start, cancel: () => control.current.abort() };
};
