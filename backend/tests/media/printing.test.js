import { html } from "@tendbook/domain/templates/html.js";
import { getPictureUrl } from "../../services/media/printing.js";
import { withPrintedPdf } from "../../services/media/printPdf.js";

/** Returns the `[path, maxSide]` of each picture that is prepared for `page`. */
const listPreparedPictures = async (page, appendedPdfs) => {
  const shrink = jest.fn(async () => Buffer.from("JPEG"));
  const media = { getPath: (name) => name };
  const dependencies = { media, pictures: { shrink }, printer: { print: async () => "PDF" } };
  await withPrintedPdf(dependencies, { html: page, appendedPdfs }, () => {});
  return shrink.mock.calls.map(([path, { maxSide }]) => [path, maxSide]);
};

const renderPicture = (storedAs, kind = "photo") =>
  html`<img src="${getPictureUrl({ storedAs }, kind)}" />`;

test.each([
  [1, ["file-0", 900]],
  [261, ["file-0", 640]],
  [561, ["file-0.thumb", 480]],
])("each of %i photos is printed from %j", async (length, expected) => {
  const page = Array.from({ length }, (_, index) => renderPicture(`file-${index}`));
  expect((await listPreparedPictures(page))[0]).toEqual(expected);
});

test("a photo that is shown twice is prepared once", async () => {
  expect(await listPreparedPictures([renderPicture("a"), renderPicture("a")])).toHaveLength(1);
});

test("a picture's markup in typed text loads nothing", async () => {
  expect(await listPreparedPictures(html`${String(renderPicture("a"))}`)).toEqual([]);
});

test("pictured receipts and appended PDFs share one size limit", async () => {
  const printing = listPreparedPictures(renderPicture("a", "receipt"), [
    { sizeBytes: 100 * 2 ** 20 },
  ]);
  await expect(printing).rejects.toMatchObject({ code: "attachments_too_large:100" });
});
