import { coalesced } from "@tendbook/domain/utils/turns.js";
import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { transcribeWaiting } from "../../services/recordings";
import { useServerTranscription } from "./useServerTranscription";

/** Fetches the transcripts that are missing, each time that the server has been reached. */
export default function Transcriber() {
  const client = useClient();
  // Stores the answer now, because the first job may be opened with no signal.
  useServerTranscription();
  useEffect(() => client.status.onSynced(coalesced(() => transcribeWaiting(client)).run), [client]);
  return null;
}
