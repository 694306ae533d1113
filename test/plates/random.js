import { createHash } from "node:crypto";

const DIGITS = [..."0123456789"];
const LETTERS = [..."ABCDEFGHJKLMNPRSTVWXYZ"];

/** Choices that are the same for the same seed. */
export const createRandom = (seed) => {
  let draws = 0;
  const next = () =>
    createHash("sha1").update(`${seed}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const pick = (items) => items[Math.floor(next() * items.length)];
  return {
    pick,
    between: (low, high) => low + next() * (high - low),
    /** Puts a digit for each # and a letter for each @. */
    fill: (pattern) => pattern.replace(/[#@]/g, (mark) => pick(mark === "#" ? DIGITS : LETTERS)),
  };
};
