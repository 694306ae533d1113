import { useEffect, useEffectEvent } from "react";
import { useReceivedFiles } from "../../context/ReceivedFilesContext";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { addPaper } from "./addPaper";

/** Moves shared and dropped files from the device's store into the user's inbox, and opens that. */
export default function ReceivedFilesCollector({ navigation }) {
  const client = useClient();
  const { showError } = useFeedback();
  const { store, entries } = useReceivedFiles();
  const newestId = entries.at(-1)?.id;

  const collectFiles = useEffectEvent(() => {
    navigation.navigate("Papers", undefined, { pop: true });
    store.moveFiles((file) => addPaper(client, file)).catch(showError);
  });
  useEffect(() => {
    if (newestId) collectFiles();
  }, [newestId]);
  return null;
}
