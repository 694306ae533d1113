import {
  findBestPassage,
  findMatchRanges,
  splitAtRanges,
} from "@tendbook/domain/features/search/matches.js";

/** What PDF.js's `TextLayer` needs of a stylesheet. Its own is 100 KB, and loads pictures. */
export const PAGE_STYLES = `
  .pdf-page { position: absolute; background: white; overflow: hidden; }
  .pdf-page canvas { width: 100%; height: 100%; }
  .pdf-text { position: absolute; inset: 0; line-height: 1; text-align: initial; transform-origin: 0 0;
    -webkit-text-size-adjust: none; text-size-adjust: none; forced-color-adjust: none;
    mix-blend-mode: multiply; }
  .pdf-text[data-main-rotation="90"] { transform: rotate(90deg) translateY(-100%); }
  .pdf-text[data-main-rotation="180"] { transform: rotate(180deg) translate(-100%, -100%); }
  .pdf-text[data-main-rotation="270"] { transform: rotate(270deg) translateX(-100%); }
  .pdf-text span, .pdf-text br { position: absolute; color: transparent; white-space: pre;
    transform-origin: 0 0; }
  .pdf-text ::selection { background: rgb(0 0 255 / 25%); }
  .pdf-text mark { color: transparent; background: rgb(255 196 0 / 40%);
    box-shadow: 0 0 0 2px rgb(255 196 0 / 40%); border-radius: 2px; scroll-margin: 12px 40px 160px; }
`;

/** Some PDFs draw an Arabic word letter by letter from its end. */
const precedes = (item, previous) =>
  item.dir === "rtl" &&
  previous?.dir === "rtl" &&
  !previous.hasEOL &&
  item.transform[4] > previous.transform[4];

/** Returns the `{ str, index }` of a page's text `items` and its line breaks, in reading order. */
const listPieces = (items) => {
  const words = [];
  for (const [index, item] of items.entries()) {
    if (!precedes(item, items[index - 1])) words.push([]);
    words.at(-1).unshift({ str: item.str, index });
    if (item.hasEOL) words.push([{ str: "\n" }]);
  }
  return words.flat();
};

/** Returns the text of a page, from the `items` of its `getTextContent`. */
export const joinTextItems = (items) =>
  listPieces(items)
    .map(({ str }) => str)
    .join("");

const createNode = ({ text, isMatch }) =>
  isMatch ? Object.assign(document.createElement("mark"), { textContent: text }) : text;

/** Marks a parsed `query` in the `spans` of a page's text `items`. Returns the best mark, or null. */
export const markMatches = ({ items, spans }, query) => {
  const text = joinTextItems(items);
  const ranges = findMatchRanges(text, query);
  const bestOffset = findBestPassage(text, query);
  let bestMark = null;
  let offset = 0;
  for (const { str, index } of listPieces(items)) {
    const itemRanges = ranges
      .filter(({ start, end }) => end > offset && start < offset + str.length)
      .map(({ start, end }) => ({ start: Math.max(start - offset, 0), end: end - offset }));
    spans[index]?.replaceChildren(...splitAtRanges(str, itemRanges).map(createNode));
    if (itemRanges.length && offset <= bestOffset) bestMark = spans[index]?.querySelector("mark");
    offset += str.length;
  }
  return bestMark;
};
