import { once } from "node:events";
import { createServer, request } from "node:http";
import { openSyncedDevice } from "../support/device.js";
import { pickedPhoto } from "../support/files.js";
import { newHousehold } from "../support/household.js";

export const openHousehold = async (server, deviceServer = server) => {
  const household = await newHousehold(server);
  return { ...household, device: await openSyncedDevice(deviceServer, household.owner) };
};

export const logWork = (device, item, files = [], fields = {}) => {
  const photoKeys = files.map(({ key }) => key);
  const input = { itemId: item.id, date: "2027-01-07", summary: "New filter", photoKeys };
  return device.run("logService", { ...input, ...fields }, { files });
};

export const addDocument = (device, item, file) =>
  device.run(
    "addDocument",
    { itemId: item.id, type: "photo", mediaKey: file.key },
    { files: [file] },
  );

export const pickTruncatedPhoto = async () => {
  const photo = await pickedPhoto();
  return { ...photo, name: "cut.jpg", content: { bytes: photo.content.bytes.subarray(0, 150) } };
};

/** A valid photo, padded to 2 MB. */
export const pickLargePhoto = async () => {
  const photo = await pickedPhoto();
  const bytes = Buffer.concat([photo.content.bytes], 2 * 1024 ** 2);
  return { ...photo, name: "large.jpg", sizeBytes: bytes.length, content: { bytes } };
};

export const listUnsentNames = (device) => device.unsent().map(({ name }) => name);

/** The rounds are three seconds apart on the device's clock. */
export const syncRepeatedly = async (device, roundCount) => {
  for (let round = 0; round < roundCount; round++) {
    await device.sync();
    device.advanceClock(3000);
  }
};

/** A reverse proxy for `server`. `proxy.onOversize(res)` answers bodies over 1 MB, unless null. */
export const useLimitingProxy = (server) => {
  const proxy = {};
  const http = createServer((req, res) => {
    if (proxy.onOversize && req.headers["content-length"] > 1024 ** 2) {
      return req.resume().on("end", () => proxy.onOversize(res));
    }
    const forward = (reply) => reply.pipe(res.writeHead(reply.statusCode, reply.headers));
    req.pipe(request(server.url + req.url, { method: req.method, headers: req.headers }, forward));
  });
  beforeAll(async () => {
    await once(http.listen(0, "127.0.0.1"), "listening");
    proxy.url = `http://127.0.0.1:${http.address().port}`;
  });
  afterAll(() => http.close().closeAllConnections());
  return proxy;
};
