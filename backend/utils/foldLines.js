/** RFC 5545 allows 75, and a continuation line starts with a space. */
const MAX_LINE_BYTES = 74;

const foldLine = (line) => {
  const segments = [""];
  let byteCount = 0;
  for (const character of line) {
    const size = Buffer.byteLength(character);
    if (byteCount + size > MAX_LINE_BYTES) {
      segments.push("");
      byteCount = 0;
    }
    segments[segments.length - 1] += character;
    byteCount += size;
  }
  return segments.join("\r\n ");
};

/** Folds iCalendar text. ical-generator's own version creates a `TextEncoder` for each character. */
export const foldLines = (text) =>
  text
    .split("\r\n")
    .map((line) => (Buffer.byteLength(line) > MAX_LINE_BYTES ? foldLine(line) : line))
    .join("\r\n");
