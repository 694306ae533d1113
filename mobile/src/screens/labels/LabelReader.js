import { coalesced } from "@tendbook/domain/utils/turns.js";
import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { readWaitingLabels } from "../../services/labelReadings";

/** Sends the labels that were saved before their text was read, after each sync. */
export default function LabelReader() {
  const client = useClient();
  useEffect(
    () => client.status.onSynced(coalesced(() => readWaitingLabels(client).catch(() => {})).run),
    [client],
  );
  return null;
}
