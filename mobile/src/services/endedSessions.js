import { createFileStore } from "../device/fileStore";
import { serverAddress } from "../device/serverAddress";
import { storage } from "../device/storage";
import { deviceShelf } from "../hooks/useStored";
import { createApi } from "./api";

// Signing out works offline, and leaves two things for later: the token, which the server must
// revoke, and the user's unsent work, which is erased if the account is deleted elsewhere.
// Both belong to one server, and no other may get them.

const TOKENS = "endedTokens";
const USER_IDS = "signedOutUserIds";

/** The lists of the build's own server have no suffix, so they follow it to a new address. */
const getListKey = (name, baseUrl) => (baseUrl === serverAddress() ? name : `${name}/${baseUrl}`);

const getLastServerKey = (userId) => `lastServer/${userId}`;

const readList = async (name) => (await deviceShelf.read([name]))[0] ?? [];

const addToList = async (name, value) =>
  deviceShelf.write([[name, [...new Set(await readList(name)).add(value)]]]);

const removeFromList = async (name, value) =>
  deviceShelf.write([[name, (await readList(name)).filter((other) => other !== value)]]);

export const rememberEndedSession = async (baseUrl, { token, user }) => {
  await deviceShelf.write([[getLastServerKey(user.id), { baseUrl }]]);
  await addToList(getListKey(TOKENS, baseUrl), token);
  await addToList(getListKey(USER_IDS, baseUrl), user.id);
};

/** True if what this device stores under `userId` was meant for a server other than `baseUrl`. */
export const isUserOfOtherServer = async (baseUrl, userId) => {
  const [lastServer] = await deviceShelf.read([getLastServerKey(userId)]);
  return Boolean(lastServer) && lastServer.baseUrl !== baseUrl;
};

/** Resolves to `{ deleted, restoredBackupAt }`. It needs no session. */
export const fetchAccountStatus = (api, userId) => api.get(`/public/accounts/${userId}`);

const eraseUserData = async (userId) => {
  await storage.removeMany((await storage.keys()).filter((key) => key.includes(userId)));
  const fileStore = createFileStore(userId);
  for (const name of await fileStore.names()) await fileStore.remove(name);
};

const revokeToken = async (baseUrl, token) => {
  await createApi({ baseUrl, token })
    .post("/auth/sign-out")
    .catch((error) => {
      if (error.code !== "signed_out") throw error;
    });
  await removeFromList(getListKey(TOKENS, baseUrl), token);
};

/** Rejects if the server cannot be reached. */
export const cleanUpEndedSessions = async (baseUrl) => {
  const userIdsKey = getListKey(USER_IDS, baseUrl);
  for (const token of await readList(getListKey(TOKENS, baseUrl)))
    await revokeToken(baseUrl, token);
  for (const userId of await readList(userIdsKey)) {
    if (await isUserOfOtherServer(baseUrl, userId)) continue;
    const { deleted } = await fetchAccountStatus(createApi({ baseUrl }), userId);
    if (!deleted) continue;
    await eraseUserData(userId);
    await removeFromList(userIdsKey, userId);
  }
};
