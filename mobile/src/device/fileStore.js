import { invalid } from "@tendbook/domain/errors/refusal.js";
import { FILE_HEAD_BYTES } from "@tendbook/domain/features/media/files.js";
import { Directory, File, Paths } from "expo-file-system";

// iOS takes a picture with no extension for one of the app's own assets.
const PLAIN = ".bin";

/** One user's files. A `content` is `{ bytes }`, which may be a string, or a picked file's `{ uri }`. */
export const createFileStore = (userId) => {
  const folder = new Directory(Paths.document, "files", userId);
  const fileOf = (name) => new File(folder, name.includes(".") ? name : name + PLAIN);
  folder.create({ intermediates: true, idempotent: true });

  return {
    names: async () => folder.list().map(({ name }) => name.replace(PLAIN, "")),
    has: async (name) => fileOf(name).exists,
    put: async (name, { bytes, uri }) => {
      if (uri && !new File(uri).exists) throw invalid("file_gone");
      // Moved into place whole, so that a crash cannot leave half a file under its name.
      const partial = new File(Paths.cache, `${name}.part`);
      if (bytes) partial.write(bytes);
      else await new File(uri).copy(partial, { overwrite: true });
      await partial.move(fileOf(name), { overwrite: true });
    },
    remove: async (name) => fileOf(name).delete(),
    readText: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),
    uriOf: async (name) => fileOf(name).uri,
    formPart: async ({ key, name, mime }) => ({ uri: fileOf(key).uri, name, type: mime }),
  };
};

/** What a picker, the camera or the recorder left at `uri`: `{ head, sizeBytes, content }`. */
export const inspectFile = async ({ uri }) => {
  const file = new File(uri);
  const handle = file.open();
  const head = handle.readBytes(Math.min(FILE_HEAD_BYTES, file.size));
  handle.close();
  return { head, sizeBytes: file.size, content: { uri } };
};

/** A picked file as FormData takes it, to send it without keeping it. */
export const toFormPart = ({ content, name, mime = "application/octet-stream" }) => ({
  uri: content.uri,
  name,
  type: mime,
});
