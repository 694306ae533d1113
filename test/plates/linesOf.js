const LETTER = 12;
const ROW = 26;

/** The lines that would be recognised on a plate typed as `rows`. Three spaces part two lines. */
export const linesOf = (rows) =>
  rows.flatMap((row, i) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => ({
      text,
      box: {
        x: (index + text.length / 2) * LETTER,
        y: i * ROW,
        width: text.length * LETTER,
        height: ROW - 2,
        angle: 0,
      },
    })),
  );
