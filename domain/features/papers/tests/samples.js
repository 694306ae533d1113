// Invented receipts and invoices. Each starts with "=== name | seller | date | total".
import { readFileSync } from "node:fs";

const CHARACTER_WIDTH = 6;
const ROW_HEIGHT = 20;

const toLines = (row, index) =>
  [...row.replace(/^!/, "").matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index: column }) => ({
    text,
    confidence: 1,
    box: {
      x: (column + text.length / 2) * CHARACTER_WIDTH,
      y: index * ROW_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: row.startsWith("!") ? 16 : 10,
    },
  }));

/** Lays `text` out as one page. Two spaces end a cell, and a row that starts with "!" is larger. */
export const toPages = (text) => [{ lines: text.split("\n").flatMap(toLines) }];

const parseSample = (section) => {
  const [heading, ...rows] = section.split("\n");
  const [name, seller, date, total] = heading.split(" | ");
  return [name, { seller, date, total, pages: toPages(rows.join("\n")) }];
};

export const SAMPLES = Object.fromEntries(
  ["shops.txt", "contractors.txt"]
    .flatMap((name) =>
      readFileSync(new URL(name, import.meta.url), "utf8")
        .split("=== ")
        .slice(1),
    )
    .map(parseSample),
);
