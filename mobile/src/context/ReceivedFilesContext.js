import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from "react";
import { watchSharedFiles } from "../device/shareTarget";
import { useFeedback } from "../hooks/useFeedback";
import { createReceivedFiles } from "../services/receivedFiles";

const ReceivedFilesContext = createContext(null);

export function ReceivedFilesProvider({ children }) {
  const showError = useEffectEvent(useFeedback().showError);
  const [entries, setEntries] = useState([]);
  const [store] = useState(() => createReceivedFiles(setEntries));

  useEffect(
    () => watchSharedFiles(() => store.collect().catch((error) => showError(error))),
    [store],
  );

  const value = useMemo(() => ({ store, entries }), [store, entries]);
  return <ReceivedFilesContext value={value}>{children}</ReceivedFilesContext>;
}

/** The shared and dropped files that are not yet in a user's inbox of papers. */
export const useReceivedFiles = () => useContext(ReceivedFilesContext);
