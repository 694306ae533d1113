import { buildPageIndex } from "@tendbook/domain/features/search/pageIndex.js";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
// Runs PDF.js's worker on this thread, so that no script has to be fetched for it.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { useEffect, useEffectEvent, useState } from "react";
import { joinTextItems } from "./textLayer";

const CHUNK_BYTES = 1_500_000;
const PAGES_PER_STEP = 8;

const pause = () => new Promise((resolve) => setTimeout(resolve));

/** Only text can cross from the app into its web view, and a whole manual at once is too much. */
const readBytes = async ({ sizeBytes, readBase64 }) => {
  const bytes = new Uint8Array(sizeBytes);
  for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
    const chunk = atob(await readBase64(position, Math.min(CHUNK_BYTES, sizeBytes - position)));
    for (let index = 0; index < chunk.length; index++)
      bytes[position + index] = chunk.charCodeAt(index);
  }
  return bytes;
};

/** Resolves to the PDF's pages. Aborting `signal` releases them. */
const loadPages = async (source, password, signal) => {
  const content = source.url ? { url: source.url } : { data: await readBytes(source) };
  signal.throwIfAborted();
  const loadingTask = getDocument({ ...content, password, isEvalSupported: false });
  signal.addEventListener("abort", () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
};

/** Returns the PDF.js pages of `source`, or null. `onLoad` gets `{ pageCount }` or `{ errorName }`. */
export const usePdfPages = ({ password, onLoad, ...source }) => {
  const [pages, setPages] = useState(null);
  const load = useEffectEvent((signal) => loadPages(source, password, signal));
  const report = useEffectEvent(onLoad);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const showPages = (loadedPages) => {
      signal.throwIfAborted();
      setPages(loadedPages);
      report({ pageCount: loadedPages.length });
    };
    load(signal)
      .then(showPages)
      .catch((error) => signal.aborted || report({ errorName: error.name }));
    return () => controller.abort();
  }, [password]);
  return pages;
};

const indexPages = async (pages, signal) => {
  const texts = [];
  for (const page of pages) {
    if (signal.aborted) return null;
    const { items } = await page.getTextContent().catch(() => ({ items: [] }));
    texts.push(joinTextItems(items));
    if (texts.length % PAGES_PER_STEP === 0) await pause();
  }
  return buildPageIndex(texts, pause);
};

/** Returns an index of the text that the PDF itself holds. It is built once `isNeeded`. */
export const useEmbeddedIndex = (pages, isNeeded) => {
  const [index, setIndex] = useState(null);
  const isDue = Boolean(pages) && isNeeded && !index;
  useEffect(() => {
    if (!isDue) return undefined;
    const controller = new AbortController();
    indexPages(pages, controller.signal).then((built) => built && setIndex(built));
    return () => controller.abort();
  }, [pages, isDue]);
  return index;
};
