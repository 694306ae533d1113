import { useEffect, useEffectEvent, useState } from "react";
import { useClient, useSyncStatus } from "../../../context/RecordsContext";
import { toFormPart } from "../../../device/fileStore";
import { isUnusablePhoto, NOTHING_READ } from "../../../services/labelReadings";
import { needsReading } from "./scans";
import { suggestTarget } from "./targetOptions";

/** A photo from a restored draft has no `content`, and is in the file store. */
const uploadLabel = async ({ api, fileStore }, photo) =>
  api.upload("/labels/read", photo.content ? toFormPart(photo) : await fileStore.formPart(photo));

/** Has the server read the scans' photos, one at a time. Returns the code of what delays that. */
export const useScanReader = ({ scans, getPhoto, updateScan }, recordedItems) => {
  const client = useClient();
  const isOffline = useSyncStatus(({ connection }) => connection === "offline");
  const [failure, setFailure] = useState({});
  const nextScan = scans.find(needsReading);
  const nextId = nextScan?.id;

  const saveReading = useEffectEvent((scanId, read) => {
    const scan = scans.find(({ id }) => id === scanId);
    const type = read.type?.[0];
    const needsTarget = type && scan && !scan.target && !scan.name;
    const target = needsTarget && suggestTarget(type, { scan, scans, recordedItems });
    updateScan(scanId, { read, ...(target && { target }) });
  });
  const readNextScan = useEffectEvent(() =>
    uploadLabel(client, getPhoto(nextScan)).then(
      (read) => saveReading(nextId, read),
      (error) =>
        isUnusablePhoto(error)
          ? updateScan(nextId, { read: NOTHING_READ, photoKey: undefined })
          : setFailure({ scanId: nextId, code: error.code }),
    ),
  );
  useEffect(() => {
    if (nextId && !isOffline) readNextScan();
  }, [nextId, isOffline]);

  if (!nextId) return null;
  if (isOffline) return "offline";
  return failure.scanId === nextId ? failure.code : null;
};
