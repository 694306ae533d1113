import { File, Paths, UploadType } from "expo-file-system";
import { ApiError, retryDownload } from "../services/api";
import { writeAndShare } from "./sharing";

const throwOfflineError = () => {
  throw new ApiError();
};

const checkDiskSpace = (sizeBytes) => {
  if (sizeBytes <= Paths.availableDiskSpace) return;
  const message = `sizeBytes ${sizeBytes} exceeds the available disk space.`;
  throw Object.assign(new Error(message), { code: "device_full" });
};

/** A proxy's error page is not JSON. */
const parseBody = (response) => {
  try {
    return JSON.parse(response.body);
  } catch {
    throw new ApiError({ status: response.status });
  }
};

/** A download task reports only the status of a refusal, so the request is repeated for its body. */
const throwDownloadError = async (error, repeatRequest) => {
  const status = Number(/HTTP (\d{3})/.exec(error.message)?.[1]);
  if (!status) throwOfflineError();
  // After any other status the repeat could succeed, and would load the whole file into memory.
  if (status < 500 && ![408, 429].includes(status)) await repeatRequest();
  throw new ApiError({ status });
};

/** Streams files of any size between the server and the phone's disk. */
export const createTransfers = ({ api, apiUrl, session }) => {
  const headers = { Authorization: `Bearer ${session.token}` };
  return {
    /** Downloads `path` and opens the share sheet. `sizeBytes` may be an estimate. */
    downloadFile: (path, { name, mime, sizeBytes }, { onProgress, signal }) =>
      writeAndShare({ name, mime }, (file) => {
        checkDiskSpace(sizeBytes);
        // A task has a 60 s read timeout on Android and continues in the background on iOS.
        // `File.downloadFileAsync` times out after 10 s, before a large export sends a byte.
        const download = () =>
          File.createDownloadTask(apiUrl + path, file, {
            headers,
            signal,
            onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
          })
            .downloadAsync()
            .catch((error) => throwDownloadError(error, () => api.get(path)));
        return retryDownload(download, signal);
      }),

    /** Uploads a picked file, deletes the picker's cached copy and resolves to the response body. */
    uploadFile: async (path, { content }, { onProgress, signal }) => {
      const cachedCopy = new File(content.uri);
      const response = await cachedCopy
        .upload(apiUrl + path, {
          uploadType: UploadType.MULTIPART,
          fieldName: "file",
          headers,
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        })
        .catch(throwOfflineError)
        .finally(() => cachedCopy.exists && cachedCopy.delete());
      const data = parseBody(response);
      if (response.status >= 300) throw new ApiError({ status: response.status, data });
      return data;
    },
  };
};
