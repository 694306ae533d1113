import { findPages } from "@tendbook/domain/features/search/pageSearch.js";
import { parseQuery } from "@tendbook/domain/features/search/query.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useDeferredValue, useMemo, useState } from "react";
import { useDocumentIndex } from "../../hooks/useDocumentText";

/**
 * Finds the pages of a file that have what the user types. The server's text comes first, since it
 * covers scans. With `usesEmbeddedText`, the pages that `PdfPages` reports to `onFind` are added.
 */
export const useFind = ({ mediaKey, initialText = "", usesEmbeddedText }) => {
  const [typed, setTyped] = useState(initialText);
  const [embedded, setEmbedded] = useState(null);
  const text = useDeferredValue(typed).trim();
  const query = useMemo(() => parseQuery(text), [text]);
  const index = useDocumentIndex(mediaKey);
  const storedPages = useMemo(() => (index ? findPages(index, query) : []), [index, query]);
  const embeddedPages = embedded?.text === text ? embedded.pages : null;
  return {
    typed,
    setTyped,
    query,
    pages: unique([...storedPages, ...(embeddedPages ?? [])]).sort((a, b) => a - b),
    isSearching: index === undefined || (usesEmbeddedText && !embeddedPages),
    onFind: setEmbedded,
  };
};
