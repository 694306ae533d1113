import {
  listHits,
  listTroubleshootingHits,
  searchDocuments,
} from "@tendbook/domain/features/search/results.js";
import { useEffect, useMemo, useState } from "react";
import { useClient } from "../../context/RecordsContext";
import { useTextDownload, useTextRevision } from "../../hooks/useDocumentText";
import { useSearchIndex } from "./useSearchIndex";

const INDEXES_PER_RENDER = 20;

/** Maps each media key to its index as it is read, or to null if its text is not on the device. */
const usePageIndexes = (files) => {
  const { texts } = useClient();
  const revision = useTextRevision();
  const [indexes, setIndexes] = useState(() => new Map());
  useTextDownload();
  useEffect(() => {
    let isCurrent = true;
    const loadEntry = async ({ mediaKey }) => [mediaKey, await texts.loadIndex(mediaKey)];
    const loadIndexes = async () => {
      for (let start = 0; isCurrent && start < files.length; start += INDEXES_PER_RENDER) {
        const batch = files.slice(start, start + INDEXES_PER_RENDER);
        const loaded = await Promise.all(batch.map(loadEntry));
        if (isCurrent) setIndexes((previous) => new Map([...previous, ...loaded]));
      }
    };
    loadIndexes();
    return () => {
      isCurrent = false;
    };
  }, [texts, files, revision]);
  return indexes;
};

/**
 * Searches everything on this device, or one item, for a parsed `query`. An item's blank query gives
 * its troubleshooting pages. `unreadCount` counts the documents whose text has not arrived.
 */
export const useHits = (query, itemId) => {
  const { files, entriesByTable, isComplete } = useSearchIndex(itemId);
  const indexes = usePageIndexes(files);
  const getIndex = ({ mediaKey }) => indexes.get(mediaKey);

  const hits = useMemo(() => {
    const indexed = files
      .map((file) => ({ ...file, index: indexes.get(file.mediaKey) }))
      .filter(({ index }) => index);
    if (!query.terms.length) return itemId ? indexed.flatMap(listTroubleshootingHits) : [];
    const pageHits = searchDocuments(indexed, query);
    return listHits({ entriesByTable, pageHits, query, isItemSearch: Boolean(itemId) });
  }, [entriesByTable, files, indexes, query, itemId]);

  return {
    hits,
    isIndexing: !isComplete || files.some((file) => getIndex(file) === undefined),
    unreadCount: files.filter((file) => getIndex(file) === null).length,
  };
};
