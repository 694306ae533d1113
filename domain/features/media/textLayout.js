// A line is `{ text, box }`. Its box has a centre `x` and `y`, which grows downwards, and a size.

/** The pages of a file whose text is extracted. */
export const MAX_TEXT_PAGES = 500;

const isInSameRow = (a, b) => Math.abs(a.y - b.y) < Math.min(a.height, b.height) / 2;

/** Returns the rows of `lines` from top to bottom, each with its lines from left to right. */
export const groupIntoRows = (lines) => {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.box.y - b.box.y)) {
    const row = rows.at(-1);
    if (row && isInSameRow(row[0].box, line.box)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.box.x - b.box.x));
};

const isDirectlyBelow = (upper, lower) => {
  const lineHeight = Math.min(upper.height, lower.height);
  const indent = lower.x - lower.width / 2 - (upper.x - upper.width / 2);
  const lineSpacing = lower.y - upper.y;
  return (
    !isInSameRow(upper, lower) &&
    lineSpacing < 1.5 * lineHeight &&
    Math.abs(indent) < 2 * lineHeight
  );
};

/** Sorts `lines` by row, but keeps the lines of a paragraph or a table cell together. */
export const sortInReadingOrder = (lines) => {
  const paragraphs = [];
  for (const line of groupIntoRows(lines).flat()) {
    const paragraph = paragraphs.find((others) => isDirectlyBelow(others.at(-1).box, line.box));
    if (paragraph) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs.flat();
};

/** Returns the text of a page's `lines`, with a word that is hyphenated across two of them whole. */
export const joinLines = (lines) =>
  lines
    .map(({ text }) => text)
    .join("\n")
    .replace(/(\p{Ll})[-\u00ad]\n(\p{Ll}\S*)\s?/gu, "$1$2\n")
    .trimEnd();
