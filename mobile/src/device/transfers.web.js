import { retryDownload } from "../services/api";
import { toFormPart } from "./fileStore";
import { shareFile } from "./sharing";

/** Moves files of any size to and from the server, as Blobs, which a browser keeps on disk. */
export const createTransfers = ({ api }) => ({
  /** Downloads `url` under `name`. `sizeBytes` may be an estimate. */
  downloadFile: async (url, { name, mime, sizeBytes }, { onProgress, signal }) => {
    const onDownloadProgress = ({ loaded }) => onProgress(loaded / sizeBytes);
    const request = { url, responseType: "blob", timeout: 0, signal, onDownloadProgress };
    const bytes = await retryDownload(() => api.send(request), signal);
    await shareFile({ bytes, name, mime });
  },

  /** Uploads a picked file and resolves to the response body. */
  uploadFile: (url, file, options) => api.upload(url, toFormPart(file), { timeout: 0, ...options }),
});
