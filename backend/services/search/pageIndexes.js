import { buildPageIndex } from "@tendbook/domain/features/search/pageIndex.js";
import { LRUCache } from "lru-cache";
import { readSnapshot } from "../../database/reader.js";
import { yieldIfDue } from "../../utils/timeSlices.js";
import { loadFileTexts } from "../media/fileTexts.js";

const FILES_PER_QUERY = 20;
const MAX_CACHE_BYTES = 100_000_000;

const estimateBytes = ({ keys, pages }) => 1000 + 40 * keys.length + 7 * pages.length;

/** By media key. A file's text never changes once it is extracted. */
const indexCache = new LRUCache({ maxSize: MAX_CACHE_BYTES, sizeCalculation: estimateBytes });

/** Yields the text of each of `mediaKeys`, so that only a few are in memory. It checks no access. */
export async function* streamFileTexts({ store }, mediaKeys) {
  for (let start = 0; start < mediaKeys.length; start += FILES_PER_QUERY) {
    const batch = mediaKeys.slice(start, start + FILES_PER_QUERY);
    yield* await readSnapshot(store, (db) => loadFileTexts(db, batch));
  }
}

/** Yields `{ mediaKey, index }` for each of `mediaKeys` whose text is extracted. */
export async function* streamPageIndexes(parts, mediaKeys) {
  const uncachedKeys = [];
  for (const mediaKey of mediaKeys) {
    const index = indexCache.get(mediaKey);
    if (index) yield { mediaKey, index };
    else uncachedKeys.push(mediaKey);
  }
  for await (const { mediaKey, textStatus, pages } of streamFileTexts(parts, uncachedKeys)) {
    if (textStatus === "pending") continue;
    const index = await buildPageIndex(pages, yieldIfDue);
    indexCache.set(mediaKey, index);
    yield { mediaKey, index };
  }
}
