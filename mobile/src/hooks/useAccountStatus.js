import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";
import { fetchAccountStatus } from "../services/endedSessions";

const POLL_MS = 3000;

/** Once the server has ended the session: why, as `{ deleted, restoredBackupAt }`. */
export const useAccountStatus = () => {
  const { api, user } = useClient();
  const isSignedOut = useSyncStatus(({ connection }) => connection === "signedOut");
  const [status, setStatus] = useState({});

  useEffect(() => {
    if (!isSignedOut) return undefined;
    // A failed request is repeated by the next poll.
    const poll = () => fetchAccountStatus(api, user.id).then(setStatus, () => {});
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, [api, user.id, isSignedOut]);

  return status;
};
