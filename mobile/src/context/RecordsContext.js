import { toViewer } from "@tendbook/domain/access/viewer.js";
import {
  createContext,
  Suspense,
  use,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { AppState } from "react-native";
import Loading from "../components/Common/Loading";
import { createFileStore } from "../device/fileStore";
import { storage } from "../device/storage";
import { createClient } from "../offline/client";
import { NewerFormatError } from "../offline/formatVersion";
import { createSelection, NOT_LOADED } from "../offline/selection";
import { errorLog } from "../services/errorLog";
import { useSession } from "./SessionContext";

const RecordsContext = createContext(null);

/** How `useRecords` subscribes, where a screen wants fewer changes than all of them. */
export const ChangesContext = createContext(null);

const POLL_MS = 3000;

const keepInSync = (client) => {
  const syncIfInUse = () => AppState.currentState !== "background" && client.sync();
  const timer = setInterval(syncIfInUse, POLL_MS);
  const appState = AppState.addEventListener("change", client.sync);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
};

/** The offline client as screens use it: a change is sent as soon as it is safe on the device. */
const forScreens = (client, { api, fileStore }) => {
  const thenSync =
    (save) =>
    async (...request) => {
      const result = await save(...request);
      client.sync();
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
    /** For the few actions that need a connection: calls the API, then fetches what it changed. */
    online: async (call) => {
      // The call may be about a record that is still in the outbox.
      if (client.status.get().outbox.length) await client.sync();
      const result = await call(api);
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

  useEffect(() => keepInSync(client), [client]);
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
    const fileStore = createFileStore(session.user.id);
    const client = createClient({ user: session.user, storage, fileStore, api, errorLog });
    client.open().then(
      () => setOpened({ client: forScreens(client, { api, fileStore }) }),
      (error) => setOpened({ error }),
    );
    return client.close;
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

export const useClient = () => useContext(RecordsContext);

/** One plain value, or one member, of the sync status. */
export const useSyncStatus = (pick) => {
  const { status } = useClient();
  return useSyncExternalStore(status.subscribe, () => pick(status.get()));
};

/**
 * `select(view, ...values)`, run again only when a value or a table that it read has changed.
 * Define `select` outside the component. It suspends while rows that it reads are still loading.
 */
export const useRecords = (select, ...values) => {
  const { status, view, load } = useClient();
  const [read] = useState(createSelection);
  const subscribe = useContext(ChangesContext) ?? status.subscribe;
  const result = useSyncExternalStore(subscribe, () => read(view, select, values));
  if (result === NOT_LOADED) use(load());
  return result;
};

const selectRow = (view, table, id) => view.get(table, id);

export const useRow = (table, id) => useRecords(selectRow, table, id);

const selectViewer = (view, user) =>
  toViewer(view.get("users", user.id) ?? user, view.find("memberships", { userId: user.id }));

/** The signed-in user as the access rules know them. */
export const useViewer = () => useRecords(selectViewer, useClient().user);
