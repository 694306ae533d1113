import { Suspense, useEffect, useState } from "react";
import Loading from "../components/Common/Loading";
import { NewerFormatError } from "../offline/formatVersion";
import { startOnlineTask } from "../offline/onlineTask";
import { startForegroundSync } from "../services/foregroundSync";
import { acquireClient } from "../services/sharedClient";
import { RecordsContext, useClient, useSyncStatus } from "./RecordsContext";
import { useSession } from "./SessionContext";

const keepTextsDownloaded = ({ status, texts }) => {
  const task = startOnlineTask(status, () => texts.download().then(texts.getRetryDelay));
  // A screen's own download brings the next retry forward.
  const unsubscribe = texts.subscribe(task.run);
  return () => {
    unsubscribe();
    task.stop();
  };
};

/** The offline client as screens use it: a change is sent as soon as it is safe on the device. */
const forScreens = (client, { api, fileStore }) => {
  const thenSync =
    (save) =>
    async (...request) => {
      const result = await save(...request);
      if (client.status.get().outbox.some(({ failure }) => !failure)) client.sync();
      return result;
    };
  return {
    ...client,
    api,
    fileStore,
    run: thenSync(client.run),
    runAll: thenSync(client.runAll),
    editEntry: thenSync(client.editEntry),
    retargetEntry: thenSync(client.retargetEntry),
    discard: thenSync(client.discard),
    // An entry may be waiting for a local row to change or go.
    putLocal: thenSync(client.putLocal),
    removeLocal: thenSync(client.removeLocal),
    /** For the few actions that need a connection: calls the API, then fetches what it changed. */
    online: async (call) => {
      const draft = client.getSubmittedDraft();
      // The call may be about a record that is still in the outbox.
      if (client.status.get().outbox.length) await client.sync();
      const result = await call(api);
      // The server has the input now. The form reports a draft that it cannot store or remove.
      await draft?.remove().catch(() => {});
      await client.sync();
      return result;
    },
    uriOf: async (key, options) => fileStore.uriOf(await client.fetchFile(key, options)),
  };
};

function SyncLoop() {
  const client = useClient();
  const isLoaded = useSyncStatus((status) => status.isLoaded);
  const isAppOutdated = useSyncStatus(({ errorCode }) => errorCode === "app_outdated");

  useEffect(() => startForegroundSync(client), [client]);
  useEffect(() => keepTextsDownloaded(client), [client]);
  // A sync loads every row, which must not compete with drawing the first screen.
  useEffect(() => {
    if (isLoaded) client.sync().then(client.tidy);
  }, [client, isLoaded]);

  if (isAppOutdated) throw new NewerFormatError("Another tab has stored data of a newer version.");
  return null;
}

export function RecordsProvider({ children }) {
  const { session, api } = useSession();
  const [opened, setOpened] = useState({});

  useEffect(() => {
    const { client, fileStore, opening, release } = acquireClient(session, api);
    opening.then(
      () => setOpened({ client: forScreens(client, { api, fileStore }) }),
      (error) => setOpened({ error }),
    );
    return release;
  }, [session, api]);

  if (opened.error) throw opened.error;
  if (!opened.client) return <Loading />;
  return (
    <RecordsContext value={opened.client}>
      <SyncLoop />
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </RecordsContext>
  );
}
