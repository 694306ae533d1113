import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";

/** Where a stored file can be shown from. It is fetched once, then stays on the device. */
export const useFileUri = (key, { thumbnail = false } = {}) => {
  const client = useClient();
  const online = useSyncStatus(({ connection }) => connection === "online");
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState({});

  useEffect(() => {
    if (!key) return undefined;
    let wanted = true;
    client.uriOf(key, { thumbnail }).then(
      (uri) => wanted && setFound({ key, uri }),
      (error) => wanted && setFound({ key, error }),
    );
    return () => {
      wanted = false;
    };
  }, [client, key, thumbnail, online, attempt]);

  return { ...(found.key === key && found), retry: () => setAttempt(attempt + 1) };
};
