import { invalid } from "@tendbook/domain/errors/refusal.js";
import { FILE_HEAD_BYTES } from "@tendbook/domain/features/media/files.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { createStore, del, get, keys, set } from "idb-keyval";

/** One user's files. A `content` is `{ bytes, mime }`, where `bytes` may be a Blob or a string. */
export const createFileStore = (userId) => {
  const store = createStore(`tendbook-files-${userId}`, "files");
  const addresses = new Map();

  return {
    names: () => keys(store),
    has: async (name) => Boolean(await get(name, store)),
    put: async (name, { bytes, mime }) => {
      // A picked File only points at the disk, where it may be moved or deleted: copy it.
      const copy = await new Blob([bytes]).arrayBuffer().catch(() => {
        throw invalid("file_gone");
      });
      await set(name, new Blob([copy], { type: mime }), store);
      addresses.delete(name);
    },
    remove: async (name) => {
      URL.revokeObjectURL(await addresses.get(name));
      addresses.delete(name);
      await del(name, store);
    },
    readText: async (name) => (await get(name, store))?.text() ?? null,
    uriOf: (name) =>
      entryOf(addresses, name, async () => URL.createObjectURL(await get(name, store))),
    formPart: ({ key }) => get(key, store),
  };
};

/** What a picker, the camera or the recorder left at `uri`: `{ head, sizeBytes, content }`. */
export const inspectFile = async ({ file, uri }) => {
  const blob = file ?? (await (await fetch(uri)).blob());
  const head = new Uint8Array(await blob.slice(0, FILE_HEAD_BYTES).arrayBuffer());
  return { head, sizeBytes: blob.size, content: { bytes: blob, mime: blob.type } };
};

/** A picked file as FormData takes it, to send it without keeping it. */
export const toFormPart = ({ content, name }) => new File([content.bytes], name);
