import { createCache, toCursors } from "./cache.js";
import { createEpochStore } from "./epochs.js";
import { createFileKeeper } from "./fileKeeper.js";
import { NewerFormatError } from "./formatVersion.js";
import { createLocalRows } from "./localRows.js";
import { createOutbox } from "./outbox.js";
import { createRecords } from "./records.js";
import { createShelf } from "./shelf.js";
import { createStartupSnapshot, getStateKey } from "./startupSnapshot.js";
import { createStatus } from "./status.js";

/** Behind the first screen, the cache loads in parts small enough for it to stay responsive. */
const BACKGROUND_BUCKETS_PER_READ = 4;

/** All that a device stores for one user: how it is loaded, changed and shown. */
export const createLocalState = ({ user, storage, fileStore, api, now }) => {
  const getNamespace = (name) => createShelf(storage, `${user.id}/${name}`);
  const status = createStatus();
  const records = createRecords(user);
  const snapshot = createStartupSnapshot(getNamespace("startup"), records);
  const cache = createCache(getNamespace("cache"), records, { onErase: snapshot.erase });
  const localRows = createLocalRows(getNamespace("local"), records);
  const outbox = createOutbox({
    storage: getNamespace("outbox"),
    sentStorage: getNamespace("sent"),
    epochs: createEpochStore(getNamespace("epoch")),
    now,
  });
  const files = createFileKeeper({ fileStore, api, outbox, localRows, view: records.view });
  let isClosed = false;
  let loading = null;
  let shownCursors = {};
  let stateKey = null;

  const publish = () => {
    stateKey = getStateKey(shownCursors, outbox.waiting());
    status.set({ isLoaded: true, outbox: outbox.all(), revision: status.get().revision + 1 });
  };

  const showChanges = async () => {
    const show = await records.replay(outbox.waiting());
    show();
    shownCursors = cache.cursors();
    publish();
  };

  const runExclusive = (work) =>
    storage.exclusive(async () => {
      // A reply that arrives after sign-out must not put records back.
      if (isClosed) throw new Error("The client is closed.");
      try {
        return await work();
      } catch (error) {
        if (error instanceof NewerFormatError) {
          isClosed = true;
          status.failed(error.code);
        }
        throw error;
      }
    });

  const loadUnsent = () => Promise.all([outbox.load(), localRows.load()]);

  const startLoading = (options) =>
    (loading ??= runExclusive(() => cache.load(options).then(showChanges)));

  const load = () => startLoading({ bucketsPerRead: BACKGROUND_BUCKETS_PER_READ });

  const showSnapshot = async () => {
    const [feeds] = await Promise.all([cache.listStoredFeeds(), loadUnsent()]);
    const snapshotView = await snapshot.load(getStateKey(toCursors(feeds), outbox.waiting()));
    if (!snapshotView) return false;
    records.showSnapshot(snapshotView);
    status.set({ outbox: outbox.all() });
    return true;
  };

  const open = async () => {
    if (!(await runExclusive(showSnapshot))) await startLoading();
  };

  /** Runs `work` in its turn, once every row is loaded, and shows the result unless `quietly`. */
  const change = async (work, { quietly = false } = {}) => {
    await load();
    return runExclusive(async () => {
      try {
        return await work();
      } finally {
        if (!quietly) await showChanges();
      }
    });
  };

  /** Stores `attached` files, then calls `write`. On a full disk, what the server has gives way. */
  const saveUnsent = async (attached, write) => {
    const save = async () => {
      for (const { key, content } of attached) if (content) await fileStore.put(key, content);
      await write();
    };
    await save().catch(async (error) => {
      if (!storage.isFullError(error)) throw error;
      await cache.erase();
      await outbox.forgetSent();
      await files.dropAllButUnsent();
      await save().catch((cause) => {
        if (!storage.isFullError(cause)) throw cause;
        throw Object.assign(new Error("The disk is full.", { cause }), { code: "device_full" });
      });
    });
  };

  return {
    status,
    records,
    cache,
    outbox,
    localRows,
    files,
    open,
    load,
    change,
    publish,
    saveUnsent,
    saveSnapshot: async () => {
      if (isClosed || !stateKey || snapshot.isCurrent(stateKey)) return;
      await runExclusive(() => snapshot.save(stateKey, now()));
    },
    /** Reloads unsent work when another tab changes it, and passes that promise to `listener`. */
    watchOtherTabs: (listener) => {
      const stops = ["outbox", "local"].map((name) =>
        getNamespace(name).onChange(() => listener(change(loadUnsent))),
      );
      return () => stops.forEach((stop) => stop());
    },
    isClosed: () => isClosed,
    close: () => {
      isClosed = true;
    },
  };
};
