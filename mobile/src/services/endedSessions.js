import { createFileStore } from "../device/fileStore";
import { storage } from "../device/storage";
import { deviceShelf } from "../hooks/useStored";
import { createApi } from "./api";

// Signing out works offline, and leaves two things for later: the token, which the server must
// revoke, and the user's unsent work, which is erased if the account is deleted elsewhere.

const TOKENS = "endedTokens";
const USER_IDS = "signedOutUserIds";

const readList = async (name) => (await deviceShelf.read([name]))[0] ?? [];

const addToList = async (name, value) =>
  deviceShelf.write([[name, [...new Set(await readList(name)).add(value)]]]);

const removeFromList = async (name, value) =>
  deviceShelf.write([[name, (await readList(name)).filter((other) => other !== value)]]);

export const rememberEndedSession = async ({ token, user }) => {
  await addToList(TOKENS, token);
  await addToList(USER_IDS, user.id);
};

/** Resolves to `{ deleted, restoredBackupAt }`. It needs no session. */
export const fetchAccountStatus = (api, userId) => api.get(`/public/accounts/${userId}`);

const eraseUserData = async (userId) => {
  await storage.removeMany((await storage.keys()).filter((key) => key.includes(userId)));
  const fileStore = createFileStore(userId);
  for (const name of await fileStore.names()) await fileStore.remove(name);
  await removeFromList(USER_IDS, userId);
};

const revokeToken = async (baseUrl, token) => {
  await createApi({ baseUrl, token })
    .post("/auth/sign-out")
    .catch((error) => {
      if (error.code !== "signed_out") throw error;
    });
  await removeFromList(TOKENS, token);
};

/** Rejects if the server cannot be reached. */
export const cleanUpEndedSessions = async (baseUrl) => {
  for (const token of await readList(TOKENS)) await revokeToken(baseUrl, token);
  for (const userId of await readList(USER_IDS)) {
    const { deleted } = await fetchAccountStatus(createApi({ baseUrl }), userId);
    if (deleted) await eraseUserData(userId);
  }
};
