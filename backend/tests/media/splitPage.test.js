import { html } from "@tendbook/domain/templates/html.js";
import { printPage } from "@tendbook/domain/templates/page.js";
import { splitPage } from "../../services/media/splitPage.js";

const MAX_BYTES = 10e6;
const PICTURE = { url: "picture", sizeBytes: 1e6 };
const img = html`<img src="${PICTURE.url}" />`;

const buildPage = (body) => printPage({ language: "en", title: "Title", body });

/** Returns the body of each part, without white space between tags. */
const splitBody = async (body) =>
  (await splitPage(buildPage(body), [PICTURE], MAX_BYTES)).map((part) =>
    /<body>(.*)<\/body>/s.exec(part)[1].replace(/\s*(<[^>]*>)\s*/g, "$1"),
  );

test("a page within the limit is unchanged", async () => {
  const page = buildPage(html`<p>${img}</p>`);
  expect(await splitPage(page, [PICTURE], MAX_BYTES)).toEqual([page]);
});

test("every part has the page's doctype, language and head", async () => {
  const parts = await splitPage(buildPage([img, img]), [PICTURE], MAX_BYTES);
  const start = expect.stringMatching(/^<!doctype html>\s*<html lang="en".*<title>Title.*@page/s);
  expect(parts).toEqual([start, start]);
});

test("a table goes on under its heading", async () => {
  const head = "<thead><tr><th>Name</th></tr></thead>";
  const renderRow = (text) =>
    html`<tr>
      <td>${text}${img}</td>
    </tr>`;
  const table = html`<table>
    <thead>
      <tr>
        <th>Name</th>
      </tr>
    </thead>
    ${["A", "B"].map(renderRow)}
  </table>`;
  expect(await splitBody(table)).toEqual([
    `<table>${head}<tr><td>A${img}</td></tr></table>`,
    `<table>${head}<tr><td>B${img}</td></tr></table>`,
  ]);
});

test("a heading stays with what follows it", async () => {
  const [, secondPart] = await splitBody(
    html`${img}
      <h2>Photos</h2>
      ${img}`,
  );
  expect(secondPart).toBe(`<h2>Photos</h2>${img}`);
});

test("a block that must stay whole is not split", async () => {
  expect(await splitBody(html`<div class="card whole">${img}${img}${img}</div>`)).toHaveLength(1);
});

test("a repeated element is in every part", async () => {
  const parts = await splitBody(
    html`<p data-repeated>VOID</p>
      ${img}${img}`,
  );
  expect(parts).toEqual(Array(2).fill(`<p data-repeated>VOID</p>${img}`));
});

test("markup in typed text is not a place to split", async () => {
  expect(await splitBody(html`<p>${String(img).repeat(3)}</p>`)).toHaveLength(1);
});
