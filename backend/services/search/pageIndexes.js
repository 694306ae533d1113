import { buildPageIndex } from "@tendbook/domain/features/search/pageIndex.js";
import { splitIntoBatches } from "@tendbook/domain/utils/lists.js";
import { LRUCache } from "lru-cache";
import { readSnapshot } from "../../database/reader.js";
import { yieldIfDue } from "../../utils/timeSlices.js";
import { loadFileTexts } from "../media/fileTexts.js";

const FILES_PER_QUERY = 20;
const MAX_CACHE_BYTES = 100_000_000;

const estimateBytes = ({ keys, pages }) => 1000 + 40 * keys.length + 7 * pages.length;

/** By `storedAs`, since a client may upload another file under the media key of an erased one. */
const indexCache = new LRUCache({ maxSize: MAX_CACHE_BYTES, sizeCalculation: estimateBytes });

/** Yields the text of each of `mediaKeys`, so that only a few are in memory. It checks no access. */
export async function* streamFileTexts({ store }, mediaKeys) {
  for (const batch of splitIntoBatches(mediaKeys, FILES_PER_QUERY)) {
    yield* await readSnapshot(store, (db) => loadFileTexts(db, batch));
  }
}

/** Yields `{ mediaKey, index }` for each of `mediaKeys` whose text is extracted. */
export async function* streamPageIndexes(parts, mediaKeys) {
  const files = await parts.store.read((tx) =>
    tx.find("media", { id: mediaKeys }, { columns: ["id", "storedAs"], order: "id" }),
  );
  const missingCacheKeys = new Map();
  for (const { id: mediaKey, storedAs } of files) {
    const index = indexCache.get(storedAs);
    if (index) yield { mediaKey, index };
    else missingCacheKeys.set(mediaKey, storedAs);
  }
  const texts = streamFileTexts(parts, [...missingCacheKeys.keys()]);
  for await (const { mediaKey, textStatus, pages } of texts) {
    if (textStatus === "pending") continue;
    const index = await buildPageIndex(pages, yieldIfDue);
    indexCache.set(missingCacheKeys.get(mediaKey), index);
    yield { mediaKey, index };
  }
}
