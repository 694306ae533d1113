import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";

const isInOutbox = (outbox, key) =>
  outbox.some(({ files }) => files.some((file) => file.key === key));

/** The local `uri` of the stored file `key`, or an `error`. The file is downloaded only once. */
export const useFileUri = (key, { thumbnail = false } = {}) => {
  const client = useClient();
  const isOnline = useSyncStatus(({ connection }) => connection === "online");
  // After its upload, a local HEIC is replaced by the server's JPEG, which has another URI.
  const isUnsent = useSyncStatus(({ outbox }) => isInOutbox(outbox, key));
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!key) return undefined;
    let isCurrent = true;
    client.uriOf(key, { thumbnail }).then(
      (uri) => isCurrent && setResult({ key, uri }),
      (error) => isCurrent && setResult({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [client, key, thumbnail, isOnline, isUnsent, retryCount]);

  return { ...(result.key === key && result), retry: () => setRetryCount(retryCount + 1) };
};
