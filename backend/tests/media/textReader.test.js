import { PDF } from "@tendbook/domain/features/media/files.js";
import { groupIntoRows, joinLines } from "@tendbook/domain/features/media/textLayout.js";
import { buildPdf, buildTextPdf, renderTextPhoto } from "../../../test/support/textFiles.js";
import { createTextReader } from "../../adapters/text/textReader.js";

const SENTENCES = ["The dishwasher does not drain", "Clean the filter and try again"];

const reader = createTextReader();
afterAll(() => reader.close());

const listTexts = ({ pages }) => pages.map(({ lines }) => joinLines(lines));

const listRows = ({ pages: [{ lines }] }) =>
  groupIntoRows(lines).map((row) => row.map(({ text }) => text));

test("a text layer gives one line for each cell of a table", async () => {
  const pdf = await buildPdf([
    (page) => page.text("12.50", 400, 200).text("Amount due", 72, 200).text("Invoice", 72, 100),
  ]);
  expect(listRows(await reader.readPages(pdf, PDF))).toEqual([
    ["Invoice"],
    ["Amount due", "12.50"],
  ]);
});

test("a word that is hyphenated across two lines is whole", async () => {
  const pdf = await buildTextPdf(["Unplug the dish-\nwasher first."]);
  expect(listTexts(await reader.readPages(pdf, PDF))).toEqual(["Unplug the dishwasher\nfirst."]);
});

test("a PDF with more than maxPages reports the page limit", async () => {
  const pdf = await buildTextPdf(["One", "Two", "Three"]);
  const text = await reader.readPages(pdf, PDF, { maxPages: 2 });
  expect(text).toMatchObject({ pageCount: 3, problem: "page_limit" });
  expect(listTexts(text)).toEqual(["One", "Two"]);
});

test("the pages after a scanned one are read too", async () => {
  const scan = await renderTextPhoto(SENTENCES);
  const pdf = await buildPdf([(page) => page.image(scan, 0, 0), (page) => page.text("Two")]);
  expect(listTexts(await reader.readPages(pdf, PDF))).toEqual([SENTENCES.join("\n"), "Two"]);
});

test("a PDF that only restricts editing is read", async () => {
  const pdf = await buildTextPdf(["One"], { ownerPassword: "secret" });
  expect(listTexts(await reader.readPages(pdf, PDF))).toEqual(["One"]);
});

test.each([4, 90, 180])("a photo turned by %i degrees is read upright", async (degrees) => {
  const photo = await renderTextPhoto(SENTENCES, { degrees });
  expect(listTexts(await reader.readPages(photo, "image/jpeg"))).toEqual([SENTENCES.join("\n")]);
});

test("a scanned page is recognised although it has a footer in its text layer", async () => {
  const scan = await renderTextPhoto(SENTENCES);
  const pdf = await buildPdf([
    (page) => page.image(scan, 0, 0, { width: 612 }).text("Page 7", 72, 700),
  ]);
  expect(listTexts(await reader.readPages(pdf, PDF))).toEqual([
    [...SENTENCES, "Page 7"].join("\n"),
  ]);
});
