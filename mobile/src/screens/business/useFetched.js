import { useEffect, useState } from "react";
import { useClient, useSyncStatus } from "../../context/RecordsContext";

const getOne = (api, path) => api.get(path);

/**
 * What the server has at `path`, as `{ data }` or `{ error }`; neither while it loads, or without
 * a path. It is asked again whenever the connection returns.
 */
export const useFetched = (path, load = getOne) => {
  const { api } = useClient();
  const offline = useSyncStatus(({ connection }) => connection === "offline");
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    let current = true;
    const keep = (outcome) => current && setAnswer({ path, ...outcome });
    if (path)
      load(api, path).then(
        (data) => keep({ data }),
        (error) => keep({ error }),
      );
    return () => {
      current = false;
    };
  }, [api, path, load, offline]);

  return path && answer.path === path ? answer : {};
};
