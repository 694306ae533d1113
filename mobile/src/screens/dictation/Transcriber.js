import { coalesced } from "@tendbook/domain/utils/turns.js";
import { useEffect } from "react";
import { useClient } from "../../context/RecordsContext";
import { transcribeWaiting } from "../../services/recordings";

/** Fetches the transcripts that are missing, each time that the server has been reached. */
export default function Transcriber() {
  const client = useClient();
  useEffect(() => client.status.onSynced(coalesced(() => transcribeWaiting(client)).run), [client]);
  return null;
}
