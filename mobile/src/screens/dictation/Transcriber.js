import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { startOnlineTask } from "../../offline/onlineTask";
import { transcribeWaiting } from "../../services/recordings";
import { useServerTranscription } from "./useServerTranscription";

/** Fetches the transcripts that are missing, once the device is online. */
export default function Transcriber() {
  const client = useClient();
  // Stores the answer now, because the first job may be opened with no signal.
  useServerTranscription();
  useEffect(() => startOnlineTask(client.status, () => transcribeWaiting(client)).stop, [client]);
  return null;
}
