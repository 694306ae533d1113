import { create } from "axios";

const REQUEST_TIMEOUT_MS = 30_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

/** A failed call. `status` is 0 and `code` is "offline" when no reply came. */
export class ApiError extends Error {
  constructor(response) {
    const body = response?.data;
    super(body?.message ?? "The server could not be reached.");
    this.status = response?.status ?? 0;
    this.code = body?.code ?? (response ? "server_error" : "offline");
    this.fields = body?.fields;
  }

  /** Tendbook itself said no, and would again. A proxy's page or an outage is not that. */
  get isRefusal() {
    return [400, 403, 404, 409, 413].includes(this.status) && this.code !== "server_error";
  }
}

/** The server's API for one session. It also runs under Node. */
export const createApi = ({ baseUrl, token }) => {
  const http = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const request = (config) =>
    http.request(config).catch((error) => {
      throw new ApiError(error.response);
    });
  const send = async (config) => (await request(config)).data;

  return {
    /** Any other call, described as axios takes it. */
    send,
    get: (url, params) => send({ url, params }),
    post: (url, data) => send({ method: "post", url, data }),
    delete: (url, data) => send({ method: "delete", url, data }),

    /** `part` is what this platform's FormData takes for a file. */
    upload: (url, part, { fields = {}, onProgress, ...options } = {}) => {
      const data = new FormData();
      for (const [name, value] of Object.entries(fields)) data.append(name, value);
      data.append("file", part);
      return send({
        method: "post",
        url,
        data,
        // Android needs the type spelled out; elsewhere axios swaps in one with a boundary.
        headers: { "Content-Type": "multipart/form-data" },
        timeout: FILE_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        ...options,
      });
    },

    /** With `data`, it posts that and takes the file from the reply. */
    download: async (url, params, data) => {
      const reply = await request({
        method: data ? "post" : "get",
        data,
        url,
        params,
        responseType: "arraybuffer",
        timeout: FILE_TIMEOUT_MS,
      });
      return { bytes: new Uint8Array(reply.data), mime: reply.headers["content-type"] };
    },
  };
};
