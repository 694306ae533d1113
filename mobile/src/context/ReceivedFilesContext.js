import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from "react";
import { watchSharedFiles } from "../device/shareTarget";
import { useFeedback } from "../hooks/useFeedback";
import { createReceivedFiles } from "../services/receivedFiles";

const ReceivedFilesContext = createContext(null);

export function ReceivedFilesProvider({ children }) {
  const showError = useEffectEvent(useFeedback().showError);
  const [entries, setEntries] = useState([]);
  const [hasUnseen, setHasUnseen] = useState(false);
  const [store] = useState(() => createReceivedFiles(setEntries));

  useEffect(() => {
    const collectFiles = async () => {
      if (await store.collect()) setHasUnseen(true);
    };
    return watchSharedFiles(() => collectFiles().catch((error) => showError(error)));
  }, [store]);

  const value = useMemo(
    () => ({ store, entries, hasUnseen, markSeen: () => setHasUnseen(false) }),
    [store, entries, hasUnseen],
  );
  return <ReceivedFilesContext value={value}>{children}</ReceivedFilesContext>;
}

/** The files that other apps have shared, and that wait to be attached to an item. */
export const useReceivedFiles = () => useContext(ReceivedFilesContext);
