import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import supertest from "supertest";
import { toAccount } from "../support/account.js";
import { openDevice } from "../support/device.js";
import { openEventStream } from "../support/eventStream.js";
import { download, exportOf, restoreTo, sha256 } from "../support/exports.js";
import { pickedPhoto } from "../support/files.js";
import { newHousehold } from "../support/household.js";
import { useServer } from "../support/server.js";
import { startNginx } from "./support/nginx.js";
import { useTemporaryDirectory } from "./support/programs.js";

const DOCUMENTED_CONFIG = fileURLToPath(new URL("../../deploy/nginx.conf", import.meta.url));
const MEGABYTE = 1024 ** 2;

const server = useServer("postgres", { trustProxy: 1 });
const resolvePath = useTemporaryDirectory();

/** One nginx for a `describe`. Its `signIn` gives an account that calls the server through it. */
const useNginx = (name, serverConfig) => {
  const proxy = { signIn: async () => toAccount(proxy.url, await server.signIn()) };
  beforeAll(async () => {
    const upstreamPort = new URL(server.url).port;
    Object.assign(proxy, await startNginx(resolvePath(name), { upstreamPort, serverConfig }));
  });
  afterAll(() => proxy.stop?.());
  return proxy;
};

/** A valid JPEG, padded to `sizeBytes` with bytes that do not compress. */
const pickPhotoOfSize = async (sizeBytes) => {
  const photo = await pickedPhoto();
  const bytes = Buffer.concat([photo.content.bytes, randomBytes(sizeBytes)], sizeBytes);
  return { ...photo, sizeBytes, content: { bytes } };
};

const openHousehold = async (proxy) => {
  const household = await newHousehold(proxy);
  const device = await openDevice(proxy, household.owner);
  await device.sync();
  return { ...household, device };
};

const attachPhoto = ({ device, item }, photo) =>
  device.run(
    "addDocument",
    { itemId: item.id, type: "photo", mediaKey: photo.key },
    { files: [photo] },
  );

describe("nginx with the documented settings", () => {
  const proxy = useNginx("documented", `include "${DOCUMENTED_CONFIG}";`);

  test("a device syncs a file of the largest size", async () => {
    const household = await openHousehold(proxy);
    const photo = await pickPhotoOfSize(MAX_FILE_BYTES);
    await attachPhoto(household, photo);
    await household.device.sync();

    expect(household.device.unsent()).toEqual([]);
    const stored = await download(household.owner, `/media/${photo.key}`);
    expect(sha256(stored)).toBe(sha256(photo.content.bytes));
  });

  test("a larger file gets Tendbook's own refusal", async () => {
    const { content } = await pickPhotoOfSize(MAX_FILE_BYTES + MEGABYTE);
    const { body } = await (await proxy.signIn()).sendFile("/media", content.bytes);
    expect(body.code).toBe("file_too_large:25");
  });

  test("an export of more than 1 MB downloads and restores", async () => {
    const household = await openHousehold(proxy);
    await attachPhoto(household, await pickPhotoOfSize(2 * MEGABYTE));
    await household.device.sync();

    const other = await proxy.signIn();
    await restoreTo(other, (await exportOf(household.owner)).bytes).expect(200);
    expect(await other.list("/documents")).toMatchObject([{ sizeBytes: 2 * MEGABYTE }]);
  });

  test("a client's own X-Forwarded-For does not reset its sign-in limit", async () => {
    const readRemaining = async (claimedAddress) => {
      const request = supertest(proxy.url).post("/auth/code");
      const { headers } = await request.set("X-Forwarded-For", claimedAddress).send({});
      return Number(headers["ratelimit-remaining"]);
    };
    const remaining = await readRemaining("192.0.2.1");
    expect(await readRemaining("192.0.2.2")).toBe(remaining - 1);
  });

  test("a share link opens, and its token is not logged", async () => {
    const { owner, item } = await newHousehold(proxy);
    const { pathname } = new URL((await owner.create("/share-links", { itemIds: [item.id] })).url);
    await supertest(proxy.url).get(pathname).expect(200);
    // nginx logs a request after replying, and so before it answers the next one.
    await owner.list("/items");
    expect(await readFile(resolvePath("documented/access.log"), "utf8")).not.toContain(pathname);
  });
});

describe("nginx with its defaults", () => {
  const proxy = useNginx("defaults", "location / { proxy_pass http://tendbook; }");

  test("the event stream is not buffered", async () => {
    const { owner, item } = await newHousehold(proxy);
    const stream = await openEventStream(owner);
    await owner.update(`/items/${item.id}`, { room: "Attic" });
    expect([stream.firstEvent, await stream.readEvent()]).toEqual(["change", "change"]);
    stream.close();
  });

  test("a photo of more than 1 MB is parked with its cause, and a later edit goes", async () => {
    const household = await openHousehold(proxy);
    const { owner, device, item } = household;
    await attachPhoto(household, await pickPhotoOfSize(4 * MEGABYTE));
    await device.run("editItem", { id: item.id, room: "Attic" });
    await device.sync();

    expect(device.unsent()).toMatchObject([{ name: "addDocument", failure: "proxy_limit" }]);
    expect(await owner.read(`/items/${item.id}`)).toMatchObject({ room: "Attic" });
  });

  test("offline edits that add up to more than 1 MB all go", async () => {
    const { owner, device, home } = await openHousehold(proxy);
    device.link.online = false;
    for (let count = 0; count < 120; count += 1) {
      await device.run("addItem", { propertyId: home.id, name: "Fan", notes: "x".repeat(10_000) });
    }
    device.link.online = true;
    await device.sync();

    expect(device.unsent()).toHaveLength(0);
    expect(await owner.list("/items")).toHaveLength(121);
  });
});
