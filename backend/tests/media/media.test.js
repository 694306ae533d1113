import { readFile } from "node:fs/promises";
import { crc32 } from "node:zlib";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import sharp from "sharp";
import { blankPicture, makePdf, makePhoto } from "../../../test/support/files.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";

const pdfOfSize = (bytes) => Buffer.concat([makePdf("Manual")], bytes);

/** A tiny PNG whose header claims 50,000 × 50,000 pixels. */
const pixelBomb = async () => {
  const png = await blankPicture().png().toBuffer();
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
};

describe.each(STORES)("media on %s", (store) => {
  const server = useServer(store);
  let owner, item, addCoOwner;
  beforeEach(async () => void ({ owner, item, addCoOwner } = await newHousehold(server)));

  const metadataAt = async (path) => sharp(await owner.read(path)).metadata();

  test("a sideways photo with a location is stored upright and without it", async () => {
    const photo = blankPicture(1800, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 31/1 0/1" } });
    const key = await owner.upload(await photo.jpeg().toBuffer());
    const stored = await metadataAt(`/media/${key}`);
    expect([stored.width, stored.height, stored.exif]).toEqual([1200, 1800, undefined]);
    expect(await metadataAt(`/media/${key}/thumbnail`)).toMatchObject({ width: 320, height: 480 });
  });

  test("consecutive uploads spread over the media folder's shards", async () => {
    const id = [];
    for (let index = 0; index < 5; index++) id.push(await owner.upload(makePdf("Manual")));
    const files = await server.rows("media", { id });
    expect(new Set(files.map(({ storedAs }) => storedAs.slice(0, 2))).size).toBeGreaterThan(1);
  });

  test("a HEIC becomes a JPEG that any browser shows", async () => {
    const heic = await readFile(new URL("../../../test/fixtures/portrait.heic", import.meta.url));
    const { body } = await owner.sendFile("/media", heic, "IMG_1.HEIC");
    expect(body).toMatchObject({ name: "IMG_1.jpg", mime: "image/jpeg" });
    expect(await metadataAt(`/media/${body.mediaKey}`)).toMatchObject({
      format: "jpeg",
      width: 96,
      height: 128,
    });
  });

  test.each(["中文.pdf", "Гарантия.pdf"])(
    "%s downloads with the same bytes and name",
    async (name) => {
      const bytes = makePdf("Warranty");
      const reply = await owner.get(`/media/${await owner.upload(bytes, name)}`);
      expect(reply.body.equals(bytes)).toBe(true);
      expect(reply.headers["content-disposition"]).toContain(encodeURIComponent(name));
    },
  );

  test.each([
    ["HTML", () => Buffer.from("<!doctype html><script></script>"), "file_type"],
    ["SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), "file_type"],
    ["nothing", () => Buffer.alloc(0), "file_empty"],
    ["25 MB and a byte", () => pdfOfSize(MAX_FILE_BYTES + 1), "file_too_large:25"],
    ["a pixel bomb", pixelBomb, "image_too_large:120"],
    ["half a JPEG", async () => (await makePhoto(800, 800)).subarray(0, 900), "image_damaged"],
  ])("%s named manual.pdf is refused by its cause", async (_, make, code) => {
    const { status, body } = await owner.sendFile("/media", await make(), "manual.pdf");
    expect([status, body.code]).toEqual([400, code]);
  });

  test("exactly 25 MB is taken", async () =>
    expect((await owner.sendFile("/media", pdfOfSize(MAX_FILE_BYTES))).status).toBe(201));

  test("an upload repeated under its id is stored once, and nobody else can take the id", async () => {
    const [id, bytes] = [newId(), makePdf("Manual")];
    const send = (account) => account.sendFile("/media", bytes).field("id", id);
    await Promise.all([send(owner), send(owner)]);
    expect(await server.rows("storageUse", { id: owner.user.id })).toMatchObject([
      { bytes: bytes.length },
    ]);
    expect((await send(await server.signIn())).status).toBe(409);
  });

  test("an account past its storage limit is refused", async () => {
    await server.parts.store.write([], (tx) =>
      tx.put("storageUse", [{ id: owner.user.id, bytes: 10 * 1024 ** 3 }]),
    );
    expect((await owner.sendFile("/media", makePdf("Manual"))).body.code).toBe("storage_full:10");
  });

  test("a renamed document downloads under its new name", async () => {
    const { owner, item } = await newHousehold(server);
    const mediaKey = await owner.upload(makePdf("Warranty"), "Warranty $450.pdf");
    await owner.create("/documents", { itemId: item.id, type: "manual", mediaKey, name: "Cover" });
    const reply = await owner.get(`/media/${mediaKey}`);
    expect(reply.headers["content-disposition"]).toContain("Cover.pdf");
  });

  test("a file follows its record, not its uploader", async () => {
    const partner = await addCoOwner();
    const mediaKey = await partner.upload(await makePhoto());
    const statuses = async () => [
      (await owner.get(`/media/${mediaKey}`)).status,
      (await partner.get(`/media/${mediaKey}`)).status,
    ];
    expect(await statuses()).toEqual([404, 200]);
    await partner.create("/documents", { itemId: item.id, type: "photo", mediaKey });
    await owner.delete(`/memberships/${partner.membership.id}`);
    expect(await statuses()).toEqual([200, 404]);
  });
});
