import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../context/RecordsContext";

const getOne = (api, path) => api.get(path);

/**
 * What only the server has, as `{ data, error, retry }`. Without a `path` it asks nothing. It asks
 * again whenever the connection returns, and keeps an answer that it has when that is lost.
 */
export const useFetched = (path, load = getOne) => {
  const { api } = useClient();
  const offline = useSyncStatus(({ connection }) => connection === "offline");
  const [answer, setAnswer] = useState({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    if (!path) return undefined;
    let wanted = true;
    const failed = (error) => (known) =>
      error.code === "offline" && known.path === path ? known : { path, error };
    load(api, path).then(
      (data) => wanted && setAnswer({ path, data }),
      (error) => wanted && setAnswer(failed(error)),
    );
    return () => {
      wanted = false;
    };
  }, [api, path, load, offline, tries]);

  const retry = () => {
    setAnswer({});
    setTries(tries + 1);
  };
  return { ...(answer.path === path && answer), retry };
};
