import {
  buildPageIndex,
  parsePageIndex,
  serializePageIndex,
} from "@tendbook/domain/features/search/pageIndex.js";
import { SOURCES } from "@tendbook/domain/features/search/sources.js";
import { listTextFiles, TEXT_FILE_TABLES } from "@tendbook/domain/features/search/textFiles.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { createSelection } from "./selection.js";

const PDFS_PER_REQUEST = 5;
const PHOTOS_PER_REQUEST = 100;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_CACHED_TEXTS = 12;

const pause = () => new Promise((resolve) => setTimeout(resolve));

const selectFiles = (view) => listTextFiles((table) => view.find(table));

const splitIntoBatches = (documents, size) =>
  Array.from({ length: Math.ceil(documents.length / size) }, (_, index) =>
    documents.slice(index * size, (index + 1) * size).map(({ mediaKey }) => mediaKey),
  );

const listRequestBatches = (documents) => [
  ...splitIntoBatches(
    documents.filter(({ isPdf }) => isPdf),
    PDFS_PER_REQUEST,
  ),
  ...splitIntoBatches(
    documents.filter(({ isPdf }) => !isPdf),
    PHOTOS_PER_REQUEST,
  ),
];

/**
 * The text of each document and bill, and its index. Both are files named after the document's own, so they
 * take no room among the records, are read only by a search, and are erased with that file.
 */
export const createDocumentTexts = ({ fileStore, api, view, change, reportError, now }) => {
  const [texts, indexes] = [new Map(), new Map()];
  const listeners = new Set();
  const readFiles = createSelection();
  let revision = 0;
  let checkedVersion = null;
  let retry = { time: Infinity, delay: MIN_RETRY_DELAY_MS };

  const isHeld = (mediaKey) =>
    TEXT_FILE_TABLES.some((table) => view.find(table, { [SOURCES[table].file]: mediaKey }).length);

  /** It waits its turn, so it cannot put back what a sync or a sign-out has just erased. */
  const storeFile = (mediaKey, extension, json) =>
    change(
      async () => {
        if (!isHeld(mediaKey)) return;
        await fileStore.put(`${mediaKey}.${extension}`, { bytes: json });
      },
      { quietly: true },
    );

  const buildIndex = async ({ mediaKey, pages }) => {
    const index = await buildPageIndex(pages, pause);
    await storeFile(mediaKey, "index", serializePageIndex(index));
    return index;
  };

  /** Shares one call of `load` among callers. What is not on the device yet is asked for again. */
  const loadCached = async (cache, mediaKey, load) => {
    const loadOrReport = () => load().catch((error) => void reportError(error));
    const value = await entryOf(cache, mediaKey, loadOrReport);
    if (!value) cache.delete(mediaKey);
    return value ?? null;
  };

  const loadText = (mediaKey) => {
    if (texts.size > MAX_CACHED_TEXTS) texts.clear();
    return loadCached(texts, mediaKey, () =>
      fileStore.readText(`${mediaKey}.text`).then(JSON.parse),
    );
  };

  const loadIndex = (mediaKey) =>
    loadCached(indexes, mediaKey, async () => {
      const json = await fileStore.readText(`${mediaKey}.index`);
      return (
        (json && parsePageIndex(json)) ??
        loadText(mediaKey).then((text) => text && buildIndex(text))
      );
    });

  /** Resolves to the number of texts that the server does not have yet. */
  const downloadMissing = async () => {
    const files = readFiles(view, selectFiles, []);
    for (const mediaKey of indexes.keys()) if (!isHeld(mediaKey)) indexes.delete(mediaKey);
    const names = new Set(await fileStore.names());
    const missing = files.filter(({ mediaKey }) => !names.has(`${mediaKey}.text`));
    let pendingCount = missing.length;
    for (const mediaKeys of listRequestBatches(missing)) {
      const { rows } = await api.post("/media/texts", { mediaKeys });
      const extracted = rows.filter(({ textStatus }) => textStatus !== "pending");
      for (const text of extracted) {
        await buildIndex(text);
        await storeFile(text.mediaKey, "text", JSON.stringify(text));
      }
      pendingCount -= extracted.length;
      revision += extracted.length;
      listeners.forEach((listener) => listener());
    }
    return pendingCount;
  };

  const { run: download } = coalesced(async () => {
    const version = TEXT_FILE_TABLES.map((table) => view.versionOf(table)).join();
    if (version === checkedVersion && now() < retry.time) return;
    const delay =
      version === checkedVersion
        ? Math.min(2 * retry.delay, MAX_RETRY_DELAY_MS)
        : MIN_RETRY_DELAY_MS;
    checkedVersion = version;
    const pendingCount = await downloadMissing().catch((error) => void reportError(error));
    retry = { time: pendingCount === 0 ? Infinity : now() + delay, delay };
  });

  return {
    /** Fetches what is missing, if the documents have changed or a retry is due. It never rejects. */
    download,
    /** Returns the milliseconds until a retry is due, or Infinity. */
    getRetryDelay: () => retry.time - now(),
    /** Like `download`, but without waiting for a retry to be due. */
    downloadNow: () => {
      checkedVersion = null;
      return download();
    },
    /** Resolves to `{ textStatus, textProblem, pageCount, pages }`, or null if it is not here. */
    loadText,
    /** Resolves to the index of that text, or null. */
    loadIndex,
    /** Changes when texts have arrived. */
    getRevision: () => revision,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
