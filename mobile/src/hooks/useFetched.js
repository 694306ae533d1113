import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";

/** What only the server can answer, as `{ data, error, retry }`. It asks again on reconnecting. */
export const useFetched = (path) => {
  const client = useClient();
  const offline = useSyncStatus(({ connection }) => connection === "offline");
  const [answer, setAnswer] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    client
      .online((api) => api.get(path))
      .then(
        (data) => wanted && setAnswer({ data }),
        (error) => wanted && setAnswer((known) => (known.data ? known : { error })),
      );
    return () => {
      wanted = false;
    };
  }, [client, path, offline, tries]);

  const retry = () => {
    setAnswer({});
    setTries(tries + 1);
  };
  return { ...answer, retry };
};
