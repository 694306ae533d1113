import { repairArabicOrder } from "./arabicOrder.js";

const MAX_PAGE_CHARACTERS = 100_000;
/** A wider gap, in line heights, separates two columns or cells. */
const MAX_WORD_GAP = 1.2;
const MAX_UNMAPPED_SHARE = 0.1;
const MAX_CODE_POINT = 0x10ffff;
/** PDFium's mark for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
const UNPRINTABLE = /[\p{Cc}\p{Co}\p{Cs}\p{Cn}]/gu;
const LIGATURES = /[\ufb00-\ufdff\ufe70-\ufefc]+/g;

/** Returns a function from bounds in PDF space to a box on the displayed `page`. */
const createBoxMapper = ({ api, handle, readFloats, width, height }) => {
  const [left, top] = readFloats((pointer) => api.FPDF_GetPageBoundingBox(handle, pointer));
  const quarterTurns = api.FPDFPage_GetRotation(handle);
  return (bounds) => {
    const across = (bounds.left + bounds.right) / 2 - left;
    const down = top - (bounds.top + bounds.bottom) / 2;
    const [x, y] = [
      [across, down],
      [width - down, across],
      [width - across, height - down],
      [down, height - across],
    ][quarterTurns];
    const size = [bounds.right - bounds.left, bounds.top - bounds.bottom];
    if (quarterTurns % 2) size.reverse();
    return { x, y, width: size[0], height: size[1], angle: 0 };
  };
};

const readCharacter = ({ api, readFloats }, textPage, index) => {
  const codePoint = api.FPDFText_GetUnicode(textPage, index) >>> 0;
  const text =
    codePoint === LINE_END_HYPHEN ? "-" : String.fromCodePoint(Math.min(codePoint, MAX_CODE_POINT));
  const [left, top, right, bottom] = readFloats((pointer) =>
    api.FPDFText_GetLooseCharBox(textPage, index, pointer),
  );
  return {
    text,
    bounds: { left, top, right, bottom },
    endsLine: text === "\n" || codePoint === LINE_END_HYPHEN,
    isUnmapped: api.FPDFText_HasUnicodeMapError(textPage, index) === 1,
  };
};

const isNearby = (a, b) => {
  const gap = Math.max(b.left - a.right, a.left - b.right, b.bottom - a.top, a.bottom - b.top);
  return gap <= MAX_WORD_GAP * Math.max(b.top - b.bottom, b.right - b.left);
};

const mergeBounds = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

const groupIntoRuns = (characters) => {
  const runs = [];
  let run = null;
  for (const { text, bounds, endsLine } of characters) {
    if (!text.trim()) {
      if (run) run.text += " ";
    } else if (run && isNearby(run.bounds, bounds)) {
      run.text += text;
      run.bounds = mergeBounds(run.bounds, bounds);
    } else {
      run = { text, bounds };
      runs.push(run);
    }
    if (endsLine) run = null;
  }
  return runs;
};

const cleanText = (text) =>
  text
    .replace(LIGATURES, (ligatures) => ligatures.normalize("NFKC"))
    .replace(UNPRINTABLE, " ")
    .replace(/ +/g, " ")
    .trim();

const readCharacters = (page) => {
  const textPage = page.api.FPDFText_LoadPage(page.handle);
  const length = page.api.FPDFText_CountChars(textPage);
  if (length < 0 || length > MAX_PAGE_CHARACTERS) {
    throw new Error(`The page's character count ${length} is out of range.`);
  }
  const characters = Array.from({ length }, (_, index) => readCharacter(page, textPage, index));
  page.api.FPDFText_ClosePage(textPage);
  return characters;
};

/**
 * Returns the lines of the text layer of `page` in reading order.
 * Fonts that do not map their glyphs to Unicode give no lines.
 */
export const readTextLayer = (page) => {
  const characters = readCharacters(page);
  const unmappedCount = characters.filter(({ isUnmapped }) => isUnmapped).length;
  if (unmappedCount > MAX_UNMAPPED_SHARE * characters.length) return [];
  const toBox = createBoxMapper(page);
  return groupIntoRuns(repairArabicOrder(characters))
    .map(({ text, bounds }) => ({ text: cleanText(text), confidence: 1, box: toBox(bounds) }))
    .filter(({ text }) => text);
};
