import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createClient } from "@tendbook/mobile/src/offline/client.js";
import { createErrorLog } from "@tendbook/mobile/src/offline/errorLog.js";
import { ApiError, createApi } from "@tendbook/mobile/src/services/api.js";

/** A phone's storage and files, in memory. `room` is how many characters its storage holds. */
export const createDisk = () => {
  const texts = new Map();
  const blobs = new Map();
  const disk = { texts, blobs, room: Infinity };
  const fits = (entries) =>
    disk.room === Infinity ||
    [...new Map([...texts, ...entries]).values()].join("").length <= disk.room;

  disk.storage = {
    keys: async () => [...texts.keys()],
    getMany: async (keys) => keys.map((key) => texts.get(key)),
    setMany: async (entries) => {
      if (!fits(entries)) throw Object.assign(new Error("The disk is full."), { code: "ENOSPC" });
      entries.forEach(([key, text]) => texts.set(key, text));
    },
    removeMany: async (keys) => keys.forEach((key) => texts.delete(key)),
    isFullError: (error) => error.code === "ENOSPC",
    exclusive: inTurn(),
    onChange: () => () => {},
  };
  disk.fileStore = {
    names: async () => [...blobs.keys()],
    has: async (name) => blobs.has(name),
    put: async (name, { bytes }) => void blobs.set(name, new Blob([bytes])),
    remove: async (name) => void blobs.delete(name),
    readText: async (name) => blobs.get(name)?.text() ?? null,
    formPart: async ({ key }) => blobs.get(key),
  };
  return disk;
};

/** The API behind a link that a test can cut (`online`) or make lose replies (`losesReplies`). */
const overLink = (api, link) => {
  const through =
    (call) =>
    async (...request) => {
      if (!link.online) throw new ApiError();
      link.requests += 1;
      const reply = await call(...request);
      if (link.losesReplies) throw new ApiError();
      return reply;
    };
  return Object.fromEntries(Object.entries(api).map(([name, call]) => [name, through(call)]));
};

/** The app's real offline client. Open another on the same `disk` to restart the phone. */
export const openDevice = async (
  { url },
  { token, user },
  { disk = createDisk(), now = Date.now, online = true, loadsAllRows = true } = {},
) => {
  const link = { online, losesReplies: false, requests: 0 };
  const api = overLink(createApi({ baseUrl: url, token }), link);
  const { storage, fileStore } = disk;
  const errorLog = createErrorLog({ storage });
  let clockOffset = 0;
  const advanceClock = (milliseconds) => void (clockOffset += milliseconds);
  const readClock = () => now() + clockOffset;
  const client = createClient({ user, storage, fileStore, api, errorLog, now: readClock });
  await client.open();
  if (loadsAllRows) await client.load();
  const unsent = () => client.status.get().outbox;
  return { ...client, api, link, disk, errorLog, advanceClock, unsent };
};

/** Opens a device that has fetched its records. */
export const openSyncedDevice = async (server, account, options) => {
  const device = await openDevice(server, account, options);
  await device.sync();
  return device;
};

export const getStoredText = ({ disk }) => [...disk.texts.values()].join("");
