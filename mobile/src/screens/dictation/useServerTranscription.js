import { useEffect } from "react";
import { useFetched } from "../../hooks/useFetched";
import { useStored } from "../../hooks/useStored";

/** Whether the server can transcribe. Offline it is the last answer, and before any answer true. */
export const useServerTranscription = () => {
  const fetched = useFetched("/transcribe").data?.available;
  const [stored, store] = useStored("serverTranscription");

  useEffect(() => {
    if (fetched !== undefined && stored !== undefined && fetched !== stored) store(fetched);
  }, [fetched, stored, store]);

  return fetched ?? stored ?? true;
};
