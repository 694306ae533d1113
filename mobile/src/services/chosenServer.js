import { invalidField } from "@tendbook/domain/errors/refusal.js";
import { deviceShelf } from "../hooks/useStored";
import { createApi } from "./api";
import { rememberEndedSession } from "./endedSessions";

const STORAGE_KEY = "serverUrl";

/** The server that the user chose, or else the build's. Null if there is neither. */
export const readApiUrl = async (defaultUrl) =>
  (await deviceShelf.read([STORAGE_KEY]))[0] ?? defaultUrl ?? null;

/** Throws unless a Tendbook server answers at `apiUrl`. The request carries no token. */
const verifyServer = async (apiUrl) => {
  const identity = await createApi({ baseUrl: apiUrl })
    .get("/.well-known/tendbook")
    .catch((error) => {
      if (error.code === "offline") throw invalidField("address", "server_unreachable");
    });
  if (identity?.product !== "tendbook") throw invalidField("address", "not_a_tendbook_server");
};

/** Makes `apiUrl` this device's server. No session outlasts the change. */
export const switchServer = async (previousUrl, apiUrl) => {
  await verifyServer(apiUrl);
  // An update to a build that has no address leaves the session of the previous build.
  const [session] = await deviceShelf.read(["session"]);
  if (session) await rememberEndedSession(previousUrl, session);
  await deviceShelf.write([
    ["session", null],
    [STORAGE_KEY, apiUrl],
  ]);
};
