import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { Linking } from "react-native";

const IncomingLinkContext = createContext(null);

/** Holds the last link that opened the app until it is handled, which may be after signing in. */
export function IncomingLinkProvider({ children }) {
  const [url, setUrl] = useState();

  useEffect(() => {
    Linking.getInitialURL().then((initialUrl) =>
      setUrl((newerUrl) => newerUrl ?? initialUrl ?? null),
    );
    const subscription = Linking.addEventListener("url", (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);

  const value = useMemo(() => ({ url, clearUrl: () => setUrl(null) }), [url]);
  if (url === undefined) return null;
  return <IncomingLinkContext value={value}>{children}</IncomingLinkContext>;
}

export const useIncomingLink = () => useContext(IncomingLinkContext);
