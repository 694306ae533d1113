import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createFileStore, inspectFile } from "../device/fileStore";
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

/** Returns an entry's file as `client.run` takes it. */
const readFile = async ({ key, name, mime, sizeBytes }) => {
  const { content } = await inspectFile({ uri: await openFileStore().uriOf(key) });
  return { key, name, mime, sizeBytes, content: { ...content, mime } };
};

/**
 * Keeps shared and dropped files until they are papers of a signed-in user. They belong to the
 * device, since they can arrive while nobody is signed in. An entry is `{ id, key, name, mime,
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

  const removeEntry = async ({ id, key }) => {
    await writeEntries((await readEntries()).filter((entry) => entry.id !== id));
    const fileStore = openFileStore();
    if (key && (await fileStore.has(key))) await fileStore.remove(key);
  };

  return {
    /** Stores newly shared files. */
    collect: () =>
      runExclusive(async () => {
        const entries = await readEntries();
        if (entries.length) onChange(entries);
        await consumeSharedFiles(addAssets);
      }),

    /** Passes each usable file to `save(file)`, and removes its entry once that resolves. */
    moveFiles: (save) =>
      runExclusive(async () => {
        // A share that the system still holds would be added again once its entry is gone.
        await consumeSharedFiles(addAssets);
        for (const entry of (await readEntries()).filter(({ key }) => key)) {
          await save(await readFile(entry));
          await removeEntry(entry);
        }
      }),

    remove: (entry) => runExclusive(() => removeEntry(entry)),
  };
};
