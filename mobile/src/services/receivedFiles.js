import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createFileStore } from "../device/fileStore";
import { toDocuments } from "../device/pickers";
import { consumeSharedFiles } from "../device/shareTarget";
import { deviceShelf } from "../hooks/useStored";

const STORAGE_KEY = "receivedFiles";

const openFileStore = () => createFileStore("received");

const readEntries = async () => (await deviceShelf.read([STORAGE_KEY]))[0] ?? [];

const storeAsset = async (asset) => {
  const { files, rejected } = await toDocuments([asset]);
  if (rejected.length) {
    const [{ name, error }] = rejected;
    return { id: asset.uri, name, errorCode: String(error.code) };
  }
  const [{ key, name, mime, sizeBytes, content }] = files;
  await openFileStore().put(key, content);
  return { id: asset.uri, key, name, mime, sizeBytes };
};

/**
 * Keeps what other apps have shared until the user attaches or discards it. It belongs to the
 * device, since it can arrive while nobody is signed in. An entry is `{ id, key, name, mime,
 * sizeBytes }`, or `{ id, name, errorCode }` for a file that cannot be used.
 */
export const createReceivedFiles = (onChange) => {
  const runExclusive = inTurn();

  const writeEntries = async (entries) => {
    await deviceShelf.write([[STORAGE_KEY, entries]]);
    onChange(entries);
  };

  const addAssets = async (assets) => {
    for (const asset of assets) {
      const entries = await readEntries();
      if (entries.some(({ id }) => id === asset.uri)) continue;
      await writeEntries([...entries, await storeAsset(asset)]);
    }
  };

  return {
    /** Stores newly shared files. Resolves to true if there were any. */
    collect: () =>
      runExclusive(async () => {
        const entries = await readEntries();
        if (entries.length) onChange(entries);
        await consumeSharedFiles(addAssets);
        return (await readEntries()).length > entries.length;
      }),

    /** Returns an entry's file as `client.run` takes it. */
    readFile: async ({ key, name, mime, sizeBytes }) => {
      const content = { uri: await openFileStore().uriOf(key), mime };
      return { key, name, mime, sizeBytes, content };
    },

    remove: ({ id, key }) =>
      runExclusive(async () => {
        await writeEntries((await readEntries()).filter((entry) => entry.id !== id));
        const fileStore = openFileStore();
        if (key && (await fileStore.has(key))) await fileStore.remove(key);
      }),
  };
};
