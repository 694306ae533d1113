import { refused } from "@tendbook/domain/errors/refusal.js";

/** Uploads the files of outbox entries, each once. */
export const createUploader = ({ fileStore, api, setStatus }) => {
  const uploadedKeys = new Set();
  const reuploadingEntryIds = new Set();

  const postFile = async (entry, file) => {
    const onProgress = (fraction) => setStatus({ upload: { id: entry.id, fraction } });
    const options = { fields: { id: file.key, name: file.name }, onProgress };
    const { mime } = await api.upload("/media", await fileStore.formPart(file), options);
    // The server converts HEIC, which most browsers cannot decode. Keep its JPEG instead.
    if (mime !== file.mime) await fileStore.put(file.key, await api.download(`/media/${file.key}`));
  };

  return {
    findPendingFile: (entry) => entry.files.find(({ key }) => !uploadedKeys.has(key)),

    upload: async (entry, file) => {
      // If the device has lost the file, the server may still have it, and will say so if not.
      if (await fileStore.has(file.key)) {
        await postFile(entry, file).finally(() => setStatus({ upload: null }));
      } else if (reuploadingEntryIds.has(entry.id)) {
        throw refused("media_missing");
      }
      uploadedKeys.add(file.key);
    },

    /** The server lacks one of the entry's files. False if uploading them again did not help. */
    scheduleReupload: (entry) => {
      entry.files.forEach(({ key }) => uploadedKeys.delete(key));
      if (reuploadingEntryIds.delete(entry.id)) return false;
      reuploadingEntryIds.add(entry.id);
      return true;
    },
  };
};
