import { coalesced } from "@tendbook/domain/utils/turns.js";
import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { isRedundant, NOTHING_READ, READINGS } from "../../services/labelReadings";

const storeReading = (client, reading) =>
  isRedundant(reading.suggestions, client.view.get("items", reading.itemId))
    ? client.removeLocal(READINGS, reading.id)
    : client.putLocal(READINGS, reading);

const readWaiting = async (client) => {
  for (const row of client.view.find(READINGS, { suggestions: null })) {
    const part = await client.fileStore.formPart({ ...row, key: row.fileKey });
    const suggestions = await client.api
      .upload("/labels/read", part)
      .catch((error) => error.isRefusal && NOTHING_READ);
    if (suggestions && client.view.get(READINGS, row.id))
      await storeReading(client, { ...row, suggestions });
  }
};

/** Sends the labels that were saved before their text was read, after each sync. */
export default function LabelReader() {
  const client = useClient();
  useEffect(
    () => client.status.onSynced(coalesced(() => readWaiting(client).catch(() => {})).run),
    [client],
  );
  return null;
}
