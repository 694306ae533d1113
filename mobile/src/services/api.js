import { retryWhileBusy } from "@tendbook/domain/utils/retry.js";
import { create, isAxiosError } from "axios";

const REQUEST_TIMEOUT_MS = 30_000;
const LONG_TIMEOUT_MS = 10 * 60_000;

/** For a reply without Tendbook's JSON body, such as a proxy's error page. */
const CODES_BY_STATUS = { 413: "proxy_limit", 429: "too_many_requests", 503: "busy" };

/** A failed call. `status` is 0 and `code` is "offline" when no reply came. */
export class ApiError extends Error {
  constructor(response) {
    const body = response?.data;
    const status = response?.status ?? 0;
    super(body?.message ?? (response ? `HTTP status ${status}.` : "No response from the server."));
    this.name = "ApiError";
    this.status = status;
    this.code = body?.code ?? CODES_BY_STATUS[status] ?? (response ? "server_error" : "offline");
    this.fields = body?.fields;
  }

  /** The same request would be refused again. An outage is not that. */
  get isRefusal() {
    return [400, 403, 404, 409, 413].includes(this.status) && this.code !== "server_error";
  }
}

/** Slow work answers 202 before it knows how it will end, so its `body` may still be a refusal. */
export const unwrapSlowReply = (body) => {
  if (body?.code) throw new ApiError({ data: body });
  return body;
};

/** Repeats a `download` that is refused as `busy`, for about half a minute or until `signal` aborts. */
export const retryDownload = (download, signal) =>
  retryWhileBusy(download, { maxAttempts: 7, maxDelayMs: 8000, signal });

/** The JSON body of a refused download arrives as the bytes or Blob that were asked for. */
const decodeErrorResponse = async ({ status, data }) => {
  try {
    const text = data.text ? await data.text() : new TextDecoder().decode(data);
    return { status, data: JSON.parse(text) };
  } catch {
    return { status };
  }
};

/** The server's API for one session. It also runs under Node. */
export const createApi = ({ baseUrl, token }) => {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, headers });
  const request = (config) =>
    http.request(config).catch(async (error) => {
      if (!isAxiosError(error)) throw error;
      const { response } = error;
      const isBinary = response && config.responseType;
      throw new ApiError(isBinary ? await decodeErrorResponse(response) : response);
    });
  const send = async (config) => (await request(config)).data;

  return {
    /** Any other call, described as axios takes it. */
    send,
    get: (url, params) => send({ url, params }),
    post: (url, data) => send({ method: "post", url, data }),
    delete: (url, data) => send({ method: "delete", url, data }),
    /** Like `send`, for work whose time grows with an account's size. */
    sendSlow: async (config) =>
      unwrapSlowReply(await send({ ...config, timeout: LONG_TIMEOUT_MS })),

    /** Passes the text of an event stream to `onText` as it arrives. On a phone, only `fetch` can. */
    stream: async (url, { signal, onText }) => {
      const options = { headers: { ...headers, Accept: "text/event-stream" }, signal };
      const response = await fetch(http.getUri({ url }), options);
      if (!response.ok) throw new ApiError(response);
      const reader = response.body.getReader();
      const decoder = new TextDecoder();
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        onText(decoder.decode(chunk.value, { stream: true }));
      }
    },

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
        timeout: LONG_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        ...options,
      });
    },

    /** With `data`, it posts that and takes the file from the reply. */
    download: async (url, params, data) => {
      const config = {
        method: data ? "post" : "get",
        data,
        url,
        params,
        responseType: "arraybuffer",
        timeout: LONG_TIMEOUT_MS,
      };
      const reply = await retryDownload(() => request(config));
      return { bytes: new Uint8Array(reply.data), mime: reply.headers["content-type"] };
    },
  };
};
