import { File, Paths, UploadType } from "expo-file-system";
import { ApiError } from "../services/api";
import { writeAndShare } from "./sharing";

const unreachable = () => {
  throw new ApiError();
};

const checkRoom = (sizeBytes) => {
  if (sizeBytes <= Paths.availableDiskSpace) return;
  throw Object.assign(new Error("This device has no room left."), { code: "device_full" });
};

/** A proxy's error page is not JSON. */
const bodyOf = (reply) => {
  try {
    return JSON.parse(reply.body);
  } catch {
    throw new ApiError({ status: reply.status });
  }
};

/** Moves files of any size between the server and the phone's disk, never through its memory. */
export const createTransfers = ({ apiUrl, session }) => {
  const headers = { Authorization: `Bearer ${session.token}` };
  return {
    /** Fetches a file and hands it to the user. `sizeBytes` may be an estimate. */
    save: (path, { name, mime, sizeBytes }, { onProgress, signal }) =>
      writeAndShare({ name, mime }, (file) => {
        checkRoom(sizeBytes);
        return File.downloadFileAsync(apiUrl + path, file, {
          headers,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten / sizeBytes),
        }).catch(unreachable);
      }),

    /** Sends a picked file, and resolves to the reply. `onProgress` hears the fraction sent. */
    send: async (path, { content }, { onProgress, signal }) => {
      const reply = await new File(content.uri)
        .upload(apiUrl + path, {
          uploadType: UploadType.MULTIPART,
          fieldName: "file",
          headers,
          signal,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        })
        .catch(unreachable);
      if (reply.status >= 300) throw new ApiError({ status: reply.status, data: bodyOf(reply) });
      return bodyOf(reply);
    },
  };
};
