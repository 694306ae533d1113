import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { readApiUrl, switchServer } from "../services/chosenServer";
import { SessionProvider } from "./SessionContext";

const ServerContext = createContext(null);

/** Provides the address of this device's server, and the session on that server. */
export function ServerProvider({ defaultUrl, fallback, children }) {
  const [apiUrl, setApiUrl] = useState();

  useEffect(() => {
    readApiUrl(defaultUrl).then(setApiUrl);
  }, [defaultUrl]);

  const value = useMemo(
    () => ({
      apiUrl,
      chooseServer: async (url) => {
        await switchServer(apiUrl, url);
        setApiUrl(url);
      },
    }),
    [apiUrl],
  );

  if (apiUrl === undefined) return null;
  return (
    <ServerContext value={value}>
      {apiUrl ? (
        <SessionProvider key={apiUrl} apiUrl={apiUrl}>
          {children}
        </SessionProvider>
      ) : (
        fallback
      )}
    </ServerContext>
  );
}

export const useServer = () => useContext(ServerContext);
