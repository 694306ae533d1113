import { useEffect, useState, useSyncExternalStore } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";

/** Returns a number that changes when the text of more documents has arrived. */
export const useTextRevision = () => {
  const { texts } = useClient();
  return useSyncExternalStore(texts.subscribe, texts.getRevision);
};

/** For a screen that needs the documents' text: fetches what is missing now, and on reconnect. */
export const useTextDownload = () => {
  const { texts } = useClient();
  const isOnline = useSyncStatus(({ isLoaded, connection }) => isLoaded && connection === "online");
  useEffect(() => {
    if (isOnline) texts.downloadNow();
  }, [texts, isOnline]);
};

const useLoaded = (load, mediaKey) => {
  const revision = useTextRevision();
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    let isCurrent = true;
    load(mediaKey).then((value) => isCurrent && setLoaded({ mediaKey, value }));
    return () => {
      isCurrent = false;
    };
  }, [load, mediaKey, revision]);
  return loaded.mediaKey === mediaKey ? loaded.value : undefined;
};

/** Returns the text of a file: undefined while it is read, and null if it is not on this device. */
export const useDocumentText = (mediaKey) => useLoaded(useClient().texts.loadText, mediaKey);

/** Like `useDocumentText`, for the index of that text. */
export const useDocumentIndex = (mediaKey) => useLoaded(useClient().texts.loadIndex, mediaKey);
