import { createContext, useContext, useEffect, useMemo } from "react";
import { clearCacheDirectory } from "../device/cacheDirectory";
import { useStored } from "../hooks/useStored";
import { createApi } from "../services/api";
import { cleanUpEndedSessions, rememberEndedSession } from "../services/endedSessions";

const SessionContext = createContext(null);

const RETRY_MS = 3000;

/** Runs at start and whenever the session changes, and retries until it reaches the server. */
const useSessionCleanup = (apiUrl, session) =>
  useEffect(() => {
    if (session === undefined) return undefined;
    let isStopped = false;
    let timer;
    const cleanUp = () =>
      cleanUpEndedSessions(apiUrl).catch(() => {
        if (!isStopped) timer = setTimeout(cleanUp, RETRY_MS);
      });
    cleanUp();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [apiUrl, session]);

/** Who is signed in on this device, and the API as they reach it. */
export function SessionProvider({ apiUrl, children }) {
  const [session, setSession] = useStored("session", { followOtherTabs: true });
  useSessionCleanup(apiUrl, session);

  const value = useMemo(
    () => ({
      session,
      apiUrl,
      api: createApi({ baseUrl: apiUrl, token: session?.token }),
      begin: setSession,
      end: async () => {
        clearCacheDirectory();
        await rememberEndedSession(apiUrl, session);
        await setSession(null);
      },
    }),
    [apiUrl, session, setSession],
  );

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
