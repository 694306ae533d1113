import { createContext, useContext, useEffect, useMemo } from "react";
import { deviceShelf, useStored } from "../hooks/useStored";
import { createApi } from "../services/api";

const SessionContext = createContext(null);

const ENDED = "endedTokens";

const endedTokens = async () => (await deviceShelf.read([ENDED]))[0] ?? [];

/** Signing out works offline; the server is told at once, or at a later start. */
const reportSignOuts = async (baseUrl) => {
  for (const token of await endedTokens()) {
    const told = await createApi({ baseUrl, token })
      .post("/auth/sign-out")
      .then(
        () => true,
        ({ status }) => status === 401,
      );
    if (told)
      await deviceShelf.write([[ENDED, (await endedTokens()).filter((one) => one !== token)]]);
  }
};

/** Who is signed in on this device, and the API as they reach it. */
export function SessionProvider({ apiUrl, children }) {
  const [session, setSession] = useStored("session", { followOtherTabs: true });

  useEffect(() => {
    reportSignOuts(apiUrl);
  }, [apiUrl, session]);

  const value = useMemo(
    () => ({
      session,
      apiUrl,
      api: createApi({ baseUrl: apiUrl, token: session?.token }),
      begin: setSession,
      end: async () => {
        await deviceShelf.write([[ENDED, [...(await endedTokens()), session.token]]]);
        await setSession(null);
      },
    }),
    [apiUrl, session, setSession],
  );

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);
