import {
  listContextKeys,
  listHits,
  listTroubleshootingHits,
  mapDocumentsByFile,
  searchDocuments,
} from "@tendbook/domain/features/search/results.js";
import {
  buildSearchQueries,
  getFieldReader,
  selectSearchRows,
} from "@tendbook/domain/features/search/sources.js";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useTextDownload, useTextRevision } from "../../hooks/useDocumentText";
import { indexInBackground, indexRows } from "../../hooks/useSearch";

const ROWS_PER_RENDER = 100;
const INDEXES_PER_RENDER = 20;

const selectSources = (view, itemId, language, isShown) =>
  Object.entries(buildSearchQueries(itemId)).map(([table, where]) => ({
    table,
    rows: isShown ? selectSearchRows(view, table, where) : [],
    getFields: getFieldReader(table, language),
  }));

const readEntries = (sources) => {
  const entriesByTable = {};
  let pendingSource = null;
  for (const source of sources) {
    const { table, rows, getFields } = source;
    entriesByTable[table] = indexRows(rows, getFields, ROWS_PER_RENDER);
    if (entriesByTable[table].length < rows.length) pendingSource ??= source;
  }
  return { sources, entriesByTable, pendingSource };
};

/** A firm's records take seconds to index, so its tables join the search one after another. */
const useEntries = (itemId, language) => {
  // The search box is drawn first, and the rows are selected afterwards.
  const isShown = useDeferredValue(true, false);
  const sources = useRecords(selectSources, itemId, language, isShown);
  const [state, setState] = useState(() => readEntries(sources));
  if (state.sources !== sources) setState(readEntries(sources));
  const { pendingSource } = state;
  useEffect(() => {
    if (!pendingSource) return undefined;
    const { rows, getFields } = pendingSource;
    return indexInBackground(rows, getFields, () => setState(readEntries(sources)));
  }, [sources, pendingSource]);
  return state;
};

const selectDocuments = (view, itemId, language) => {
  const rows = selectSearchRows(view, "documents", itemId && { itemId });
  return [...mapDocumentsByFile(rows).values()].map((row) => ({
    row,
    contextKeys: listContextKeys(view, row, language),
  }));
};

/** Maps each media key to its index as it is read, or to null if its text is not on the device. */
const useIndexes = (documents) => {
  const { texts } = useClient();
  const revision = useTextRevision();
  const [indexes, setIndexes] = useState(() => new Map());
  useTextDownload();
  useEffect(() => {
    let isCurrent = true;
    const loadEntry = async ({ row }) => [row.mediaKey, await texts.loadIndex(row.mediaKey)];
    const loadIndexes = async () => {
      for (let start = 0; isCurrent && start < documents.length; start += INDEXES_PER_RENDER) {
        const batch = documents.slice(start, start + INDEXES_PER_RENDER);
        const loaded = await Promise.all(batch.map(loadEntry));
        if (isCurrent) setIndexes((previous) => new Map([...previous, ...loaded]));
      }
    };
    loadIndexes();
    return () => {
      isCurrent = false;
    };
  }, [texts, documents, revision]);
  return indexes;
};

/**
 * Searches everything on this device, or one item, for a parsed `query`. An item's blank query gives
 * its troubleshooting pages. `unreadCount` counts the documents whose text has not arrived.
 */
export const useHits = (query, itemId) => {
  const { language } = useTranslation().i18n;
  const { entriesByTable, pendingSource } = useEntries(itemId, language);
  const documents = useRecords(selectDocuments, itemId, language);
  const indexes = useIndexes(documents);
  const getIndex = ({ row }) => indexes.get(row.mediaKey);

  const hits = useMemo(() => {
    const indexed = documents
      .map((document) => ({ ...document, index: indexes.get(document.row.mediaKey) }))
      .filter(({ index }) => index);
    if (!query.terms.length) return itemId ? indexed.flatMap(listTroubleshootingHits) : [];
    const pageHits = searchDocuments(indexed, query);
    return listHits({ entriesByTable, pageHits, query, isItemSearch: Boolean(itemId) });
  }, [entriesByTable, documents, indexes, query, itemId]);

  return {
    hits,
    isIndexing: Boolean(pendingSource) || documents.some((one) => getIndex(one) === undefined),
    unreadCount: documents.filter((one) => getIndex(one) === null).length,
  };
};
