"use dom";

import { findPages } from "@tendbook/domain/features/search/pageSearch.js";
import { parseQuery } from "@tendbook/domain/features/search/query.js";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from "react";
import PdfPage from "./PdfPage";
import { PAGE_STYLES } from "./textLayer";
import { useEmbeddedIndex, usePdfPages } from "./usePdfDocument";
import { useViewport } from "./useViewport";

// Lengths in a layout are multiples of the content's width, so that it holds at any zoom.
const PAGE_GAP = 0.015;
const PAGE_WIDTH = 1 - 2 * PAGE_GAP;

const layOutPages = (pages) => {
  let end = 0;
  return pages.map((page) => {
    const size = page.getViewport({ scale: 1 });
    const start = end;
    end += PAGE_GAP + (PAGE_WIDTH * size.height) / size.width;
    return { page, start, end };
  });
};

const toBox = ({ start, end }, contentWidth) => ({
  left: PAGE_GAP * contentWidth,
  top: (start + PAGE_GAP) * contentWidth,
  width: PAGE_WIDTH * contentWidth,
  height: (end - start - PAGE_GAP) * contentWidth,
});

/** Only the pages in view and their neighbours are drawn, to limit memory. */
function PageScroller({
  pages,
  query,
  targetPage,
  jumpCount,
  pageLabel,
  onPageChange,
  ...zooming
}) {
  const scrollerRef = useRef(null);
  const layout = useMemo(() => layOutPages(pages), [pages]);
  const target = layout[targetPage - 1] ?? layout.at(-1);
  const { width, height, contentWidth, scrollOffset, handlers } = useViewport(
    scrollerRef,
    target.start,
    zooming,
  );
  const viewHeight = height / contentWidth;
  const isMeasured = width > 0;

  const unrevealedPageRef = useRef(null);
  const jumpToTarget = useEffectEvent(() => {
    scrollerRef.current.scrollTo({ top: target.start * contentWidth });
    unrevealedPageRef.current = target.page.pageNumber;
  });
  useLayoutEffect(() => {
    if (isMeasured) jumpToTarget();
  }, [isMeasured, jumpCount]);
  const revealMark = useCallback((pageNumber, mark) => {
    if (pageNumber !== unrevealedPageRef.current) return;
    unrevealedPageRef.current = null;
    mark?.scrollIntoView({ block: "nearest", inline: "nearest" });
  }, []);

  const isCurrent = ({ start, end }) => end - Math.min(end - start, viewHeight) / 2 > scrollOffset;
  const currentPage = (layout.find(isCurrent) ?? layout.at(-1)).page.pageNumber;
  const reportPage = useEffectEvent(onPageChange);
  useEffect(() => {
    if (isMeasured) reportPage(currentPage);
  }, [isMeasured, currentPage]);

  const isNearView = ({ start, end }) =>
    end > scrollOffset - viewHeight / 2 && start < scrollOffset + 1.5 * viewHeight;
  // The last page must be able to scroll to the top, like any other.
  const contentHeight = Math.max(layout.at(-1).end + PAGE_GAP, layout.at(-1).start + viewHeight);

  return (
    <div ref={scrollerRef} dir="ltr" tabIndex={0} style={styles.scroller} {...handlers}>
      <style>{PAGE_STYLES}</style>
      {isMeasured && <div style={{ width: contentWidth, height: contentHeight * contentWidth }} />}
      {layout.filter(isNearView).map((entry) => (
        <PdfPage
          key={entry.page.pageNumber}
          page={entry.page}
          box={toBox(entry, contentWidth)}
          sharpWidth={width * zooming.zoom}
          label={pageLabel.replace("#", entry.page.pageNumber)}
          query={query}
          jumpCount={jumpCount}
          onMarked={revealMark}
        />
      ))}
    </div>
  );
}

/**
 * The pages of a PDF, drawn by PDF.js. On a phone, Expo runs this file in a web view, so its props
 * are plain values and asynchronous functions. The PDF is at `url`, or is `sizeBytes` long and
 * comes from `readBase64(position, length)`.
 *
 * It scrolls to `targetPage` whenever `jumpCount` changes, and marks the words of `findText`. With
 * `searchesText`, it calls `onFind({ text, pages })` with the pages whose own text has them.
 */
export default function PdfPages({ url, sizeBytes, readBase64, password, onLoad, ...props }) {
  const { findText, searchesText, onFind, ...scrollerProps } = props;
  const pages = usePdfPages({ url, sizeBytes, readBase64, password, onLoad });
  const query = useMemo(() => parseQuery(findText), [findText]);
  const index = useEmbeddedIndex(pages, searchesText && Boolean(findText));
  const reportPages = useEffectEvent(onFind);
  useEffect(() => {
    if (index) reportPages({ text: query.text, pages: findPages(index, query) });
  }, [index, query]);
  return pages?.length > 0 && <PageScroller pages={pages} query={query} {...scrollerProps} />;
}

const styles = {
  scroller: { position: "absolute", inset: 0, overflow: "auto scroll", touchAction: "pan-x pan-y" },
};
