import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { startOnlineTask } from "../../offline/onlineTask";
import { readWaitingLabels } from "../../services/labelReadings";

/** Sends the labels that were saved before their text was read, once the device is online. */
export default function LabelReader() {
  const client = useClient();
  useEffect(
    () =>
      startOnlineTask(client.status, () => readWaitingLabels(client).catch(() => Infinity)).stop,
    [client],
  );
  return null;
}
