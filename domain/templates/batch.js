// Several documents as one page, which is printed once and then split into a PDF for each.
// CSS counts the pages of a whole print only. So a batch starts with a page for each possible page
// number, "1 / 1", "1 / 2", "2 / 2" and so on, and those are drawn over the documents' pages.
import { html } from "./html.js";
import { printPage } from "./page.js";

const MAX_DOCUMENT_PAGES = 4;

const countTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

/** What each of a batch's first pages shows. */
export const PAGE_NUMBERS = countTo(MAX_DOCUMENT_PAGES).flatMap((pageCount) =>
  countTo(pageCount).map((number) => ({ number, pageCount })),
);

const renderFooterRule = (pageName, { left, center, right }) => {
  const renderBox = (side, text) => html`@bottom-${side} { content: "${text}"; }`;
  return html`@page ${pageName} { ${left !== undefined && renderBox("left", left)}
  ${renderBox("center", center)} ${renderBox("right", right)} }`;
};

const renderNumberPage = (_, index) =>
  html`<div aria-hidden="true" style="page: number-${index}; height: 1pt"></div>`;

const renderNumberRule = ({ number, pageCount }, index) =>
  renderFooterRule(`number-${index}`, { left: "", right: `${number} / ${pageCount}` });

const renderDocument = ({ body }, index) =>
  html`<article style="page: document-${index}">${body}</article>`;

const renderDocumentRule = ({ reference }, index) =>
  renderFooterRule(`document-${index}`, { center: reference });

/** `documents` are inputs of `printPage` with the same `language`, `country` and `styles`. */
export const renderBatch = (documents) => {
  const [{ language, country, styles }] = documents;
  const rules = [PAGE_NUMBERS.map(renderNumberRule), documents.map(renderDocumentRule)];
  return printPage({
    language,
    country,
    styles: [
      styles,
      html`<style>
        ${rules}
      </style>`,
    ],
    body: [PAGE_NUMBERS.map(renderNumberPage), documents.map(renderDocument)],
  });
};
