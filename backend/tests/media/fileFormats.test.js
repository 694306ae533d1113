import sharp from "sharp";
import { readPdf } from "../../../test/pdfText.js";
import { blankPicture, makePdf } from "../../../test/support/files.js";
import { useServer } from "../../../test/support/server.js";

const FAX = { compression: "ccittfax4", bitdepth: 1 };

const makeScan = async (pageCount) => {
  const page = await blankPicture(40, 60).png().toBuffer();
  return sharp(Array(pageCount).fill(page), { join: { animated: true } });
};

const server = useServer("postgres");
let owner;
beforeEach(async () => {
  owner = await server.signIn();
});

const uploadAndDownload = async (bytes, name) => {
  const { body } = await owner.sendFile("/media", bytes, name).expect(201);
  return { ...body, bytes: await owner.read(`/media/${body.mediaKey}`) };
};

test.each([
  ["a line break", "\r\n"],
  ["a byte order mark and a line break", "\uFEFF\n"],
  ["a website's warning", "<b>Notice</b>: Undefined index\n"],
])("a PDF with %s before its header keeps its bytes", async (_, prefix) => {
  const bytes = Buffer.concat([Buffer.from(prefix), makePdf("Receipt")]);
  const file = await uploadAndDownload(bytes, "receipt.pdf");
  expect([file.mime, file.bytes.equals(bytes)]).toEqual(["application/pdf", true]);
});

test("a ZIP that holds an uncompressed PDF is refused", async () => {
  const bytes = Buffer.concat([Buffer.from("PK\x03\x04"), Buffer.alloc(40), makePdf("Receipt")]);
  expect((await owner.sendFile("/media", bytes, "receipt.pdf")).body.code).toBe("file_type");
});

test.each(["avif", "tiff"])("a single %s image becomes a JPEG", async (format) => {
  const bytes = await blankPicture(300, 200).toFormat(format).toBuffer();
  const file = await uploadAndDownload(bytes, `plate.${format}`);
  expect(file.name).toBe("plate.jpg");
  expect(await sharp(file.bytes).metadata()).toMatchObject({ format: "jpeg", width: 300 });
});

test.each([
  ["colour", (scan) => scan.tiff()],
  ["fax", (scan) => scan.toColourspace("b-w").tiff(FAX)],
])("a %s TIFF of three pages becomes a PDF of three pages", async (_, encode) => {
  const file = await uploadAndDownload(await encode(await makeScan(3)).toBuffer(), "scan.tif");
  expect([file.name, (await readPdf(file.bytes)).pages]).toEqual(["scan.pdf", 3]);
});

test("a TIFF of more than 100 pages is refused", async () => {
  const bytes = await (await makeScan(101)).tiff().toBuffer();
  expect((await owner.sendFile("/media", bytes, "scan.tif")).body.code).toBe("too_many_pages:100");
});
