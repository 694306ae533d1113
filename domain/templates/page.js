import { LIGHT } from "./brand.js";
import { getPaperSize } from "./countries.js";
import { directionOf } from "./format.js";
import { html } from "./html.js";

const SHARED_STYLES = html`<style>
  @page {
    margin: 16mm 16mm 18mm;
    @bottom-left {
      content: "Tendbook";
      font:
        700 8pt "Noto Sans",
        sans-serif;
      color: ${LIGHT.link};
    }
    @bottom-center {
      font:
        8pt "Noto Sans",
        sans-serif;
      color: ${LIGHT.muted};
    }
    @bottom-right {
      content: counter(page) " / " counter(pages);
      direction: ltr;
      font:
        8pt "Noto Sans",
        sans-serif;
      color: ${LIGHT.muted};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
  }
  body {
    /* On Letter, the page's fractional width would clip a card's right border. */
    padding-right: 0.75pt;
    color: ${LIGHT.text};
    font:
      9.5pt/1.45 "Noto Sans",
      "Noto Sans Arabic",
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.25;
  }
  h2 {
    margin: 16pt 0 6pt;
    color: ${LIGHT.onTint};
    font-size: 12pt;
  }
  h3 {
    font-size: 10.5pt;
  }
  h2,
  h3 {
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 8pt;
    text-align: start;
    vertical-align: top;
  }
  thead th {
    background: ${LIGHT.tint};
    color: ${LIGHT.onTint};
    font-size: 8.5pt;
    white-space: nowrap;
  }
  td {
    border-bottom: 0.75pt solid ${LIGHT.edge};
  }
  tr,
  img,
  .whole {
    break-inside: avoid;
  }
  bdi {
    white-space: pre-line;
  }
  .muted {
    color: ${LIGHT.muted};
  }
  .figure {
    text-align: end;
    white-space: nowrap;
  }
  .card {
    padding: 9pt 12pt;
    border: 0.75pt solid ${LIGHT.edge};
    border-radius: 10pt;
  }
  .columns {
    display: flex;
    gap: 12pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .photos img {
    height: 40mm;
    max-width: 100%;
    margin: 4pt 0 0;
    margin-inline-end: 4pt;
    border-radius: 6pt;
    object-fit: contain;
  }
  .signature {
    display: block;
    height: 16mm;
    margin: 4pt 0;
    max-width: 100%;
    object-fit: contain;
  }
</style>`;

/** What a user typed, with its own line breaks and direction whatever the page's language. */
export const typed = (text) => text && html`<bdi>${text}</bdi>`;

/** Rows of photos, uncropped. `pictures` maps media keys to URLs. */
export const photoRows = (keys, pictures) =>
  html`<div class="photos">
    ${keys.map((key) => pictures[key] && html`<img src="${pictures[key]}" alt="" />`)}
  </div>`;

/**
 * A whole document in Tendbook's look, on the paper of `country` or else on A4. `styles` is a style
 * element of the document's own. `reference` stands at the foot of every page, in case they come apart.
 */
export const printPage = ({ language, country, title, reference, styles, body }) =>
  String(
    html`<!doctype html>
      <html lang="${language}" dir="${directionOf(language)}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          <style>
            @page {
              size: ${getPaperSize(country)};
              @bottom-center {
                content: "${reference}";
              }
            }
          </style>
          ${SHARED_STYLES} ${styles}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );

const NO_FOOTERS = html`<style>
  @page {
    @bottom-left {
      content: none;
    }
    @bottom-center {
      content: none;
    }
    @bottom-right {
      content: none;
    }
  }
</style>`;

export const omitFooters = (page) => page + NO_FOOTERS;

/** Returns a document of `pageCount` pages that hold nothing but the footers of `page`. */
export const renderFooters = (page, pageCount) =>
  page.slice(0, page.indexOf("<body>")) +
  `<p style="height: 1pt; break-after: page"></p>`.repeat(pageCount);
