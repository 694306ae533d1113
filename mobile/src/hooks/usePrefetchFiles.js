import { useEffect } from "react";
import { useClient, useRecords, useSyncStatus } from "../context/RecordsContext";

// As JSON, an unchanged list is an equal value and does not restart the downloads.
const selectAsJson = (view, selectFiles, ...args) => JSON.stringify(selectFiles(view, ...args));

/** While online, downloads each `{ key, thumbnail }` that `selectFiles(view, ...args)` returns. */
export const usePrefetchFiles = (selectFiles, ...args) => {
  const client = useClient();
  const isOnline = useSyncStatus(({ connection }) => connection === "online");
  const filesJson = useRecords(selectAsJson, selectFiles, ...args);

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCancelled = false;
    const downloadFiles = async () => {
      for (const { key, thumbnail } of JSON.parse(filesJson)) {
        if (isCancelled) return;
        // A failed download is retried on reconnect, or when the file is displayed.
        await client.fetchFile(key, { thumbnail }).catch(() => {});
      }
    };
    downloadFiles();
    return () => {
      isCancelled = true;
    };
  }, [client, isOnline, filesJson]);
};
