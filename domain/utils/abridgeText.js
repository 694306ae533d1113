const MAX_LETTERS = 80;

/** Returns the start of a long text, on one line. */
export const abridgeText = (text) => {
  const letters = [...text.replace(/\s+/g, " ")];
  return letters.slice(0, MAX_LETTERS).join("") + (letters.length > MAX_LETTERS ? "…" : "");
};
