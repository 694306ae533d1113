import { withoutDefaultConsent } from "@tendbook/domain/commands/run.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { coalesced } from "@tendbook/domain/utils/turns.js";
import { createCache } from "./cache.js";
import { createFileKeeper } from "./fileKeeper.js";
import { createLocalRows } from "./localRows.js";
import { createOutbox } from "./outbox.js";
import { createRecords } from "./records.js";
import { createSender } from "./sender.js";
import { createShelf } from "./shelf.js";
import { createStatus } from "./status.js";
import { createSyncRound } from "./syncRound.js";

const toEntry = ({ name, input, seen, waitsFor, files = [] }, editedAt) => {
  const described = files.map(({ content, uri, ...file }) => file);
  return { id: newId(), name, input, seen, waitsFor, editedAt, files: described };
};

/** Enough of the row for the Outbox screen to name it, even after the row is gone. */
const subjectOf = (row = {}) => ({
  id: row.id,
  scope: row.scope,
  label: row.name ?? row.title ?? row.summary ?? row.label ?? row.description ?? row.text,
});

/**
 * One user's records on one device. Storage, files and the API are handed in, so the same code
 * runs on a phone, in a browser and under Node.
 */
export const createClient = ({ user, storage, fileStore, api, now = Date.now }) => {
  const shelf = (name) => createShelf(storage, `${user.id}/${name}`);
  const status = createStatus();
  const records = createRecords(user);
  const { view } = records;
  const cache = createCache(shelf("cache"), records);
  const localRows = createLocalRows(shelf("local"), records);
  const outbox = createOutbox({ shelf: shelf("outbox"), sentShelf: shelf("sent"), now });
  const files = createFileKeeper({ fileStore, api, outbox, localRows, view });
  let closed = false;

  const publish = () => status.set({ outbox: outbox.all(), revision: status.get().revision + 1 });

  const showChanges = async () => {
    const show = await records.replay(outbox.waiting());
    show();
    publish();
  };

  const change = (work, { quietly = false } = {}) =>
    storage.exclusive(async () => {
      // A reply that arrives after sign-out must not put records back.
      if (closed) throw new Error("The session has ended.");
      try {
        await work();
      } finally {
        if (!quietly) await showChanges();
      }
    });

  const park = (entry, code) => change(() => outbox.park(entry, code));
  const sender = createSender({ outbox, view, fileStore, api, park, setStatus: status.set });
  const syncRound = createSyncRound({ api, cache, outbox, sender, files, change, now });

  const { run: sync } = coalesced(async () => {
    if (closed || status.get().connection === "signedOut") return;
    try {
      await syncRound();
      status.synced();
    } catch (error) {
      status.set({ connection: error.code === "signed_out" ? "signedOut" : "offline" });
    }
  });

  /** When the disk is full, all that can be fetched again gives way to unsent work. */
  const keep = async (attached, write) => {
    const save = async () => {
      for (const { key, content } of attached) if (content) await fileStore.put(key, content);
      await write();
    };
    await save().catch(async (error) => {
      // A full disk has no portable error code, so only failures known to be something else pass.
      if (error instanceof Refusal) throw error;
      await cache.erase();
      await outbox.forgetSent();
      await files.dropAllButUnsent();
      await save().catch((cause) => {
        throw Object.assign(new Error("This device has no room left.", { cause }), {
          code: "device_full",
        });
      });
    });
  };

  const runAll = (requests) =>
    storage.exclusive(async () => {
      const entries = requests.map((request) => toEntry(withoutDefaultConsent(request), now()));
      const { outcomes, show } = await records.rehearse(entries);
      const checked = outcomes.map(({ command, input, row }, index) => {
        const subject = subjectOf(row ?? view.get(command.table, input.id) ?? undefined);
        return { ...entries[index], input, subject };
      });
      await keep(
        requests.flatMap((request) => request.files ?? []),
        () => outbox.add(checked),
      );
      show();
      publish();
      return outcomes.map(({ row }) => row);
    });

  const loadUnsent = () => Promise.all([outbox.load(), localRows.load()]);
  const unwatch = ["outbox", "local"].map((name) =>
    shelf(name).onChange(() => change(loadUnsent).then(sync)),
  );

  const close = () => {
    closed = true;
    unwatch.forEach((stop) => stop());
  };

  return {
    user,
    view,
    status,
    sync,
    close,
    fetchFile: files.fetch,
    open: () => change(() => Promise.all([cache.load(), loadUnsent()])),
    tidy: () => storage.exclusive(() => outbox.forgetOldSent().then(files.dropUnused)),

    /**
     * Runs a command, and resolves to its row once the change is safe on this device.
     * `seen` holds the values before an edit. `files` are `{ key, name, mime, sizeBytes, content }`.
     * `waitsFor: { table, where }` holds the entry back while any such row exists.
     */
    run: async (name, input, options) => (await runAll([{ name, input, ...options }]))[0],
    /** The same for several `{ name, input, ...options }`: all of them are kept, or none. */
    runAll,
    retry: async (entry) => {
      if (entry?.failure) await change(() => outbox.retry(entry));
      sender.wake();
      await sync();
    },
    discard: (entry) => change(() => outbox.discard(entry).then(files.dropUnused)),

    putLocal: (table, row, attached = []) =>
      change(() => keep(attached, () => localRows.put(table, row))),
    removeLocal: (table, id) => change(() => localRows.remove(table, id).then(files.dropUnused)),

    /** At sign-out: forgets the records, and keeps unsent work for when its author returns. */
    forget: () =>
      change(
        async () => {
          close();
          // A server that has forgotten the session may have forgotten more, as after a restore.
          if (status.get().connection === "signedOut") await outbox.resendAcknowledged();
          await cache.drop();
          await outbox.forgetSent();
          await files.dropAllButUnsent();
        },
        { quietly: true },
      ),

    /** Once the account is deleted: erases all that this device holds for it, sent or not. */
    erase: () =>
      storage.exclusive(async () => {
        close();
        await storage.removeMany((await storage.keys()).filter((key) => key.includes(user.id)));
        for (const name of await fileStore.names()) await fileStore.remove(name);
      }),
  };
};
