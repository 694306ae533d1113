import { holdsFiles, listFiles } from "@tendbook/domain/schema/files.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";

const THUMBNAIL = ".thumb";

const keysIn = (entries) => entries.flatMap(({ files }) => files.map(({ key }) => key));

/** The files on this device: those that wait to be sent, and those that were opened once. */
export const createFileKeeper = ({ fileStore, api, outbox, localRows, view }) => {
  const downloads = new Map();

  const download = (name, url) =>
    entryOf(downloads, name, () =>
      api
        .download(url)
        .then((content) => fileStore.put(name, content))
        .finally(() => downloads.delete(name)),
    );

  const shownKeys = () =>
    listTables()
      .filter(holdsFiles)
      .flatMap((table) => view.find(table).flatMap((row) => listFiles(table, row)));

  const keepOnly = async (keys) => {
    // Another tab may have added unsent work a moment ago.
    await Promise.all([outbox.load(), localRows.load()]);
    const kept = new Set([...keys, ...keysIn(outbox.all()), ...localRows.fileKeys()]);
    for (const name of await fileStore.names()) {
      // A thumbnail, a text and an index have the key of their file, and an extension.
      const isKept = kept.has(name) || kept.has(name.split(".")[0]);
      if (!isKept) await fileStore.remove(name);
    }
  };

  return {
    /** Fetches a file unless it is here already, and returns its name in the file store. */
    fetch: async (key, { thumbnail = false } = {}) => {
      const name = thumbnail ? key + THUMBNAIL : key;
      for (const candidate of [name, key]) if (await fileStore.has(candidate)) return candidate;
      await download(name, thumbnail ? `/media/${key}/thumbnail` : `/media/${key}`);
      return name;
    },
    dropUnused: async () => keepOnly([...shownKeys(), ...keysIn(await outbox.sent())]),
    dropAllButUnsent: () => keepOnly([]),
  };
};
