import { listContextKeys } from "@tendbook/domain/features/search/results.js";
import {
  buildSearchQueries,
  getFieldReader,
  selectSearchRows,
} from "@tendbook/domain/features/search/sources.js";
import { listTextFiles } from "@tendbook/domain/features/search/textFiles.js";
import { entryOf } from "@tendbook/domain/utils/lists.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChangeSubscription, useClient } from "../../context/RecordsContext";
import { indexInSteps, runInIdleTime } from "../../hooks/useSearch";
import { createSelection } from "../../offline/selection";

const selectFiles = (view, itemId, language) =>
  listTextFiles((table) => selectSearchRows(view, table, itemId && { itemId })).map((file) => ({
    ...file,
    contextKeys: listContextKeys(view, file.row, language),
  }));

/**
 * Returns the search entries of each table, and the files with text, of everything or of one item.
 * A firm's take seconds, so no render selects or indexes rows: tables join in idle time, one by one.
 */
export const useSearchIndex = (itemId) => {
  const { language } = useTranslation().i18n;
  const { view } = useClient();
  const subscribe = useChangeSubscription();
  const [files, setFiles] = useState([]);
  const [entriesByTable, setEntriesByTable] = useState({});
  const [isComplete, setIsComplete] = useState(false);

  useEffect(() => {
    const queries = Object.entries(buildSearchQueries(itemId));
    const selections = new Map();
    const select = (key, selector, ...values) =>
      entryOf(selections, key, createSelection)(view, selector, values);

    function* updateIndex() {
      setFiles(select("files", selectFiles, itemId, language));
      for (const [table, where] of queries) {
        yield;
        const rows = select(table, selectSearchRows, table, where);
        const entries = yield* indexInSteps(rows, getFieldReader(table, language));
        setEntriesByTable((all) => (all[table] === entries ? all : { ...all, [table]: entries }));
      }
      setIsComplete(true);
    }

    let cancelUpdate = runInIdleTime(updateIndex());
    const unsubscribe = subscribe(() => {
      cancelUpdate();
      cancelUpdate = runInIdleTime(updateIndex());
    });
    return () => {
      unsubscribe();
      cancelUpdate();
    };
  }, [view, subscribe, itemId, language]);

  return { files, entriesByTable, isComplete };
};
