import { buildSnippet, findMatchRanges } from "../matches.js";
import { buildPageIndex, parsePageIndex, serializePageIndex } from "../pageIndex.js";
import { findPages } from "../pageSearch.js";
import { parseQuery } from "../query.js";
import { listTroubleshootingHits, searchDocuments } from "../results.js";

const CHAPTERS = [
  "Safety",
  "Installation",
  "Drain hose",
  "Loading",
  "Programmes",
  "Care",
  "Troubleshooting",
  "Water does not drain",
];

const PAGES = {
  contents: CHAPTERS.map((title, index) => `${title} ....... ${2 + 3 * index}`).join("\n"),
  installation: "Drain hose\nConnect the drain hose to the drain. Replace 24 V parts with care.",
  care: "Clean the self-cleaning fil-\nter monthly, or the icemaker gives off an odour. See E240.",
  troubleshooting:
    "Problem\nCause\nSolution\nE:24 is lit. The appliance does not drain.\nKinked hose.",
  arabic: "الغسالة لا تصرّف الماء. نظّف الفلتر.",
  chinese: "清洁过滤器",
};

const rankPages = async (text) => {
  const index = await buildPageIndex(Object.values(PAGES));
  const hits = searchDocuments([{ index, contextKeys: [] }], parseQuery(text));
  return hits.map(({ page }) => Object.keys(PAGES)[page - 1]);
};

test.each([
  ["E24", ["troubleshooting"]],
  ["e 24", ["troubleshooting"]],
  ["what does error E-24 mean?", ["troubleshooting"]],
  ["not draining", ["troubleshooting", "installation", "contents"]],
  ["won't drain", ["troubleshooting", "installation", "contents"]],
  ["drain hose", ["installation", "troubleshooting", "contents"]],
  ["filters", ["care"]],
  ["smells", ["care"]],
  ["ice maker", ["care"]],
  ["kink", ["troubleshooting"]],
  ["applia", ["troubleshooting"]],
  ["تصريف الماء", ["arabic"]],
  ["فلتر", ["arabic"]],
  ["过滤", ["chinese"]],
  ["compressor", []],
  ["(.*", []],
])("%p finds the pages %j", async (text, pages) => expect(await rankPages(text)).toEqual(pages));

test("a word that names a document's item raises its pages", async () => {
  const index = await buildPageIndex([PAGES.troubleshooting]);
  const query = parseQuery("dryer not draining");
  const getScore = (contextKeys) => searchDocuments([{ index, contextKeys }], query)[0].score;
  expect(getScore(["dryer"])).toBeGreaterThan(getScore(["oven"]));
});

test("a table of contents is not a troubleshooting page", async () => {
  const index = await buildPageIndex(Object.values(PAGES));
  expect(listTroubleshootingHits({ index }).map(({ page }) => page)).toEqual([4]);
});

test("find lists the pages that have every word, in page order", async () => {
  const index = await buildPageIndex(Object.values(PAGES));
  expect(findPages(index, parseQuery("hose care"))).toEqual([1, 2]);
});

test("a stored index is read back whole, unless it is of another version", async () => {
  const index = await buildPageIndex(Object.values(PAGES));
  expect(parsePageIndex(serializePageIndex(index))).toEqual(index);
  expect(parsePageIndex(serializePageIndex({ ...index, version: 0 }))).toBeNull();
});

test("indexing a long document pauses every few pages", async () => {
  let pauseCount = 0;
  await buildPageIndex(new Array(40).fill("word ".repeat(400)), () => pauseCount++);
  expect(pauseCount).toBe(10);
});

test.each([
  ["E24", "Code E:24 is lit", ["E:24"]],
  ["not draining", "It does not drain.", ["not drain"]],
  ["16x25", 'Filter 16" x 25" x 1"', ['16" x 25" x 1']],
  ["washer", "Dishwasher", ["washer"]],
  ["RG24OT6", "RG240T6-1NAWW", ["RG240T6"]],
  ["فلتر", "نظّف الفلتر", ["الفلتر"]],
])("%p marks in %p the words %j", (typed, text, expected) => {
  const ranges = findMatchRanges(text, parseQuery(typed), { matchesParts: true });
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test("a snippet is the passage with the most words of the query", () => {
  const filler = "Keep this manual. ".repeat(20);
  const text = `The pump is quiet. ${filler}\nThe drain pump is blocked.\n${filler}`;
  expect(buildSnippet(text, parseQuery("pump blocked"))).toMatch(
    /^The drain pump is blocked\. Keep.*…$/,
  );
});
